import { createRuleErrorFactory } from '#shared/domain/errors';

export const createDatumError = createRuleErrorFactory<'lineTooShort' | 'spacingNotPositive'>(
  'datums',
);
