import type { RoofHostedElement } from '#features/model/domain';
import { createElementError } from '../../elementErrors';

export function validateMinimumSize({ width, height }: RoofHostedElement, minimum: number): void {
  if (Math.min(width, height) < minimum) {
    throw createElementError(
      'openingTooSmall',
      `width ${width} and height ${height} must be at least ${minimum}`,
      { minimum: { lengthMm: minimum } },
    );
  }
}
