import { isElementInScope, type Opening } from '#features/model/domain';
import { createPolylines, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
import { offsetCurve, POINT_TOLERANCE_MM, tessellateCurve } from '#shared/domain/geometry';
import { createSymbolStroke } from '../createSymbolStroke';
import type { ElementDefinition, PlanSymbolContext } from '../ElementDefinition';
import { buildUncutSymbol, isOpeningCut } from '../hosted/buildUncutSymbol';
import { getHostedHandles } from '../hosted/getHostedHandles';
import { getOpeningPlacement } from '../hosted/getOpeningPlacement';
import { HOSTED_BEHAVIOUR } from '../hosted/hostedBehaviour';
import { HOSTED_PARAMETERS } from '../hosted/hostedParameters';
import { listHostedElements } from '../hosted/listHostedElements';
import { COMMENTS_PARAMETER } from '../parameters';
import { RECESS_PARAMETERS } from './recessParameters';
import { SHAPE_PARAMETER } from './shapeParameter';

/** Tells whether the plan cuts a door or window within the width of `opening`. */
function hasCutFilling(opening: Opening, { model, cutElevation }: PlanSymbolContext): boolean {
  return listHostedElements(model, opening.hostWallId).some(
    other =>
      other.category !== 'opening' &&
      Math.abs(other.offsetAlong - opening.offsetAlong) < opening.width / 2 &&
      isElementInScope(model, other) &&
      isOpeningCut(getOpeningPlacement(other, model), cutElevation),
  );
}

/** Dashes the wall above the opening. A ceiling plan shows that wall itself. */
function buildOpeningSymbol(opening: Opening, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  const placement = getOpeningPlacement(opening, model);
  const { host, centreLine, sillElevation, headElevation, recess } = placement;
  if (recess && hasCutFilling(opening, context)) {
    return [];
  }
  const isAtTop = headElevation > host.topElevation - POINT_TOLERANCE_MM;
  if (!isOpeningCut(placement, cutElevation)) {
    const isAtBase = sillElevation < host.baseElevation + POINT_TOLERANCE_MM;
    const isSlabRebate = recess && (isAtTop || isAtBase) && opening.width > host.length / 2;
    return isSlabRebate ? [] : buildUncutSymbol(placement, context);
  }
  if (view.kind === 'ceilingPlan' || isAtTop) {
    return [];
  }
  const faceOffsets = { right: -host.thickness / 2, left: host.thickness / 2 };
  const cutOffsets = recess ? [faceOffsets[recess.side]] : Object.values(faceOffsets);
  const faceLines = cutOffsets.map(offset => tessellateCurve(offsetCurve(centreLine, offset)));
  return [createPolylines(faceLines, createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed))];
}

export const openingDefinition: ElementDefinition<Opening> = {
  ...HOSTED_BEHAVIOUR,
  labelKey: 'elements:categories.opening',
  parameters: [...HOSTED_PARAMETERS, SHAPE_PARAMETER, ...RECESS_PARAMETERS, COMMENTS_PARAMETER],
  getHandles: getHostedHandles,
  buildPlanSymbol: buildOpeningSymbol,
};
