import { sumValues } from '#shared/domain/collections';
import type { RuleError } from '#shared/domain/errors';
import {
  convertToRadians,
  dot2,
  getCurveLength,
  getCurveTangent,
  type Curve,
} from '#shared/domain/geometry';
import { createCirculationError, validateLength } from './circulationErrors';

const MINIMUM_LEG_LENGTH_MM = 10;

/** `maximumTurn` is the largest change of direction at a vertex, in degrees. */
export function validatePath(curves: readonly Curve[], maximumTurn: number): void {
  const lengths = curves.map(getCurveLength);
  validateLength('pathLength', sumValues(lengths));
  if (Math.min(...lengths) < MINIMUM_LEG_LENGTH_MM) {
    throw createShortLegError(MINIMUM_LEG_LENGTH_MM - Math.min(...lengths));
  }
  curves.slice(1).forEach((curve, index) => {
    const cosine = dot2(getCurveTangent(curves[index], lengths[index]), getCurveTangent(curve, 0));
    if (cosine < Math.cos(convertToRadians(maximumTurn))) {
      throw createCirculationError(
        'turnTooSharp',
        `the turn at vertex ${index + 1} must be at most ${maximumTurn} degrees`,
      );
    }
  });
}

export function createShortLegError(missingLength: number): RuleError {
  return createCirculationError('legTooShort', `a leg of path is too short by ${missingLength}`, {
    length: { lengthMm: missingLength },
  });
}
