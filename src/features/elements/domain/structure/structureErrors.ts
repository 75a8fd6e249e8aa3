import { createRuleErrorFactory } from '#shared/domain/errors';

export const createStructureError = createRuleErrorFactory<
  | 'barsTooClose'
  | 'columnAlreadyPlaced'
  | 'coverTooLarge'
  | 'followsHost'
  | 'footingAlreadyPlaced'
  | 'footingMissesHost'
  | 'footingTypeMismatch'
  | 'heightTooSmall'
  | 'hostNotConcrete'
  | 'matNeedsPlate'
  | 'noFreeSpans'
  | 'noGridIntersections'
  | 'perimeterCountInvalid'
  | 'profileTooThick'
  | 'rebarAlreadyPlaced'
  | 'stirrupsNeedMember'
  | 'tooManyBars'
>('structure');
