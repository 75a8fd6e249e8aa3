import isEqual from 'fast-deep-equal';
import { getEmbeddingHostId } from '#features/elements/domain';
import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import {
  clipToSectionBox,
  findAppearance,
  getStyledGeometry,
  listCuttingPlanes,
} from '#features/views/domain';
import type { Plane } from '#shared/domain/geometry';
import { canBuildGeometry } from '../canBuildGeometry';
import { listVisibleOverlaps } from '../edges/elementEdges';
import { hasSameOverlaps, type EdgeOverlap } from '../edges/findEdgeOverlaps';
import { listStyledEdgePoints } from '../edges/listStyledEdgePoints';
import { getBoundsCentre } from '../sceneCoordinates';
import { buildSurfaces } from './buildSurfaces';
import { clipEdges, listCapEdgePoints } from './clipEdges';
import { isHostTranslucent } from './embeddedElements';
import type { MeshContext } from './MeshContext';
import { createMeshPart, NODE_NAMES, type MeshPart } from './MeshPart';

const CELL_SIZE_MM = 10_000;

export interface ElementMesh {
  readonly id: Id;
  /** Identifies the element's level and its square of the plan. */
  readonly cellKey: string;
  readonly wholeGeometry: ElementGeometry;
  /** The sides of the section box that cut `wholeGeometry` down to `geometry`. */
  readonly cuttingPlanes: readonly Plane[];
  readonly geometry: ElementGeometry;
  readonly isTranslucent: boolean;
  readonly embeddingHostId: Id | null;
  readonly overlaps: readonly EdgeOverlap[];
  readonly surfaces: readonly MeshPart[];
  readonly edges: readonly MeshPart[];
}

/**
 * Returns undefined if the element is deleted, hidden or without solids, and `previousMesh` itself
 * if nothing has changed. `previousMesh` must have the same origin and texture mapping.
 */
export function buildElementMesh(
  context: MeshContext,
  id: Id,
  previousMesh?: ElementMesh,
): ElementMesh | undefined {
  const { view, origin } = context;
  const element = context.model.findRecord('elements', id);
  const appearance = element && findAppearance(context.model, view, element);
  if (!appearance || !canBuildGeometry(appearance.model, id)) {
    return undefined;
  }
  const { model } = appearance;
  const wholeGeometry = getStyledGeometry(appearance, element);
  const cuttingPlanes = listCuttingPlanes(view.sectionBox, wholeGeometry.bounds);
  const isTranslucent = isHostTranslucent(model, view, id);
  const hasSameGeometry =
    previousMesh?.isTranslucent === isTranslucent &&
    isEqual(previousMesh.cuttingPlanes, cuttingPlanes) &&
    isEqual(previousMesh.wholeGeometry, wholeGeometry);
  const geometry = hasSameGeometry ? previousMesh.geometry : clipToSectionBox(wholeGeometry, view);
  if (geometry.solids.length === 0) {
    return undefined;
  }
  const overlaps = listVisibleOverlaps(model, view, id);
  if (hasSameGeometry && hasSameOverlaps(previousMesh.overlaps, overlaps)) {
    return previousMesh;
  }
  const isCut = cuttingPlanes.length > 0;
  const edgePoints = cuttingPlanes.reduce(
    clipEdges,
    listStyledEdgePoints(appearance, id, overlaps),
  );
  const { x, y } = getBoundsCentre(geometry.bounds);
  return {
    id,
    cellKey: `${element.levelId}/${Math.floor(x / CELL_SIZE_MM)}/${Math.floor(y / CELL_SIZE_MM)}`,
    wholeGeometry,
    cuttingPlanes,
    geometry,
    embeddingHostId: getEmbeddingHostId(element),
    isTranslucent,
    overlaps,
    surfaces: hasSameGeometry
      ? previousMesh.surfaces
      : buildSurfaces(geometry.solids, context, { isTranslucent, isCut }),
    edges: [
      createMeshPart(NODE_NAMES.edges, { points: edgePoints }, origin),
      ...(isCut
        ? [createMeshPart(NODE_NAMES.capEdges, { points: listCapEdgePoints(geometry) }, origin)]
        : []),
    ],
  };
}

export function listMeshParts(meshes: readonly ElementMesh[]): MeshPart[] {
  return meshes.flatMap(mesh => mesh.surfaces.concat(mesh.edges));
}
