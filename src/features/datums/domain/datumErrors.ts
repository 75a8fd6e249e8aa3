import { createRuleErrorFactory } from '#shared/domain/errors';

export const createDatumError = createRuleErrorFactory<'spacingNotPositive'>('datums');
