import { createRuleErrorFactory } from '#shared/domain/errors';

export const createAnnotationError = createRuleErrorFactory<
  | 'drawingRequired'
  | 'emptyText'
  | 'facadeRequired'
  | 'leaderCountOutOfRange'
  | 'lineTooShort'
  | 'nothingToMeasure'
  | 'nothingToTag'
  | 'styleRequired'
>('annotations');
