import {
  addScaled2,
  createUnitVector,
  FULL_TURN,
  getCurveTangent,
  getLeftNormal,
  tessellatePath,
  type Point2,
} from '#shared/domain/geometry';
import type { WalkwayLayout } from '../WalkwayLayout';
import { listCentreCurves } from '../walkwayOutline';

const HEAD_LENGTH_MM = 200;
const HEAD_HALF_WIDTH_MM = 90;
const START_RADIUS_MM = 45;
const START_SEGMENT_COUNT = 16;

/** Returns the walking line, with a circle at the bottom and an arrowhead at the top. */
export function listArrowLines(layout: WalkwayLayout): Point2[][] {
  const line = tessellatePath(listCentreCurves(layout));
  const { curve, endDistance } = layout.flights[layout.flights.length - 1];
  const direction = getCurveTangent(curve, endDistance);
  const tip = line[line.length - 1];
  const [left, right] = [HEAD_HALF_WIDTH_MM, -HEAD_HALF_WIDTH_MM].map(offset =>
    addScaled2(addScaled2(tip, direction, -HEAD_LENGTH_MM), getLeftNormal(direction), offset),
  );
  const circle = Array.from({ length: START_SEGMENT_COUNT + 1 }, (_, index) =>
    addScaled2(
      line[0],
      createUnitVector((FULL_TURN * index) / START_SEGMENT_COUNT),
      START_RADIUS_MM,
    ),
  );
  return [circle, line, [left, tip, right]];
}
