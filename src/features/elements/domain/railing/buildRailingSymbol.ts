import type { ModelReader, Railing } from '#features/model/domain';
import { createPolylines, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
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

/** Draws both edges of the handrail, and one dashed line where the railing stands above the cut. */
export function buildRailingSymbol(railing: Railing, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  if (view.kind !== 'plan' || !isRailingNearCut(railing, context)) {
    return [];
  }
  const { lower, upper } = splitSpans(listRailingSpans(railing, model), cutElevation);
  const halfWidth = getHalfWidth(railing, model);
  const edges = (lower.length > 0 ? [halfWidth, -halfWidth] : []).map(offset =>
    tessellatePath(offsetPath(lower, offset, isClosedPath(railing.path))),
  );
  const outline =
    edges.length === 0 || isClosedPath(railing.path)
      ? edges
      : [[...edges[0], ...edges[1].reverse(), edges[0][0]]];
  const visibleLines =
    railing.hostId === null
      ? outline
      : removeCoveredLines(outline, getWalkway(model, railing.hostId), context);
  return [
    createPolylines(visibleLines, createSymbolStroke(view, 'fine')),
    createPolylines(
      upper.length > 0 ? [tessellatePath(upper)] : [],
      createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed),
    ),
  ].filter(({ contours }) => contours.length > 0);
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

function splitSpans(
  spans: readonly RailingSpan[],
  cutElevation: number,
): { lower: Curve[]; upper: Curve[] } {
  const lower: Curve[] = [];
  const upper: Curve[] = [];
  for (const { curve, startElevation, endElevation } of spans) {
    if (endElevation <= cutElevation + JOIN_TOLERANCE_MM) {
      lower.push(curve);
    } else if (startElevation >= cutElevation - JOIN_TOLERANCE_MM) {
      upper.push(curve);
    } else {
      const length = getCurveLength(curve);
      const cutDistance =
        (length * (cutElevation - startElevation)) / (endElevation - startElevation);
      lower.push(sliceCurve(curve, 0, cutDistance));
      upper.push(sliceCurve(curve, cutDistance, length));
    }
  }
  return { lower, upper };
}
