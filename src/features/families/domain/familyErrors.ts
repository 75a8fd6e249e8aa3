import { createRuleErrorFactory } from '#shared/domain/errors';

export const createFamilyError = createRuleErrorFactory<
  'lastType' | 'layerWithoutThickness' | 'lengthOutOfRange' | 'typeTooThick' | 'typeWithoutLayers'
>('families');
