import { createRuleErrorFactory } from '#shared/domain/errors';

export const createModifyError = createRuleErrorFactory<
  | 'arrayCountOutOfRange'
  | 'arrayWithoutStep'
  | 'clipboardOutdated'
  | 'curveRequired'
  | 'curvesDoNotMeet'
  | 'curvesNotAlignable'
  | 'levelMissing'
  | 'offsetTooLarge'
  | 'splitOutsideCurve'
>('modify');
