import { createRuleErrorFactory } from '#shared/domain/errors';

export const createToolError = createRuleErrorFactory<
  'factorNotPositive' | 'lengthIsZero' | 'nameNotFound' | 'radiusTooSmall' | 'sketchNotClosed'
>('tools');
