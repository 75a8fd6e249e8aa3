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
import { hasSameItems } from '#shared/domain/collections';
import type { Plane, Point3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { canBuildGeometry } from '../canBuildGeometry';
import { listStyledEdgePoints } from '../edges/listStyledEdgePoints';
import type { SeamTable } from '../edges/SeamTable';
import { getBoundsCentre } from '../sceneCoordinates';
import { buildSurfaces, type Surface } from './buildSurfaces';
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
  /** The source of `edges`, from `SeamTable.listDrawnPoints`. */
  readonly drawnPoints: readonly (readonly Point3[])[];
  readonly surfaces: readonly Surface[];
  readonly edges: readonly MeshPart[];
}

/**
 * Returns undefined if the element is deleted, hidden or without solids, and `previousMesh` itself
 * if nothing has changed. `previousMesh` must have the same origin and texture mapping.
 * `seams` must have the element and its neighbours. Abandon the job if the element changes.
 */
export function* buildElementMesh(
  context: MeshContext,
  seams: SeamTable,
  id: Id,
  previousMesh?: ElementMesh,
): Job<ElementMesh | undefined> {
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
  const drawnPoints = seams.listDrawnPoints(id);
  if (hasSameGeometry && hasSameItems(previousMesh.drawnPoints, drawnPoints)) {
    return previousMesh;
  }
  const isCut = cuttingPlanes.length > 0;
  const previousSurfaces = previousMesh?.surfaces ?? [];
  const surfaces = hasSameGeometry
    ? previousSurfaces
    : yield* buildSurfaces(geometry.solids, context, { isTranslucent, isCut, previousSurfaces });
  const edgePoints = cuttingPlanes.reduce(clipEdges, listStyledEdgePoints(appearance, id, seams));
  const { x, y } = getBoundsCentre(geometry.bounds);
  return {
    id,
    cellKey: `${element.levelId}/${Math.floor(x / CELL_SIZE_MM)}/${Math.floor(y / CELL_SIZE_MM)}`,
    wholeGeometry,
    cuttingPlanes,
    geometry,
    embeddingHostId: getEmbeddingHostId(element),
    isTranslucent,
    drawnPoints,
    surfaces,
    edges: [
      createMeshPart(NODE_NAMES.edges, { points: edgePoints }, origin),
      ...(isCut
        ? [createMeshPart(NODE_NAMES.capEdges, { points: listCapEdgePoints(geometry) }, origin)]
        : []),
    ],
  };
}

export function listSurfaceParts(meshes: readonly ElementMesh[]): MeshPart[] {
  return meshes.flatMap(mesh => mesh.surfaces).flatMap(surface => surface.parts);
}

export function listEdgeParts(meshes: readonly ElementMesh[]): MeshPart[] {
  return meshes.flatMap(mesh => mesh.edges);
}

export function listMeshParts(meshes: readonly ElementMesh[]): MeshPart[] {
  return listSurfaceParts(meshes).concat(listEdgeParts(meshes));
}
