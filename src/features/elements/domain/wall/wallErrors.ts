import { createRuleErrorFactory } from '#shared/domain/errors';

export const createWallError = createRuleErrorFactory<
  | 'arcRadiusTooSmall'
  | 'recessDepthOutOfRange'
  | 'splitAtOpening'
  | 'wallAlreadyPlaced'
  | 'wallHidden'
  | 'wallTooLow'
  | 'wallTooShort'
>('walls');
