import isEqual from 'fast-deep-equal';
import { getElementGeometry, getEmbeddingHostId } from '#features/elements/domain';
import type { ElementGeometry } from '#features/elements/domain';
import type { Id, ModelReader, View } from '#features/model/domain';
import { isElementVisible } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import type { Point3 } from '#shared/domain/geometry';
import { listDrawnEdgePoints, listVisibleOverlaps } from '../edges/elementEdges';
import { hasSameOverlaps, type EdgeOverlap } from '../edges/findEdgeOverlaps';
import { getBoundsCentre } from '../sceneCoordinates';
import { isHostTranslucent } from './embeddedElements';
import { createMeshPart, getMaterialNodeName, NODE_NAMES, type MeshPart } from './MeshPart';
import { triangulateSolids } from './triangulateSolids';

const CELL_SIZE_MM = 10_000;

export interface ElementMesh {
  readonly id: Id;
  /** Identifies the element's level and its square of the plan. */
  readonly cellKey: string;
  readonly geometry: ElementGeometry;
  readonly isTranslucent: boolean;
  readonly embeddingHostId: Id | null;
  readonly overlaps: readonly EdgeOverlap[];
  readonly surfaces: readonly MeshPart[];
  readonly edges: MeshPart;
}

export interface MeshContext {
  readonly model: ModelReader;
  readonly view: View;
  readonly origin: Point3;
}

/**
 * Returns undefined if the element is deleted, hidden or without solids, and `previousMesh` itself
 * if nothing has changed. `previousMesh` must have the same origin.
 */
export function buildElementMesh(
  { model, view, origin }: MeshContext,
  id: Id,
  previousMesh?: ElementMesh,
): ElementMesh | undefined {
  const element = model.findRecord('elements', id);
  if (!element || !isElementVisible(view, element)) {
    return undefined;
  }
  const geometry = getElementGeometry(model, id);
  if (geometry.solids.length === 0) {
    return undefined;
  }
  const overlaps = listVisibleOverlaps(model, view, id);
  const isTranslucent = isHostTranslucent(model, view, id);
  const hasSameGeometry =
    previousMesh?.isTranslucent === isTranslucent && isEqual(previousMesh.geometry, geometry);
  if (hasSameGeometry && hasSameOverlaps(previousMesh.overlaps, overlaps)) {
    return previousMesh;
  }
  const { x, y } = getBoundsCentre(geometry.bounds);
  return {
    id,
    cellKey: `${element.levelId}/${Math.floor(x / CELL_SIZE_MM)}/${Math.floor(y / CELL_SIZE_MM)}`,
    geometry,
    embeddingHostId: getEmbeddingHostId(element),
    isTranslucent,
    overlaps,
    surfaces: hasSameGeometry
      ? previousMesh.surfaces
      : buildSurfaces(geometry, origin, isTranslucent),
    edges: createMeshPart(
      NODE_NAMES.edges,
      { points: listDrawnEdgePoints(model, id, overlaps) },
      origin,
    ),
  };
}

export function listMeshParts(meshes: readonly ElementMesh[]): MeshPart[] {
  return meshes.flatMap(mesh => mesh.surfaces.concat(mesh.edges));
}

function buildSurfaces(
  { solids }: ElementGeometry,
  origin: Point3,
  isTranslucent: boolean,
): MeshPart[] {
  const groups = groupBy(solids, ({ materialId }) => materialId);
  return Array.from(groups, ([materialId, group]) => {
    const triangles = triangulateSolids(group.map(({ solid }) => solid));
    const nodeName = isTranslucent ? NODE_NAMES.translucent : getMaterialNodeName(materialId);
    return createMeshPart(nodeName, triangles, origin);
  });
}
