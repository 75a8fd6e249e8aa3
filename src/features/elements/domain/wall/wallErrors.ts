import { createRuleErrorFactory } from '#shared/domain/errors';

export const createWallError = createRuleErrorFactory<
  'arcRadiusTooSmall' | 'splitAtOpening' | 'wallTooLow' | 'wallTooShort'
>('walls');
