import { createRuleErrorFactory } from '#shared/domain/errors';

export const createAnnotationError = createRuleErrorFactory<
  | 'alreadyTagged'
  | 'drawingRequired'
  | 'emptyText'
  | 'facadeRequired'
  | 'figureFailed'
  | 'leaderCountOutOfRange'
  | 'lineTooShort'
  | 'nothingToMeasure'
  | 'nothingToTag'
  | 'styleRequired'
>('annotations');
