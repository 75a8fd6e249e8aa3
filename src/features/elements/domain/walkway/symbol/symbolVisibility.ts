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
import { getSketchRegions } from '../../sketch/sketchGeometry';
import { getSlabExtent } from '../../slab/slabGeometry';
import { getVerticalExtent } from '../../verticalExtent';
import { isPassingThrough } from '../walkwayOpenings';

type Polyline = readonly Point2[];

const MAXIMUM_SYMBOL_DEPTH_MM = 2500;

/** Nothing hides a symbol, so a plan that is cut far above an element, as a site plan is, shows its solids. */
export function isNearCut(topElevation: number, cutElevation: number): boolean {
  return topElevation > cutElevation - MAXIMUM_SYMBOL_DEPTH_MM;
}

/** Removes the parts of `lines` that lie under a floor which `walkway` does not cut. */
export function removeCoveredLines(
  lines: readonly Polyline[],
  walkway: Walkway,
  { model, cutElevation }: PlanSymbolContext,
): readonly Polyline[] {
  if (walkway.hasOpening || lines.length === 0) {
    return lines;
  }
  const bounds = expandBounds2(calculateBounds2(lines.flat()), JOIN_TOLERANCE_MM);
  const floorRegions = model
    .searchElements(
      extrudeBounds(bounds, getVerticalExtent(walkway, model).baseElevation, cutElevation),
      ['floor'],
    )
    .filter(floor => isPassingThrough(walkway, getSlabExtent(floor, model), model))
    .flatMap(floor => getSketchRegions(floor.boundary));
  return subtractRegions([createRegion(getBoundsCorners(bounds))], floorRegions).flatMap(region =>
    lines.flatMap(line => clipPolyline(line, region)),
  );
}
