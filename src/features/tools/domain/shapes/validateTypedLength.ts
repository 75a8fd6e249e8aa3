import { JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { createToolError } from '../toolErrors';

export function validateTypedLength(length: number): void {
  if (Math.abs(length) < JOIN_TOLERANCE_MM) {
    throw createToolError(
      'lengthIsZero',
      `length must be at least ${JOIN_TOLERANCE_MM} mm, received ${length}`,
    );
  }
}
