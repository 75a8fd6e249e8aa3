import { findMinimumBy } from '#shared/domain/collections';
import { createPolygon, createPolylines } from '#shared/domain/display-list';
import type { ColourRole, PathPrimitive, Stroke } from '#shared/domain/display-list';
import {
  createBandRegion,
  FULL_TURN,
  getCurveMidpoint,
  getCurvePoint,
  getDistance2,
  offsetCurve,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { listFloors, listFurniture, listItemPoints, listOpenings } from '../plan/ScanPlan';
import type { PlanOpening, ScanPlan } from '../plan/ScanPlan';
import { getBandDistance, getMeasuredBand, type ScannedWall } from '../walls/ScannedWall';
import { listWallRegions } from './listWallRegions';

const QUARTER_CIRCLE_BULGE = Math.tan(FULL_TURN / 16);

export interface ScanStyle {
  readonly wallColour: ColourRole;
  /** In mm, for walls of which one face was measured. */
  readonly wallThickness: number;
  readonly lineWidth: number;
}

/** Draws `walls` in place of the faces of `plan`, with its other items. */
export function drawScanItems(
  plan: ScanPlan,
  walls: readonly ScannedWall[],
  { wallColour, wallThickness, lineWidth }: ScanStyle,
): PathPrimitive[] {
  const stroke: Stroke = { colour: 'accent', width: lineWidth };
  const getHostThickness = ({ curve }: PlanOpening): number =>
    findMinimumBy(walls, wall => getBandDistance(getMeasuredBand(wall), getCurveMidpoint(curve)))
      ?.thickness ?? wallThickness;
  return [
    ...listFloors(plan).map(({ outline }) =>
      createPolygon([outline], { fill: { colour: 'accent', opacity: 0.1 } }),
    ),
    ...listFurniture(plan).map(item =>
      createPolygon([listItemPoints(item)], {
        fill: { colour: 'paper', opacity: 0.8 },
        stroke: { ...stroke, colour: 'muted' },
      }),
    ),
    ...listWallRegions(walls, wallThickness).map(region =>
      createPolygon(region, { fill: { colour: wallColour, opacity: 0.8 } }),
    ),
    ...listOpenings(plan).flatMap(item => drawOpening(item, getHostThickness(item), stroke)),
  ];
}

function drawOpening(
  { type, curve }: PlanOpening,
  thickness: number,
  stroke: Stroke,
): PathPrimitive[] {
  const gap = createPolygon(createBandRegion(curve, thickness, 0), {
    fill: { colour: 'paper' },
    stroke,
  });
  switch (type) {
    case 'door':
      return [gap, createPolylines([listSwingPoints(curve)], stroke)];
    case 'window':
      return [gap, createPolylines([tessellateCurve(offsetCurve(curve, thickness / 2))], stroke)];
    case 'opening':
      return [gap];
  }
}

function listSwingPoints({ start, end }: Curve): Point2[] {
  const leafEnd = getCurvePoint({ start, end }, 0, -getDistance2(start, end));
  return [start, ...tessellateCurve({ start: leafEnd, end, bulge: QUARTER_CIRCLE_BULGE })];
}
