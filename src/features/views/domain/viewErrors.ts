import { createRuleErrorFactory } from '#shared/domain/errors';

export const createViewError = createRuleErrorFactory<
  | 'cameraTooShort'
  | 'controlledByTemplate'
  | 'cropBoxTooSmall'
  | 'duplicateName'
  | 'emptyName'
  | 'farClipTooSmall'
  | 'invalidFov'
  | 'invalidViewRange'
  | 'lastPlanView'
  | 'sectionTooShort'
>('views');
