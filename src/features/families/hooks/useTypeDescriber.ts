import { useTranslation } from 'react-i18next';
import { resolveFillingType } from '#features/elements/domain';
import { getTotalThickness, type ElementType, type RecordReader } from '#features/model/domain';
import { formatLength, formatLengthWithSymbol } from '#shared/domain/units';
import { useUnitFormat } from '#shared/ui';

/** The returned function summarises a type as "360 mm · 3 layers" or "900 × 2100 mm". */
export function useTypeDescriber(records: RecordReader): (type: ElementType) => string {
  const { t } = useTranslation('families');
  const format = useUnitFormat();
  return type => {
    if (type.kind === 'layered') {
      const thickness = formatLengthWithSymbol(getTotalThickness(type), format);
      return `${thickness} · ${t('layers.count', { count: type.layers.length })}`;
    }
    const { width, height } = resolveFillingType(type, records);
    return `${formatLength(width, format)} × ${formatLengthWithSymbol(height, format)}`;
  };
}
