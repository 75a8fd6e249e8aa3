import { createRuleErrorFactory } from '#shared/domain/errors';

export const createAnnotationError = createRuleErrorFactory<
  | 'alreadyTagged'
  | 'drawingRequired'
  | 'emptyText'
  | 'facadeRequired'
  | 'figureFailed'
  | 'leaderCountOutOfRange'
  | 'nothingToMeasure'
  | 'nothingToTag'
  | 'styleRequired'
>('annotations');
