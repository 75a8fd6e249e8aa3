import { getWallLayout, type WallLayout } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import type { ModelReader, View, Wall } from '#features/model/domain';
import { isElementVisible } from '#features/views/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  projectOntoCurve,
  type Point2,
} from '#shared/domain/geometry';

/** 1 for the left of the base line, -1 for its right. */
export type WallSide = 1 | -1;

/** A position on one face of a wall. */
export interface WallPosition {
  readonly wall: Wall;
  readonly layout: WallLayout;
  readonly distanceAlong: number;
  readonly side: WallSide;
}

export function getFaceOffset(layout: WallLayout, side: WallSide): number {
  return side === 1 ? layout.leftOffset : layout.rightOffset;
}

export function getWallSide(layout: WallLayout, point: Point2): WallSide {
  return projectOntoCurve(layout.curve, point).leftOffset >= layout.centreOffset ? 1 : -1;
}

export function getWallPosition(model: ModelReader, wall: Wall, point: Point2): WallPosition {
  const layout = getWallLayout(wall, model);
  const { distanceAlong } = projectOntoCurve(layout.curve, point);
  return { wall, layout, distanceAlong, side: getWallSide(layout, point) };
}

/** Returns the walls of a plan's storey within `toleranceMm` of `point`, the closest first. */
export function listWallsAt(
  model: ModelReader,
  view: View,
  point: Point2,
  toleranceMm: number,
): WallPosition[] {
  if (!('levelId' in view)) {
    return [];
  }
  const elevation = getLevelElevation(model, view.levelId);
  const area = expandBounds2(calculateBounds2([point]), toleranceMm);
  // The search starts above the level, which the walls of the storey below reach.
  return model
    .searchElements(extrudeBounds(area, elevation + 1, elevation + view.viewRange.cut), ['wall'])
    .filter(wall => isElementVisible(model, view, wall))
    .map(wall => getWallPosition(model, wall, point))
    .map(position => ({ position, distance: getWallDistance(position.layout, point) }))
    .filter(({ distance }) => distance <= toleranceMm)
    .sort((a, b) => a.distance - b.distance)
    .map(({ position }) => position);
}

/** Negative inside the wall. */
export function getWallDistance(layout: WallLayout, point: Point2): number {
  const { distanceAlong, leftOffset } = projectOntoCurve(layout.curve, point);
  return Math.max(
    Math.abs(leftOffset - layout.centreOffset) - layout.thickness / 2,
    -distanceAlong,
    distanceAlong - layout.length,
  );
}
