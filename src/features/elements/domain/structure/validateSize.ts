import { createModelError, type RecordReader } from '#features/model/domain';
import { getExtentHeight, type TopRecord } from '../verticalExtent';
import { createStructureError } from './structureErrors';

export function validateExtentHeight(
  element: TopRecord,
  records: RecordReader,
  minimum: number,
): void {
  const height = getExtentHeight(element, records);
  if (height < minimum) {
    throw createStructureError(
      'heightTooSmall',
      `height must be at least ${minimum}, received ${height}`,
      { minimum: { lengthMm: minimum } },
    );
  }
}

export function validateNotNegative(name: string, value: number): void {
  if (value < 0) {
    throw createModelError('valueOutOfRange', `${name} must not be negative, received ${value}`);
  }
}
