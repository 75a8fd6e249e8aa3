import type { CurtainWall, ModelReader, Wall } from '#features/model/domain';
import {
  createBandRegion,
  getCurveMidpoint,
  isPointInRegions,
  offsetCurve,
  subtractRegions,
  uniteRegions,
  weldRegions,
} from '#shared/domain/geometry';
import type { Curve, Region } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { getWallFootprint } from '../../wall';
import { SIDE_PROBE_DISTANCE_MM } from './getFacadeLayout';

/** Gives the line of a curtain wall an area, so that it can close a loop of regions. */
const BAND_HALF_WIDTH_MM = 25;

/** Returns the areas that `walls` enclose, up to their outer faces and to the plane of their panels. */
export function listBuildingRegions(
  model: ModelReader,
  walls: readonly (Wall | CurtainWall)[],
): Region[] {
  const footprints = walls.flatMap(wall =>
    wall.category === 'wall' ? getWallFootprint(model, wall.id) : [],
  );
  const curves = walls.filter(wall => wall.category === 'curtainWall').map(getBaseLineCurve);
  const bands = curves.map(curve =>
    createBandRegion(curve, BAND_HALF_WIDTH_MM, -BAND_HALF_WIDTH_MM),
  );
  const buildings = fillRegions([...footprints, ...bands]);
  const outerBands = curves.flatMap(curve => listOuterHalfBands(curve, buildings));
  return outerBands.length === 0
    ? buildings
    : fillRegions([...subtractRegions(buildings, outerBands), ...footprints]);
}

function fillRegions(regions: readonly Region[]): Region[] {
  return uniteRegions(weldRegions(regions).map(([outerRing]) => [outerRing]));
}

function listOuterHalfBands(curve: Curve, buildings: readonly Region[]): Region[] {
  const isOutdoors = (sideSign: number): boolean => {
    const probe = getCurveMidpoint(offsetCurve(curve, sideSign * SIDE_PROBE_DISTANCE_MM));
    return !isPointInRegions(probe, buildings);
  };
  return [
    ...(isOutdoors(1) ? [createBandRegion(curve, BAND_HALF_WIDTH_MM, 0)] : []),
    ...(isOutdoors(-1) ? [createBandRegion(curve, 0, -BAND_HALF_WIDTH_MM)] : []),
  ];
}
