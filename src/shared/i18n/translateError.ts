import type { Translate } from '#shared/domain/display-list';
import { RuleError } from '#shared/domain/errors';
import { formatLengthWithSymbol, type UnitFormat } from '#shared/domain/units';

/** Returns the user's message for `error`. */
export function translateError(error: unknown, translate: Translate, format: UnitFormat): string {
  if (!(error instanceof RuleError)) {
    return translate('common:errors.unexpected');
  }
  const parameters = Object.entries(error.parameters).map(([name, value]) => [
    name,
    typeof value === 'object' ? formatLengthWithSymbol(value.lengthMm, format) : value,
  ]);
  return translate(`${error.namespace}:errors.${error.code}`, Object.fromEntries(parameters));
}
