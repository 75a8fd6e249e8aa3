import { getDirection2, getLeftNormal, type Point2, type Vector2 } from '#shared/domain/geometry';
import { orientHalfPlane, type HalfPlane } from '../cells';
import { getDepth, getFacingSide, type Arm } from './arm';

/** A convex area that is removed from a wall end, after the wall is extended to `minDepth`. */
export interface LayerCut {
  /** Absent if every layer is cut. */
  readonly layerIndex?: number;
  readonly halfPlanes: readonly HalfPlane[];
  /** The range along the arm in which the cut crosses the layer. */
  readonly minDepth: number;
  readonly maxDepth: number;
}

/** A line along another wall at which a layer ends. */
export interface Stop {
  readonly arm: Arm;
  readonly offset: number;
  /** Where the two sides of the layer meet the line. */
  readonly corners: readonly [Point2, Point2];
}

/** `points` are the vertices of the line along which the layer is cut. */
export function createCut(
  end: Arm,
  layerIndex: number | undefined,
  points: readonly Point2[],
  halfPlanes: readonly HalfPlane[],
): LayerCut {
  const depths = points.map(point => getDepth(end, point));
  return { layerIndex, halfPlanes, minDepth: Math.min(...depths), maxDepth: Math.max(...depths) };
}

/**
 * Cuts every layer at `origin`, square to `direction`, which must be close to that of `end`. The
 * defaults give the end of a wall that is not joined.
 */
export function createSquareCut(
  end: Arm,
  origin: Point2 = end.point,
  direction: Vector2 = end.direction,
): LayerCut {
  const depth = getDepth(end, origin);
  const { thickness } = end.shape.layout;
  return {
    halfPlanes: [{ origin, direction: getLeftNormal(direction) }],
    minDepth: depth - thickness,
    maxDepth: depth + thickness,
  };
}

/** `skew` is the wall's entry of `endSkews` for `end`. */
export function createSkewedCut(end: Arm, skew: number): LayerCut {
  const { layout, path } = end.shape;
  const leftShift = (-end.sign * skew * layout.thickness) / 2;
  const left = path.getPoint(end.distanceAlong + leftShift, layout.leftOffset);
  const right = path.getPoint(end.distanceAlong - leftShift, layout.rightOffset);
  const line = { origin: right, direction: getDirection2(right, left) };
  return createCut(end, undefined, [left, right], [orientHalfPlane(line, end.sign)]);
}

/** Returns one cut for each facet of the other wall that the layer meets. */
export function createStopCuts(end: Arm, layerIndex: number | undefined, stop: Stop): LayerCut[] {
  const { path } = stop.arm.shape;
  const [first, second] = stop.corners.map(corner => path.projectPoint(corner).distanceAlong);
  const stations = path.listStations(Math.min(first, second), Math.max(first, second));
  const points = stations
    .slice(1, -1)
    .map(station => path.getPoint(station, stop.offset))
    .concat(stop.corners);
  const farSide = -getFacingSide(stop.arm, end);
  return stations.slice(1).map((endStation, index) => {
    const facetLine = path.getFacetLine((stations[index] + endStation) / 2, stop.offset);
    const halfPlanes = [orientHalfPlane(facetLine, farSide)];
    if (index > 0) {
      halfPlanes.push(path.getCrossLine(stations[index]));
    }
    if (index < stations.length - 2) {
      halfPlanes.push(orientHalfPlane(path.getCrossLine(endStation), -1));
    }
    return createCut(end, layerIndex, points, halfPlanes);
  });
}
