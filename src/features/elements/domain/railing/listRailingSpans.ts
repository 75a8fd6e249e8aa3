import { getLevelElevation, type Railing, type RecordReader } from '#features/model/domain';
import {
  getCurveLength,
  getPathCurves,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  offsetPath,
  sliceCurve,
} from '#shared/domain/geometry';
import { readCirculationType } from '../circulation/circulationFamilies';
import { listRangeCurves } from '../walkway/curveRanges';
import { getWalkwayLayout } from '../walkway/getWalkwayLayout';
import { LINE_OFFSET_RATIOS } from '../walkway/locationLines';
import type { Flight, Landing } from '../walkway/WalkwayLayout';
import { getWalkway } from '../walkway/walkwayOpenings';
import { createLevelSpan, type RailingSpan } from './RailingSpan';

/** Between a hosted railing and the edge of its host. */
const EDGE_CLEARANCE_MM = 15;

export function listRailingSpans(railing: Railing, records: RecordReader): RailingSpan[] {
  if (railing.hostId === null) {
    const elevation = getLevelElevation(records, railing.levelId) + railing.baseOffset;
    return getPathCurves(railing.path).map(curve => createLevelSpan(curve, elevation));
  }
  const { flights, landings, width, riserHeight } = getWalkwayLayout(
    getWalkway(records, railing.hostId),
    records,
  );
  const { handrailSize, postSize } = readCirculationType(records, railing.typeId).lengths;
  const offset =
    LINE_OFFSET_RATIOS[railing.side] *
    (width - Math.max(handrailSize, postSize) - 2 * EDGE_CLEARANCE_MM);
  return flights.flatMap((flight, index) => {
    const spans = listFlightSpans(flight, offset, riserHeight);
    return index === 0
      ? spans
      : [...listLandingSpans(landings[index - 1], offset, spans[0]), ...spans];
  });
}

function listFlightSpans(flight: Flight, leftOffset: number, riserHeight: number): RailingSpan[] {
  const { baseElevation, topElevation } = flight;
  const curves = listRangeCurves(flight);
  const startElevation = baseElevation + riserHeight;
  const rise = (topElevation - startElevation) / curves.length;
  return curves.map((curve, index) => ({
    curve: offsetCurve(curve, leftOffset),
    startElevation: startElevation + index * rise,
    endElevation: startElevation + (index + 1) * rise,
    steps: riserHeight > 0 ? { baseElevation, riserHeight } : undefined,
  }));
}

/**
 * The first nosing of `nextSpan` is a riser above the landing, so its slope begins on the landing.
 * An inner corner leaves too little space for that, and the railing rises vertically there.
 */
function listLandingSpans(
  { curves, elevation }: Landing,
  leftOffset: number,
  nextSpan: RailingSpan,
): RailingSpan[] {
  const spans = offsetPath(curves, leftOffset).map(curve => createLevelSpan(curve, elevation));
  const { steps, startElevation: nosingElevation } = nextSpan;
  if (!steps) {
    return spans;
  }
  const { curve } = spans[spans.length - 1];
  const length = getCurveLength(curve);
  const gradient = (nextSpan.endElevation - nosingElevation) / getCurveLength(nextSpan.curve);
  const slopedLength = Math.min(length, steps.riserHeight / gradient);
  return [
    ...spans.slice(0, -1),
    createLevelSpan(sliceCurve(curve, 0, length - slopedLength), elevation),
    {
      curve: sliceCurve(curve, length - slopedLength, length),
      startElevation: nosingElevation - gradient * slopedLength,
      endElevation: nosingElevation,
      steps,
    },
  ].filter(span => getCurveLength(span.curve) > JOIN_TOLERANCE_MM);
}
