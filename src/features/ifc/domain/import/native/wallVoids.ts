import type { Recess, WallProfile } from '#features/model/domain';
import {
  calculateBounds2,
  calculateBounds3,
  clamp,
  getBoundsArea,
  getBoundsCorners,
  getCurveLength,
  intersectBounds2,
  isPointInBounds2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Ring } from '#shared/domain/geometry';
import type { SourceProduct } from '../SourceModel';
import { coverWithRectangles } from './coverWithRectangles';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import { isInsideProfile } from './measureProfile';
import { convertToUnitShape, measureSlantedRing } from './measureVoidShape';
import { convertToWallPoints, type MeasuredWall } from './measureWall';
import { BOX_VERTEX_COUNT, buildSourceShape } from './sourceShape';
import { WallElevation } from './WallElevation';

const MAXIMUM_FACE_SETBACK_MM = 100;

/** A prism that is missing from a wall. */
export interface WallVoid {
  /** In elevation, along the wall's measured centre line. */
  readonly outline: Bounds2;
  readonly recess?: Recess;
  /** In the unit square of `outline`. Absent for a rectangle. */
  readonly shape?: Ring;
}

/**
 * Returns the void of an opening element. Of an opening with reveals, that is only the part that
 * passes through the wall.
 */
export function measureDeclaredVoid(
  opening: SourceProduct,
  wall: MeasuredWall,
  wallOutline: Bounds2,
  getElevation: () => WallElevation,
): WallVoid | undefined {
  const { centreLine, thickness } = wall;
  const openingShape = buildSourceShape(opening);
  const { vertices } = openingShape;
  const { minX, maxX, minY, maxY, minZ, maxZ } = calculateBounds3(
    convertToWallPoints(centreLine, vertices),
  );
  const outline = intersectBounds2(wallOutline, { minX, maxX, minY: minZ, maxY: maxZ });
  if (!hasArea(outline)) {
    return undefined;
  }
  const [isLeftCut, isRightCut] = [maxY, -minY].map(
    offset => offset > thickness / 2 - SHAPE_TOLERANCE_MM,
  );
  const recess: Recess = isLeftCut
    ? { side: 'left', depth: thickness / 2 - minY }
    : { side: 'right', depth: thickness / 2 + maxY };
  const isRecess = isLeftCut !== isRightCut && recess.depth > SHAPE_TOLERANCE_MM;
  const ring = measureSlantedRing(openingShape, wall, wallOutline);
  if (ring && (isRecess || (isLeftCut && isRightCut))) {
    const shape = convertToUnitShape(ring);
    return { outline: calculateBounds2(ring), shape, ...(isRecess && { recess }) };
  }
  if (centreLine.bulge && isRecess && opening.predefinedType === 'RECESS') {
    return { outline, recess };
  }
  // The vertices of a straight box do not show how deep it cuts an arc.
  if (centreLine.bulge || (isLeftCut && isRightCut && vertices.length === BOX_VERTEX_COUNT)) {
    return { outline };
  }
  const hole = findLargestHole(getElevation(), outline);
  if (hole && isSameOutline(hole, outline)) {
    return { outline };
  }
  if (isLeftCut === isRightCut) {
    return { outline: hole ?? outline };
  }
  return isRecess ? { outline, recess } : undefined;
}

/** Returns what is missing from the body, apart from `declaredVoids` and what `profile` cuts off. */
export function inferVoids(
  wall: MeasuredWall,
  declaredVoids: readonly WallVoid[],
  profile?: WallProfile,
): WallVoid[] {
  if (wall.shape.vertices.length <= BOX_VERTEX_COUNT) {
    return [];
  }
  const elevation = new WallElevation(wall);
  // The facets of an arc lie inside its faces, and would count as recesses.
  const recesses = wall.centreLine.bulge ? [] : inferRecesses(elevation, declaredVoids);
  return [
    ...inferGaps(elevation, declaredVoids, profile),
    ...recesses.filter(recess => !isBesideProjection(recess, wall)),
  ];
}

/** Returns notches, steps and holes through the whole thickness. */
function inferGaps(
  elevation: WallElevation,
  declaredVoids: readonly WallVoid[],
  profile?: WallProfile,
): WallVoid[] {
  const holes = declaredVoids.filter(({ recess }) => !recess);
  const isEmpty = (point: Point2): boolean =>
    !isInVoids(point, holes) && elevation.isEmptyAt(point);
  const isGap = (point: Point2): boolean =>
    isEmpty(point) && (!profile || isInsideProfile(profile, point));
  return coverWithRectangles(elevation.points, isGap, isEmpty).map(outline => ({ outline }));
}

/** Returns niches, rebates and reveals. */
function inferRecesses(elevation: WallElevation, declaredVoids: readonly WallVoid[]): WallVoid[] {
  return (['left', 'right'] as const).flatMap(side =>
    elevation.listInnerDepths(side).flatMap(depth => {
      const declaredRecesses = declaredVoids.filter(
        ({ recess }) => recess?.side === side && recess.depth > depth - SHAPE_TOLERANCE_MM,
      );
      const getExcessDepth = (point: Point2): number => elevation.measureDepth(point, side) - depth;
      return coverWithRectangles(
        elevation.points,
        point =>
          !isInVoids(point, declaredRecesses) &&
          Math.abs(getExcessDepth(point)) < SHAPE_TOLERANCE_MM,
        point => getExcessDepth(point) > -SHAPE_TOLERANCE_MM,
      ).map(outline => ({ outline, recess: { side, depth } }));
    }),
  );
}

/** The space beside a pier or the leg of an L is part of a room, which a recess would not be. */
function isBesideProjection(
  { outline, recess }: WallVoid,
  { shape, centreLine }: MeasuredWall,
): boolean {
  const { minZ, maxZ } = shape.bounds;
  return (
    (recess?.depth ?? 0) > MAXIMUM_FACE_SETBACK_MM &&
    outline.maxY - outline.minY > maxZ - minZ - SHAPE_TOLERANCE_MM &&
    outline.maxX - outline.minX > getCurveLength(centreLine) / 4
  );
}

/** A recess may overlap any other void. */
export function hasConflict(a: WallVoid, b: WallVoid): boolean {
  return !a.recess && !b.recess && hasArea(intersectBounds2(a.outline, b.outline));
}

function findLargestHole(elevation: WallElevation, outline: Bounds2): Bounds2 | undefined {
  const points = elevation.points
    .map(({ x, y }) => ({
      x: clamp(x, outline.minX, outline.maxX),
      y: clamp(y, outline.minY, outline.maxY),
    }))
    .concat(getBoundsCorners(outline));
  const holes = coverWithRectangles(points, point => elevation.isEmptyAt(point));
  return holes.sort((a, b) => getBoundsArea(b) - getBoundsArea(a))[0];
}

function isInVoids(point: Point2, voids: readonly WallVoid[]): boolean {
  return voids.some(({ outline }) => isPointInBounds2(point, outline));
}

function isSameOutline(a: Bounds2, b: Bounds2): boolean {
  return (['minX', 'maxX', 'minY', 'maxY'] as const).every(
    key => Math.abs(a[key] - b[key]) <= SHAPE_TOLERANCE_MM,
  );
}

function hasArea(outline: Bounds2 | undefined): outline is Bounds2 {
  return (
    outline !== undefined &&
    Math.min(outline.maxX - outline.minX, outline.maxY - outline.minY) >= SHAPE_TOLERANCE_MM
  );
}
