import { createRuleErrorFactory } from '#shared/domain/errors';

export const createViewError = createRuleErrorFactory<
  | 'cameraTooShort'
  | 'cropBoxTooSmall'
  | 'duplicateName'
  | 'emptyName'
  | 'farClipTooSmall'
  | 'invalidFov'
  | 'invalidViewRange'
  | 'lastPlanView'
  | 'sectionTooShort'
>('views');
