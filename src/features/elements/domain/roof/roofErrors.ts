import { createRuleErrorFactory } from '#shared/domain/errors';

export const createRoofError = createRuleErrorFactory<
  | 'doesNotFitRoof'
  | 'dormerNeedsSlope'
  | 'nothingAboveWall'
  | 'overhangOutOfRange'
  | 'profileInvalid'
  | 'roofOpeningsOverlap'
  | 'shedDormerTooSteep'
  | 'slopeOutOfRange'
  | 'slopesDoNotMeet'
  | 'tooShort'
>('roofs');
