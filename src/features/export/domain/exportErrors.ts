import { createRuleErrorFactory } from '#shared/domain/errors';

export const createExportError = createRuleErrorFactory<'emptyDrawing' | 'imageTooLarge'>(
  'fileExport',
);
