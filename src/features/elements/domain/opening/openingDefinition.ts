import type { Opening } from '#features/model/domain';
import { createPolylines, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
import { offsetCurve, POINT_TOLERANCE_MM, tessellateCurve } from '#shared/domain/geometry';
import { createSymbolStroke } from '../createSymbolStroke';
import type { ElementDefinition, PlanSymbolContext } from '../ElementDefinition';
import { buildUncutSymbol, isOpeningCut } from '../hosted/buildUncutSymbol';
import { getHostedHandles } from '../hosted/getHostedHandles';
import { getOpeningPlacement } from '../hosted/getOpeningPlacement';
import { HOSTED_BEHAVIOUR } from '../hosted/hostedBehaviour';
import { HOSTED_PARAMETERS } from '../hosted/hostedParameters';
import { COMMENTS_PARAMETER } from '../parameters';

/** Dashes the wall above the opening. A ceiling plan shows that wall itself. */
function buildOpeningSymbol(opening: Opening, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  const placement = getOpeningPlacement(opening, model);
  if (!isOpeningCut(placement, cutElevation)) {
    return buildUncutSymbol(placement, context);
  }
  const { host, centreLine, headElevation } = placement;
  if (view.kind === 'ceilingPlan' || headElevation > host.topElevation - POINT_TOLERANCE_MM) {
    return [];
  }
  const faceLines = [-host.thickness / 2, host.thickness / 2].map(offset =>
    tessellateCurve(offsetCurve(centreLine, offset)),
  );
  return [createPolylines(faceLines, createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed))];
}

export const openingDefinition: ElementDefinition<Opening> = {
  ...HOSTED_BEHAVIOUR,
  labelKey: 'elements:categories.opening',
  parameters: [...HOSTED_PARAMETERS, COMMENTS_PARAMETER],
  getHandles: getHostedHandles,
  buildPlanSymbol: buildOpeningSymbol,
};
