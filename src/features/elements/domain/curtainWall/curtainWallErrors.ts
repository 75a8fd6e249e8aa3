import { createRuleErrorFactory } from '#shared/domain/errors';

export const createCurtainWallError = createRuleErrorFactory<
  'cellTooSmallForDoor' | 'gridLineTooClose' | 'spacingTooSmall' | 'tooManyCells'
>('curtainWalls');
