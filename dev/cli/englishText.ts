import type { TextContext } from '#shared/domain/display-list';
import { createTextContext } from '#shared/domain/text';
import type { LengthUnit, UnitFormat } from '#shared/domain/units';
import { NUMBER_SEPARATORS } from '#shared/i18n';
import { translate } from '../samples/createMetricEditor';

export function createEnglishText(units: LengthUnit): { format: UnitFormat; text: TextContext } {
  const format = { units, ...NUMBER_SEPARATORS.en };
  return { format, text: createTextContext({ translate, format }) };
}
