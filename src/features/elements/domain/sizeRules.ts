import { getDistance2, type Point2 } from '#shared/domain/geometry';
import { createElementError } from './elementErrors';

export function validateChordLength([start, end]: readonly Point2[], minimum: number): void {
  const length = getDistance2(start, end);
  if (length < minimum) {
    throw createElementError(
      'lineTooShort',
      `length must be at least ${minimum}, received ${length}`,
      { minimum: { lengthMm: minimum } },
    );
  }
}

export function validateMinimumSize(
  { width, height }: { readonly width: number; readonly height: number },
  minimum: number,
): void {
  if (Math.min(width, height) < minimum) {
    throw createElementError(
      'openingTooSmall',
      `width and height must be at least ${minimum}, received ${width} and ${height}`,
      { minimum: { lengthMm: minimum } },
    );
  }
}
