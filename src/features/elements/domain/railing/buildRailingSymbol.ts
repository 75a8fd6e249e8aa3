import type { ModelReader, Railing } from '#features/model/domain';
import { createPolylines, type Primitive } from '#shared/domain/display-list';
import {
  createBandRegion,
  getCurveLength,
  isClosedPath,
  JOIN_TOLERANCE_MM,
  offsetPath,
  sliceCurve,
  tessellatePath,
} from '#shared/domain/geometry';
import type { Curve, Region } from '#shared/domain/geometry';
import { readCirculationType } from '../circulation/circulationFamilies';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import { isNearCut, removeCoveredLines } from '../walkway/symbol/symbolVisibility';
import { getWalkway } from '../walkway/walkwayOpenings';
import { listRailingSpans } from './listRailingSpans';
import type { RailingSpan } from './RailingSpan';

export function isRailingNearCut(
  railing: Railing,
  { model, cutElevation }: PlanSymbolContext,
): boolean {
  return listRailingSpans(railing, model).some(span => isNearCut(span.endElevation, cutElevation));
}

/** Outlines the handrail as far as the railing stands below the cut of a floor plan. */
export function buildRailingSymbol(railing: Railing, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  const curves = listCurvesBelow(listRailingSpans(railing, model), cutElevation);
  if (view.kind !== 'plan' || curves.length === 0 || !isRailingNearCut(railing, context)) {
    return [];
  }
  const halfWidth = getHalfWidth(railing, model);
  const isClosed = isClosedPath(railing.path);
  const [left, right] = [halfWidth, -halfWidth].map(offset =>
    tessellatePath(offsetPath(curves, offset, isClosed)),
  );
  const outline = isClosed ? [left, right] : [[...left, ...right.reverse(), left[0]]];
  const lines =
    railing.hostId === null
      ? outline
      : removeCoveredLines(outline, getWalkway(model, railing.hostId), context);
  return lines.length > 0 ? [createPolylines(lines, createSymbolStroke(view, 'fine'))] : [];
}

export function getRailingRegions(railing: Railing, model: ModelReader): Region[] {
  const halfWidth = getHalfWidth(railing, model);
  return listRailingSpans(railing, model).map(({ curve }) =>
    createBandRegion(curve, halfWidth, -halfWidth),
  );
}

function getHalfWidth(railing: Railing, model: ModelReader): number {
  return readCirculationType(model, railing.typeId).lengths.handrailSize / 2;
}

function listCurvesBelow(spans: readonly RailingSpan[], elevation: number): Curve[] {
  return spans
    .filter(span => span.startElevation < elevation - JOIN_TOLERANCE_MM)
    .map(({ curve, startElevation, endElevation }) => {
      const ratio = (elevation - startElevation) / (endElevation - startElevation);
      return ratio < 1 ? sliceCurve(curve, 0, ratio * getCurveLength(curve)) : curve;
    });
}
