import isEqual from 'fast-deep-equal';
import { getEmbeddingHostId } from '#features/elements/domain';
import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { clipToBox, listCuttingPlanes, styleGeometry } from '#features/views/domain';
import { hasSameItems, sumBy } from '#shared/domain/collections';
import { scale3, subtract3, translateBounds3, WORLD_FRAME } from '#shared/domain/geometry';
import type { Bounds3, Plane, Point3, Vector3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { listStyledEdgePoints } from '../edges/listStyledEdgePoints';
import type { SeamTable } from '../edges/SeamTable';
import { findShownElement } from '../findShownElement';
import { getBoundsCentre } from '../sceneCoordinates';
import { buildSurfaces, type Surface } from './buildSurfaces';
import { clipEdges, listCapEdgePoints } from './clipEdges';
import { isHostTranslucent } from './embeddedElements';
import type { MeshContext } from './MeshContext';
import { countVertexBytes, createMeshPart, NODE_NAMES, type MeshPart } from './MeshPart';

const CELL_SIZE_MM = 10_000;

export interface ElementMesh {
  readonly id: Id;
  /** Identifies the element's level and its square of the plan. */
  readonly cellKey: string;
  /** Of `geometry`, in model coordinates. */
  readonly bounds: Bounds3;
  /** Moves the geometries, planes and points below to model coordinates. Zero but for an instance. */
  readonly offset: Vector3;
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
  readonly vertexByteCount: number;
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
  const { view } = context;
  const shownElement = findShownElement(context.model, view, id);
  if (!shownElement) {
    return undefined;
  }
  const { element, appearance, instance } = shownElement;
  const offset = instance?.offset ?? WORLD_FRAME.origin;
  const unmovedMesh = isEqual(previousMesh?.offset, offset) ? previousMesh : undefined;
  const wholeGeometry = styleGeometry(appearance, shownElement.geometry);
  const sectionBox = view.sectionBox && translateBounds3(view.sectionBox, scale3(offset, -1));
  const cuttingPlanes = listCuttingPlanes(sectionBox, wholeGeometry.bounds);
  const isTranslucent = isHostTranslucent(appearance.model, view, id);
  const hasSameGeometry =
    unmovedMesh?.isTranslucent === isTranslucent &&
    isEqual(unmovedMesh.cuttingPlanes, cuttingPlanes) &&
    isEqual(unmovedMesh.wholeGeometry, wholeGeometry);
  const geometry = hasSameGeometry ? unmovedMesh.geometry : clipToBox(wholeGeometry, sectionBox);
  if (geometry.solids.length === 0) {
    return undefined;
  }
  const drawnPoints = seams.listDrawnPoints(id);
  if (hasSameGeometry && hasSameItems(unmovedMesh.drawnPoints, drawnPoints)) {
    return unmovedMesh;
  }
  const isCut = cuttingPlanes.length > 0;
  const previousSurfaces = unmovedMesh?.surfaces ?? [];
  const options = { isTranslucent, isCut, instance, previousSurfaces };
  const surfaces = hasSameGeometry
    ? previousSurfaces
    : yield* buildSurfaces(geometry.solids, context, options);
  const edgePoints = cuttingPlanes.reduce(clipEdges, listStyledEdgePoints(appearance, id, seams));
  const origin = subtract3(context.origin, offset);
  const edges = [createMeshPart(NODE_NAMES.edges, { points: edgePoints }, origin)];
  if (isCut) {
    edges.push(
      createMeshPart(NODE_NAMES.capEdges, { points: listCapEdgePoints(geometry) }, origin),
    );
  }
  const bounds = translateBounds3(geometry.bounds, offset);
  const { x, y } = getBoundsCentre(bounds);
  return {
    id,
    cellKey: `${element.levelId}/${Math.floor(x / CELL_SIZE_MM)}/${Math.floor(y / CELL_SIZE_MM)}`,
    bounds,
    offset,
    wholeGeometry,
    cuttingPlanes,
    geometry,
    embeddingHostId: getEmbeddingHostId(element),
    isTranslucent,
    drawnPoints,
    surfaces,
    edges,
    vertexByteCount:
      sumBy(surfaces, surface => countVertexBytes(surface.parts)) + countVertexBytes(edges),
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
