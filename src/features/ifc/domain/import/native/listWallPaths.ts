import isEqual from 'fast-deep-equal';
import { joinTypeSchema, type Wall } from '#features/model/domain';
import {
  expandBounds2,
  extrudeBounds,
  getCurveLength,
  isSamePoint2,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { BoundsIndex, Curve, Point2 } from '#shared/domain/geometry';
import { findStoredParameters } from '../productProperties';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import type { MeasuredWall } from './measureWall';

type JoinType = Wall['joinTypes'][number];

export interface WallPath extends Pick<
  Wall,
  'locationLine' | 'joinTypes' | 'endSkews' | 'shouldKeepOverlaps' | 'shouldIgnoreOtherVoids'
> {
  readonly curve: Curve;
}

/** Returns the ways to lay out a wall: as exported, joined, with free ends, notched, overlapping and skewed. */
export function listWallPaths(wall: MeasuredWall, walls: BoundsIndex<MeasuredWall>): WallPath[] {
  const { centreLine: curve, isEndSquare } = wall;
  const { bounds } = wall.shape;
  const reach = extrudeBounds(
    expandBounds2(bounds, SHAPE_TOLERANCE_MM),
    bounds.minZ + SHAPE_TOLERANCE_MM,
    bounds.maxZ - SHAPE_TOLERANCE_MM,
  );
  const neighbours = walls.search(reach).filter(other => other !== wall);
  const joined = [curve.start, curve.end].map(point => inferJoinType(point, neighbours));
  const unjoined = joined.map((joinType, index) => (isEndSquare[index] ? 'none' : joinType));
  const measuredPaths = (isEqual(joined, unjoined) ? [joined] : [joined, unjoined]).map(
    ([start, end]): WallPath => ({ curve, locationLine: 'center', joinTypes: [start, end] }),
  );
  const overlappingPath = { shouldKeepOverlaps: true, ...measuredPaths[measuredPaths.length - 1] };
  if (isEndSquare.includes(false)) {
    // The neighbour that overlaps a free end cuts the notch into it.
    const [start, end] = joined.map((joinType, index) => (isEndSquare[index] ? joinType : 'none'));
    measuredPaths.push({
      curve: wall.fullCentreLine,
      locationLine: 'center',
      joinTypes: [start, end],
    });
  }
  measuredPaths.push(
    overlappingPath,
    { ...overlappingPath, shouldIgnoreOtherVoids: true },
    ...listSkewedPaths(wall, joined),
  );
  const storedPath = findStoredPath(wall);
  return storedPath ? [storedPath, ...measuredPaths] : measuredPaths;
}

/**
 * Inferred voids include what neighbours cut, so after the preferred one of `paths` this returns
 * only those that ignore neighbours. The last is the box around the body, for stepped ends.
 */
export function listInferredShapePaths(wall: MeasuredWall, paths: readonly WallPath[]): WallPath[] {
  return [
    paths[0],
    ...paths.filter(path => path.shouldIgnoreOtherVoids),
    {
      curve: wall.fullCentreLine,
      locationLine: 'center',
      joinTypes: ['none', 'none'],
      shouldKeepOverlaps: true,
      shouldIgnoreOtherVoids: true,
    },
  ];
}

/** A skewed end needs no neighbour, which may be a mesh or have another height. */
function listSkewedPaths(wall: MeasuredWall, [start, end]: readonly JoinType[]): WallPath[] {
  const { centreLine: curve, thickness, isEndSquare, leftExtensions } = wall;
  if (!isEndSquare.includes(false)) {
    return [];
  }
  const joinTypePairs: Wall['joinTypes'][] = [
    [start, 'none'],
    ['none', end],
    ['none', 'none'],
  ];
  return joinTypePairs.map(joinTypes => ({
    curve,
    locationLine: 'center',
    joinTypes,
    endSkews: [leftExtensions[0] / thickness, leftExtensions[1] / thickness],
    shouldKeepOverlaps: true,
    shouldIgnoreOtherVoids: true,
  }));
}

function inferJoinType(point: Point2, neighbours: readonly MeasuredWall[]): JoinType {
  const isMitred = neighbours.some(({ centreLine: { start, end }, isEndSquare }) =>
    [start, end].some(
      (other, index) => !isEndSquare[index] && isSamePoint2(point, other, SHAPE_TOLERANCE_MM),
    ),
  );
  if (isMitred) {
    return 'mitre';
  }
  return neighbours.some(neighbour => isOnFace(point, neighbour)) ? 'butt' : 'automatic';
}

function isOnFace(point: Point2, { centreLine, thickness }: MeasuredWall): boolean {
  const { distanceAlong, leftOffset } = projectOntoCurve(centreLine, point);
  return (
    Math.abs(Math.abs(leftOffset) - thickness / 2) < SHAPE_TOLERANCE_MM &&
    distanceAlong > 0 &&
    distanceAlong < getCurveLength(centreLine)
  );
}

function findStoredPath({ product, centreOffset, thickness }: MeasuredWall): WallPath | undefined {
  const parameters = findStoredParameters(product, 'Wall');
  if (!parameters || !product.axis) {
    return undefined;
  }
  const joinType = joinTypeSchema.catch('automatic');
  const isBodyOnRight = centreOffset < 0;
  const face = isBodyOnRight === product.isLayerSenseNegative ? 'finishExt' : 'finishInt';
  return {
    curve: product.axis,
    locationLine: Math.abs(centreOffset) < thickness / 4 ? 'center' : face,
    joinTypes: [joinType.parse(parameters.startJoin), joinType.parse(parameters.endJoin)],
  };
}
