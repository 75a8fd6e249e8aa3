import { createRuleErrorFactory } from '#shared/domain/errors';

export const createUnderlayError = createRuleErrorFactory<
  'cannotMirror' | 'distanceNotPositive' | 'noUnderlay' | 'notAnImage' | 'tooLarge'
>('underlays');
