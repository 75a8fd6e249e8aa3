import { createRuleErrorFactory } from '#shared/domain/errors';

export const createProjectFileError = createRuleErrorFactory<
  'emptyFile' | 'notAProject' | 'truncatedFile' | 'damagedFile' | 'projectTooLarge'
>('files');
