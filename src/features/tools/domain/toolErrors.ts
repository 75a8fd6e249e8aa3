import { createRuleErrorFactory } from '#shared/domain/errors';

export const createToolError = createRuleErrorFactory<
  | 'buildingNotFound'
  | 'factorNotPositive'
  | 'lengthIsZero'
  | 'nameNotFound'
  | 'radiusTooSmall'
  | 'sketchNotClosed'
>('tools');
