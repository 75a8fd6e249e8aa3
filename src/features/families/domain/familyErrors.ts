import { createRuleErrorFactory } from '#shared/domain/errors';

export const createFamilyError = createRuleErrorFactory<
  | 'countOutOfRange'
  | 'lastType'
  | 'layerWithoutThickness'
  | 'lengthOutOfRange'
  | 'typeTooThick'
  | 'typeWithoutLayers'
>('families');
