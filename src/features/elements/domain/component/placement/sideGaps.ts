import type { Component, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  dot2,
  extrudeBounds,
  getLoopCurves,
  intersectCurves,
  JOIN_TOLERANCE_MM,
  subtract2,
} from '#shared/domain/geometry';
import type { Bounds3, Ring } from '#shared/domain/geometry';
import { getPlacementAxis } from '../../placement/pointPlacement';
import { getColumnLayout } from '../../structure/column/getColumnLayout';
import { getWallFootprint } from '../../wall';
import { getComponentBounds, getComponentFootprint, getComponentPoint } from '../componentGeometry';

/** Gaps are measured this far in front of the back, so that a shallow neighbour counts. */
const PROBE_DISTANCE_MM = 30;

/** The clear distance from one side of a component to the next obstacle. */
export interface SideGap {
  /** 1 for the right side, -1 for the left. */
  readonly sign: number;
  /** Negative if they overlap. */
  readonly distance: number;
}

/** Returns the gaps up to `maximumDistance` to straight walls, columns and components, smaller first. */
export function listSideGaps(
  model: ModelReader,
  component: Component,
  maximumDistance: number,
): SideGap[] {
  const { point, width, depth } = component;
  const [start, end] = [-1, 1].map(sign =>
    getComponentPoint(
      component,
      sign * (width / 2 + maximumDistance),
      depth / 2 - PROBE_DISTANCE_MM,
    ),
  );
  const { minZ, maxZ } = getComponentBounds(component, model);
  const bounds = extrudeBounds(
    calculateBounds2([start, end]),
    minZ + JOIN_TOLERANCE_MM,
    maxZ - JOIN_TOLERANCE_MM,
  );
  const positions = listObstacleRings(model, component, bounds)
    .flatMap(ring => getLoopCurves(ring))
    .flatMap(edge => intersectCurves({ start, end }, edge))
    .map(crossing => dot2(subtract2(crossing, point), getPlacementAxis(component)));
  return [-1, 1]
    .map(sign => {
      const distances = positions.map(position => sign * position).filter(distance => distance > 0);
      return { sign, distance: Math.min(...distances) - width / 2 };
    })
    .filter(({ distance }) => Number.isFinite(distance))
    .sort((a, b) => a.distance - b.distance);
}

/** Slides `component` sideways until `gap` is `distance` wide. */
export function setSideGap(component: Component, gap: SideGap, distance: number): Component {
  const offset = gap.sign * (gap.distance - distance);
  return { ...component, point: getComponentPoint(component, offset, 0) };
}

/** Removes an overlap, or a gap of up to `toleranceMm`, unless the other side would then overlap. */
export function closeSideGap(
  model: ModelReader,
  component: Component,
  toleranceMm: number,
): Component {
  const [gap, oppositeGap] = listSideGaps(model, component, component.width + toleranceMm);
  const hasSpace = !oppositeGap || gap.distance + oppositeGap.distance > -JOIN_TOLERANCE_MM;
  return gap && gap.distance <= toleranceMm && hasSpace ? setSideGap(component, gap, 0) : component;
}

function listObstacleRings(model: ModelReader, { id }: Component, bounds: Bounds3): Ring[] {
  const walls = model.searchElements(bounds, ['wall']).filter(wall => !wall.bulge);
  const columns = model.searchElements(bounds, ['column']);
  const neighbours = model.searchElements(bounds, ['component']).filter(other => other.id !== id);
  return [
    ...walls.flatMap(wall => getWallFootprint(model, wall.id).flat()),
    ...columns.map(column => getColumnLayout(column, model).outline),
    ...neighbours.map(getComponentFootprint),
  ];
}
