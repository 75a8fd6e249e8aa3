import { createRuleErrorFactory } from '#shared/domain/errors';

export const createWallError = createRuleErrorFactory<
  | 'arcRadiusTooSmall'
  | 'recessDepthOutOfRange'
  | 'shapedOpeningInArc'
  | 'splitAtOpening'
  | 'wallAlreadyPlaced'
  | 'wallHidden'
  | 'wallTooLow'
  | 'wallTooShort'
>('walls');
