import type { Translate } from '#shared/domain/display-list';
import { RuleError, type RuleErrorParameter } from '#shared/domain/errors';
import { formatGroupedNumber, formatLengthWithSymbol, type UnitFormat } from '#shared/domain/units';

/** Returns the user's message for `error`. */
export function translateError(error: unknown, translate: Translate, format: UnitFormat): string {
  if (!(error instanceof RuleError)) {
    return translate('common:errors.unexpected');
  }
  const parameters = Object.entries(error.parameters).map(([name, value]) => [
    name,
    formatParameter(value, translate, format),
  ]);
  return translate(`${error.namespace}:errors.${error.code}`, Object.fromEntries(parameters));
}

function formatParameter(
  value: RuleErrorParameter,
  translate: Translate,
  format: UnitFormat,
): string {
  if (typeof value === 'string') {
    return value;
  }
  if (typeof value === 'number') {
    return formatGroupedNumber(value, format);
  }
  return 'lengthMm' in value
    ? formatLengthWithSymbol(value.lengthMm, format)
    : value.counts
        .map(({ labelKey, count }) => `${translate(labelKey, { count })} (${count})`)
        .join(', ');
}
