import { createRuleErrorFactory } from '#shared/domain/errors';

export const createCadFileError = createRuleErrorFactory<
  | 'circularBlock'
  | 'damaged'
  | 'empty'
  | 'nestingTooDeep'
  | 'notCad'
  | 'nothingToDraw'
  | 'onlyExternalReferences'
  | 'onlySkippedEntities'
  | 'tooManyPrimitives'
  | 'tooManyVertices'
  | 'truncated'
  | 'unsupportedDwgVersion'
  | 'unsupportedDxfVersion'
>('cadFiles');
