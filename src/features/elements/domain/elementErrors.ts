import { createRuleErrorFactory } from '#shared/domain/errors';

export const createElementError = createRuleErrorFactory<
  | 'lineTooShort'
  | 'notEnclosed'
  | 'openingDoesNotFit'
  | 'openingsOverlap'
  | 'openingTooSmall'
  | 'roomAlreadyPlaced'
  | 'sketchCrossesItself'
  | 'sketchDegenerate'
  | 'sketchEmpty'
  | 'slabAlreadyPlaced'
  | 'typeMissing'
>('elements');
