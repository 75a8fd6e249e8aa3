import { createRuleErrorFactory } from '#shared/domain/errors';

export const createWallError = createRuleErrorFactory<
  | 'arcRadiusTooSmall'
  | 'splitAtOpening'
  | 'wallAlreadyPlaced'
  | 'wallHidden'
  | 'wallTooLow'
  | 'wallTooShort'
>('walls');
