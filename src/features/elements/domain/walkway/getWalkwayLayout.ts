import type { Ramp, RecordReader, Stair, Walkway } from '#features/model/domain';
import { sumValues } from '#shared/domain/collections';
import { getCurveLength, sliceCurve } from '#shared/domain/geometry';
import { createCirculationError, validateLength } from '../circulation/circulationErrors';
import { listRunLengths, validateSlope } from '../ramp/rampSlope';
import { calculateRiserCount, distributeRisers, MINIMUM_RISER_COUNT } from '../stair/riserCounts';
import { getVerticalExtent } from '../verticalExtent';
import { listLegs, validateRangeLength } from './listLegs';
import type { CurveRange, Flight, Landing, WalkwayLayout } from './WalkwayLayout';

const MAXIMUM_RISER_COUNT = 200;

type ShapeField = 'category' | 'path' | 'width' | 'locationLine';
type WalkwayShape = Pick<Stair, ShapeField | 'riser' | 'tread'> | Pick<Ramp, ShapeField>;

/** How the rise is divided among the legs. A leg without a flight has the length 0. */
interface RiseDistribution extends Pick<WalkwayLayout, 'riserHeight' | 'gradient'> {
  readonly runs: readonly { readonly length: number; readonly riserCount: number }[];
}

/** Throws a `RuleError` if `walkway` cannot be built. */
export function getWalkwayLayout(walkway: Walkway, records: RecordReader): WalkwayLayout {
  const { baseElevation, topElevation } = getVerticalExtent(walkway, records);
  return layOutWalkway(walkway, baseElevation, topElevation - baseElevation);
}

export function layOutWalkway(
  shape: WalkwayShape,
  baseElevation: number,
  rise: number,
): WalkwayLayout {
  validateLength('rise', rise);
  const legs = listLegs(shape);
  const { runs, riserHeight, gradient } =
    shape.category === 'stair'
      ? distributeStairRise(shape, legs, rise)
      : distributeRampRise(shape, legs, rise);

  let elevation = baseElevation;
  const flights = legs.flatMap((leg, index): Flight[] => {
    const { length, riserCount } = runs[index];
    if (length === 0) {
      return [];
    }
    const startElevation = elevation;
    elevation += riserHeight + gradient * length;
    return [
      {
        ...leg,
        endDistance: leg.startDistance + length,
        riserCount,
        baseElevation: startElevation,
        topElevation: elevation,
      },
    ];
  });
  const landings = flights
    .slice(1)
    .map((upper, index) => createLanding(legs, flights[index], upper));
  return {
    flights,
    landings,
    width: shape.width,
    baseElevation,
    topElevation: baseElevation + rise,
    riserHeight,
    gradient,
  };
}

function distributeStairRise(
  { riser, tread }: Pick<Stair, 'riser' | 'tread'>,
  legs: readonly CurveRange[],
  rise: number,
): RiseDistribution {
  validateLength('riser', riser);
  validateLength('tread', tread);
  const totalCount = calculateRiserCount(rise, riser);
  if (totalCount < MINIMUM_RISER_COUNT || totalCount > MAXIMUM_RISER_COUNT) {
    throw createCirculationError(
      'riserCountOutOfRange',
      `riserCount must be from ${MINIMUM_RISER_COUNT} to ${MAXIMUM_RISER_COUNT}, received ${totalCount}`,
      { minimum: MINIMUM_RISER_COUNT, maximum: MAXIMUM_RISER_COUNT },
    );
  }
  if (legs.length > 1) {
    validateRangeLength(legs[0], tread);
  }
  const runs = distributeRisers(legs, tread, totalCount).map(riserCount => ({
    riserCount,
    length: Math.max(0, riserCount - 1) * tread,
  }));
  const riserHeight = rise / totalCount;
  return { runs, riserHeight, gradient: riserHeight / tread };
}

function distributeRampRise(
  { width }: WalkwayShape,
  legs: readonly CurveRange[],
  rise: number,
): RiseDistribution {
  const lengths = listRunLengths(legs, width);
  const gradient = rise / sumValues(lengths);
  validateSlope(100 * gradient);
  return { runs: lengths.map(length => ({ length, riserCount: 0 })), riserHeight: 0, gradient };
}

function createLanding(legs: readonly CurveRange[], lower: Flight, upper: Flight): Landing {
  const curves = legs.map(leg => leg.curve);
  return {
    elevation: lower.topElevation,
    curves: [
      sliceCurve(lower.curve, lower.endDistance, getCurveLength(lower.curve)),
      ...curves.slice(curves.indexOf(lower.curve) + 1, curves.indexOf(upper.curve)),
      sliceCurve(upper.curve, 0, upper.startDistance),
    ],
  };
}
