import type { TextContext, Translate } from '../display-list/TextContext';
import { formatAngle, formatArea, formatLength, formatPercentage, type UnitFormat } from '../units';
import { measureText } from './fontMetrics';

interface TextContextOptions {
  readonly translate: Translate;
  readonly format: UnitFormat;
}

export function createTextContext({ translate, format }: TextContextOptions): TextContext {
  return {
    translate,
    format,
    formatLength: lengthMm => formatLength(lengthMm, format),
    formatArea: areaMm2 => formatArea(areaMm2, format),
    formatPercentage: percent => formatPercentage(percent, format),
    formatAngle: degrees => formatAngle(degrees, format),
    measureText,
  };
}
