import { createRuleErrorFactory } from '#shared/domain/errors';

export const createMaterialError = createRuleErrorFactory<'notAnImage' | 'textureWidthOutOfRange'>(
  'materials',
);
