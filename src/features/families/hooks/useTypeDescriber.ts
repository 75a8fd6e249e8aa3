import { useTranslation } from 'react-i18next';
import { resolveFillingType } from '#features/elements/domain';
import { getTotalThickness, type ElementType, type RecordReader } from '#features/model/domain';
import { formatLength, formatLengthWithSymbol, getLengthSymbol } from '#shared/domain/units';
import { useUnitFormat } from '#shared/ui';

/**
 * The returned function summarises a type as "360 mm · 3 layers" or "900 × 2100 mm", or by its
 * material if its name already has the size.
 */
export function useTypeDescriber(records: RecordReader): (type: ElementType) => string {
  const { t } = useTranslation('families');
  const format = useUnitFormat();
  return type => {
    if (type.kind === 'layered') {
      const thickness = formatLengthWithSymbol(getTotalThickness(type), format);
      return `${thickness} · ${t('layers.count', { count: type.layers.length })}`;
    }
    const { width, height } = resolveFillingType(type, records);
    const size = `${formatLength(width, format)} × ${formatLength(height, format)}`;
    const [frameMaterial] = type.materials;
    return type.name.includes(size) && frameMaterial
      ? records.getRecord('materials', frameMaterial.materialId).name
      : `${size} ${getLengthSymbol(format)}`.trim();
  };
}
