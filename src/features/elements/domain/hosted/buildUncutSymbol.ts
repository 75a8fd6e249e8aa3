import { createPolygon, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import { getOpeningRing, type OpeningPlacement } from './getOpeningPlacement';

/** In paper mm. It keeps the dashes clear of the wall's cut line. */
const OUTLINE_CLEARANCE = 0.8;

export function isOpeningCut(placement: OpeningPlacement, cutElevation: number): boolean {
  return placement.sillElevation <= cutElevation && cutElevation < placement.headElevation;
}

/** Returns the dashed outline of an opening that lies above or below the cut through its wall. */
export function buildUncutSymbol(
  placement: OpeningPlacement,
  { view, cutElevation }: PlanSymbolContext,
): Primitive[] {
  const { host, headElevation } = placement;
  const isHostCut = host.baseElevation <= cutElevation && cutElevation < host.topElevation;
  if (!isHostCut || (view.kind === 'ceilingPlan' && headElevation <= cutElevation)) {
    return [];
  }
  const ring = getOpeningRing(placement, OUTLINE_CLEARANCE * view.scale);
  return [
    createPolygon([ring], { stroke: createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed) }),
  ];
}
