import { createRuleErrorFactory } from '#shared/domain/errors';

export const createViewError = createRuleErrorFactory<
  | 'cropBoxTooSmall'
  | 'duplicateName'
  | 'emptyName'
  | 'farClipTooSmall'
  | 'invalidViewRange'
  | 'lastPlanView'
  | 'sectionTooShort'
>('views');
