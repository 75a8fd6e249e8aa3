import { getLeftNormal, type Point2, type Vector2 } from '#shared/domain/geometry';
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

export function createCut(
  end: Arm,
  layerIndex: number | undefined,
  corners: readonly [Point2, Point2],
  halfPlanes: readonly HalfPlane[],
): LayerCut {
  const firstDepth = getDepth(end, corners[0]);
  const secondDepth = getDepth(end, corners[1]);
  return {
    layerIndex,
    halfPlanes,
    minDepth: Math.min(firstDepth, secondDepth),
    maxDepth: Math.max(firstDepth, secondDepth),
  };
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

/** Returns one cut for each facet of the other wall that the layer meets. */
export function createStopCuts(end: Arm, layerIndex: number | undefined, stop: Stop): LayerCut[] {
  const { path } = stop.arm.shape;
  const [first, second] = stop.corners.map(corner => path.projectPoint(corner).distanceAlong);
  const stations = path.listStations(Math.min(first, second), Math.max(first, second));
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
    return createCut(end, layerIndex, stop.corners, halfPlanes);
  });
}
