import { useTranslation } from 'react-i18next';
import { FAMILY_BEHAVIOURS } from '#features/elements/domain';
import { getTotalThickness, type ElementType, type RecordReader } from '#features/model/domain';
import {
  formatLength,
  formatLengthWithSymbol,
  formatUnbrokenLength,
  getLengthSymbol,
} from '#shared/domain/units';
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
    const sizes = FAMILY_BEHAVIOURS[type.category]?.listTypeSizes(type, records) ?? [];
    const size = sizes.map(length => formatLength(length, format)).join(' × ');
    const [firstMaterial] = type.materials;
    if (type.name.includes(size)) {
      return firstMaterial ? records.getRecord('materials', firstMaterial.materialId).name : '';
    }
    const unbrokenSize = sizes.map(length => formatUnbrokenLength(length, format)).join(' × ');
    return `${unbrokenSize} ${getLengthSymbol(format)}`.trim();
  };
}
