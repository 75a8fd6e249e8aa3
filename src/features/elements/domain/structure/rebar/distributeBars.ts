import type { Rebar } from '#features/model/domain';
import type { RuleError } from '#shared/domain/errors';
import { POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import { countGaps } from '../countGaps';
import { createStructureError } from '../structureErrors';

/** The smallest clear distance through which concrete can be poured, as in EN 1992-1-1. */
const MINIMUM_CLEAR_DISTANCE_MM = 20;

const MAXIMUM_BAR_COUNT = 3000;

/** A set of bars with the values that come from its type and from the other sets of its host. */
export interface BarSet extends Rebar {
  readonly diameter: number;
  /** From the sides of the host to the centre of a bar. Stirrups push the other bars inward. */
  readonly inset: number;
}

export function getMinimumSpacing({ diameter }: BarSet): number {
  return diameter + Math.max(diameter, MINIMUM_CLEAR_DISTANCE_MM);
}

export function validateBarSpacing(set: BarSet, spacing: number): void {
  const minimum = getMinimumSpacing(set);
  if (spacing < minimum - POINT_TOLERANCE_MM) {
    throw createStructureError(
      'barsTooClose',
      `spacing must be at least ${minimum}, received ${spacing}`,
      {
        minimum: { lengthMm: minimum },
        spacing: { lengthMm: Math.max(0, Math.floor(spacing)) },
      },
    );
  }
}

export function createCoverError({ cover, diameter }: BarSet): RuleError {
  return createStructureError(
    'coverTooLarge',
    `cover ${cover} leaves no room for bars of diameter ${diameter}`,
    {
      cover: { lengthMm: cover },
      diameter: { lengthMm: diameter },
    },
  );
}

export function validateBarCount(count: number): void {
  if (count > MAXIMUM_BAR_COUNT) {
    throw createStructureError(
      'tooManyBars',
      `count must be at most ${MAXIMUM_BAR_COUNT}, received ${count}`,
      { maximum: MAXIMUM_BAR_COUNT },
    );
  }
}

/** Returns evenly spaced positions from `first` to `last`. A single bar is in the middle. */
export function distributeBars(set: BarSet, first: number, last: number): number[] {
  const length = last - first;
  const countBySpacing = length < getMinimumSpacing(set) ? 1 : countGaps(length, set.spacing) + 1;
  const count = set.distribution === 'count' ? set.count : countBySpacing;
  if (count === 1) {
    return [first + length / 2];
  }
  validateBarSpacing(set, length / (count - 1));
  validateBarCount(count);
  return Array.from({ length: count }, (_value, index) => first + (length * index) / (count - 1));
}
