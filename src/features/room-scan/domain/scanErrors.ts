import { createRuleErrorFactory } from '#shared/domain/errors';

export const createScanError = createRuleErrorFactory<
  'invalidJson' | 'notRoomPlan' | 'invalidField' | 'tooManyItems' | 'emptyScan'
>('roomScan');
