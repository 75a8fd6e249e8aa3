import { formatAngle, formatArea, formatLength, formatPercentage } from '#shared/domain/units';
import { createI18n, NUMBER_SEPARATORS } from '#shared/i18n';

/** English and millimetres. Every character is half as wide as the font size. */
export function createTestTextContext() {
  const format = { units: 'mm', ...NUMBER_SEPARATORS.en };
  return {
    translate: createI18n('en').t,
    format,
    formatLength: length => formatLength(length, format),
    formatPercentage: percent => formatPercentage(percent, format),
    formatAngle: degrees => formatAngle(degrees, format),
    formatArea: area => formatArea(area, format),
    measureText: text => text.length / 2,
  };
}
