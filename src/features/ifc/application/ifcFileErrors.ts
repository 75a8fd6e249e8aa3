import { createRuleErrorFactory } from '#shared/domain/errors';

export const createIfcFileError = createRuleErrorFactory<
  'damaged' | 'empty' | 'noModelInArchive' | 'notIfc' | 'truncated' | 'unsupportedSchema' | 'utf16'
>('ifcFiles');
