import {
  getElementDefinition,
  findRecess,
  getWallLayout,
  listHostedElements,
} from '#features/elements/domain';
import type { CurtainWall, Id, ModelReader, Wall } from '#features/model/domain';
import { getViewFrame } from '#features/views/domain';
import {
  calculateBounds2,
  cross2,
  dot2,
  expandBounds2,
  extrudeBounds,
  JOIN_TOLERANCE_MM,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Bounds2, Vector2 } from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { listPickableReferences } from '../references/listPickableReferences';
import { listEndReferences, type ResolvedReference } from '../references/resolveReferences';

/** How far to each side of a corner the depth of the facade is compared. */
const PROBE_OFFSET_MM = 5;

/** A grid this far beyond the last corner still belongs to the facade. */
const GRID_REACH_MM = 1000;

/**
 * Returns the references of the chains for the side of a building that faces `outwards`: openings
 * and corners, grids, and the overall length. A chain that would add nothing is omitted.
 */
export function listFacadeChains(
  context: AnnotationContext,
  wall: Wall | CurtainWall,
  outwards: Vector2,
): ResolvedReference[][] {
  const { model } = context;
  const listLines = (id: Id): ResolvedReference[] => listPickableReferences(context, id, 'finish');
  /** In these bounds x runs along the facade and y outwards. */
  const getExtent = (...references: ResolvedReference[]): Bounds2 =>
    calculateBounds2(
      references
        .flatMap(({ curve }) => tessellateCurve(curve))
        .map(point => ({ x: cross2(point, outwards), y: dot2(point, outwards) })),
    );
  const isSquare = (reference: ResolvedReference): boolean => {
    const { minX, maxX } = getExtent(reference);
    return maxX - minX <= JOIN_TOLERANCE_MM;
  };

  const wallIds = listConnectedWallIds(context, wall);
  const outlines = wallIds.map(id =>
    listLines(id).filter(({ kind }) => kind === 'face' || kind === 'end'),
  );
  const wallExtents = outlines.map(lines => getExtent(...lines));
  const corners = [
    ...outlines.flat().filter(isSquare),
    ...outlines.flat().flatMap(listEndReferences),
  ]
    .map(reference => ({ reference, extent: getExtent(reference) }))
    .filter(({ extent }) => isCorner(extent, wallExtents))
    .filter(
      ({ extent }, index, all) =>
        all.findIndex(other => Math.abs(other.extent.minX - extent.minX) <= JOIN_TOLERANCE_MM) ===
        index,
    )
    .sort((a, b) => a.extent.minX - b.extent.minX)
    .map(({ reference }) => reference);
  if (corners.length < 2) {
    return [];
  }
  const overall = [corners[0], corners[corners.length - 1]];
  const jambs = wallIds
    .flatMap(id => listHostedElements(model, id))
    .filter(element => !findRecess(element))
    .flatMap(({ id }) => listLines(id))
    .filter(
      line => line.kind === 'jamb' && isSquare(line) && isExposed(getExtent(line), wallExtents),
    );
  const { minX, maxX } = expandBounds2(getExtent(...overall), GRID_REACH_MM);
  const grids = model
    .listRecords('grids')
    .flatMap(({ id }) => listLines(id))
    .filter(line => isSquare(line) && getExtent(line).minX >= minX && getExtent(line).maxX <= maxX);
  const details = [...corners, ...jambs];
  return [...(details.length > 2 ? [details] : []), ...(grids.length > 1 ? [grids] : []), overall];
}

/** Returns the walls of the same building at the height of the cut, or at the top of a lower wall. */
function listConnectedWallIds({ model, view }: AnnotationContext, first: Wall | CurtainWall): Id[] {
  const { maxZ } = getElementDefinition(first.category).getBounds(first, model);
  const z = Math.min(getViewFrame(view, model).origin.z, maxZ - JOIN_TOLERANCE_MM);
  const walls = new Set([first]);
  // `forEach` also visits the values that are added during the iteration.
  walls.forEach(wall => {
    const bounds = expandBounds2(
      getElementDefinition(wall.category).getBounds(wall, model),
      JOIN_TOLERANCE_MM,
    );
    model
      .searchElements(extrudeBounds(bounds, z, z), ['wall', 'curtainWall'])
      .filter(neighbour => !isUnderOtherRoof(model, neighbour, first, z))
      .forEach(neighbour => walls.add(neighbour));
  });
  return Array.from(walls, ({ id }) => id);
}

/** True for a wall of a lower wing, which reaches `z` only by following that wing's roof. */
function isUnderOtherRoof(
  model: ModelReader,
  wall: Wall | CurtainWall,
  first: Wall | CurtainWall,
  z: number,
): boolean {
  const firstRoofIds = (first.category === 'wall' && first.attachedTopIds) || [];
  return (
    wall.category === 'wall' &&
    getWallLayout(wall, model).unattachedTopElevation < z &&
    !wall.attachedTopIds?.some(id => firstRoofIds.includes(id))
  );
}

function getFrontDepth(x: number, wallExtents: readonly Bounds2[]): number {
  return Math.max(
    ...wallExtents.filter(({ minX, maxX }) => minX <= x && x <= maxX).map(({ maxY }) => maxY),
  );
}

function isExposed({ minX, maxY }: Bounds2, wallExtents: readonly Bounds2[]): boolean {
  return maxY >= getFrontDepth(minX, wallExtents) - JOIN_TOLERANCE_MM;
}

/** At a corner the facade ends or steps back. */
function isCorner({ minX, maxY }: Bounds2, wallExtents: readonly Bounds2[]): boolean {
  const depths = [-PROBE_OFFSET_MM, PROBE_OFFSET_MM].map(offset =>
    getFrontDepth(minX + offset, wallExtents),
  );
  return (
    Math.abs(depths[0] - depths[1]) > JOIN_TOLERANCE_MM &&
    maxY > Math.min(...depths) + JOIN_TOLERANCE_MM
  );
}
