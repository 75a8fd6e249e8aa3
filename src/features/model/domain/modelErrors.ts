import { createRuleErrorFactory } from '#shared/domain/errors';

export const MAXIMUM_ELEMENT_COUNT = 100_000;

export const createModelError = createRuleErrorFactory<
  | 'danglingReference'
  | 'geometryFailed'
  | 'neighbourDoesNotFit'
  | 'newerVersion'
  | 'recordInUse'
  | 'recordPinned'
  | 'tooManyElements'
  | 'valueOutOfRange'
>('model');

export function validateElementCount(elementCount: number): void {
  if (elementCount > MAXIMUM_ELEMENT_COUNT) {
    throw createModelError(
      'tooManyElements',
      `elementCount must be at most ${MAXIMUM_ELEMENT_COUNT}, received ${elementCount}`,
      { limit: MAXIMUM_ELEMENT_COUNT },
    );
  }
}
