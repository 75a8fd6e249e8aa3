import type { Walkway } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  getBoundsCorners,
  JOIN_TOLERANCE_MM,
  createRegion,
  subtractRegions,
  type Point2,
} from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';
import type { PlanSymbolContext } from '../../ElementDefinition';
import { getSlabExtent, getSlabRegions } from '../../slab/slabGeometry';
import { getVerticalExtent } from '../../verticalExtent';
import { getWalkwayLayout } from '../getWalkwayLayout';
import { isPassingThrough } from '../walkwayOpenings';
import { splitAtCut } from './splitAtCut';

type Polyline = readonly Point2[];

const MAXIMUM_SYMBOL_DEPTH_MM = 2500;

/** Nothing hides a symbol, so a plan that is cut far above an element, as a site plan is, shows its solids. */
export function isNearCut(topElevation: number, cutElevation: number): boolean {
  return topElevation > cutElevation - MAXIMUM_SYMBOL_DEPTH_MM;
}

/** Removes the parts of `lines` that lie under a floor or under the next stair. */
export function removeCoveredLines(
  lines: readonly Polyline[],
  walkway: Walkway,
  { model, cutElevation }: PlanSymbolContext,
): readonly Polyline[] {
  const { baseElevation, topElevation } = getVerticalExtent(walkway, model);
  const bounds = expandBounds2(calculateBounds2(lines.flat()), JOIN_TOLERANCE_MM);
  const searchBounds = extrudeBounds(bounds, baseElevation, cutElevation);
  const isWhollyOpen = walkway.hasOpening && walkway.headroom === undefined;
  const floorRegions = (isWhollyOpen ? [] : model.searchElements(searchBounds, ['floor']))
    .filter(floor => isPassingThrough(walkway, getSlabExtent(floor, model), model))
    .flatMap(floor => getSlabRegions(floor, model));
  const walkwayRegions = model
    .searchElements(searchBounds, ['stair', 'ramp'])
    .filter(other => getVerticalExtent(other, model).baseElevation >= topElevation)
    .flatMap(other => splitAtCut(getWalkwayLayout(other, model), cutElevation).lower)
    .map(part => part.region);
  const covers = [...floorRegions, ...walkwayRegions];
  if (covers.length === 0) {
    return lines;
  }
  return subtractRegions([createRegion(getBoundsCorners(bounds))], covers).flatMap(region =>
    lines.flatMap(line => clipPolyline(line, region)),
  );
}
