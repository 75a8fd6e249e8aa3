import { createRuleErrorFactory } from '#shared/domain/errors';

export const createToolError = createRuleErrorFactory<
  'lengthIsZero' | 'nameNotFound' | 'radiusTooSmall' | 'sketchNotClosed'
>('tools');
