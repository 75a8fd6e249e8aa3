import { createRuleErrorFactory } from '#shared/domain/errors';

export const createModifyError = createRuleErrorFactory<
  | 'arrayCountOutOfRange'
  | 'clipboardOutdated'
  | 'curveRequired'
  | 'curvesDoNotMeet'
  | 'curvesNotAlignable'
  | 'levelMissing'
  | 'offsetTooLarge'
  | 'splitOutsideCurve'
>('modify');
