import { useTranslation } from 'react-i18next';
import { useTextContext } from '#features/canvas';
import type { ScanConfidence, ScanItemType } from '#shared/application/ports';
import type { TextContext } from '#shared/domain/display-list';
import { getCurveLength, getSignedArea } from '#shared/domain/geometry';
import { getLengthSymbol } from '#shared/domain/units';
import { getItemNameKey, type PlanItem, type ScanPlan } from '../domain';

const ITEM_TYPES: readonly ScanItemType[] = [
  'wall',
  'door',
  'window',
  'opening',
  'floor',
  'furniture',
];

export interface ItemRow {
  readonly id: string;
  readonly name: string;
  readonly size: string;
  readonly confidence: ScanConfidence;
}

export interface ItemGroup {
  readonly type: ScanItemType;
  /** With the number of rows. */
  readonly title: string;
  readonly rows: readonly ItemRow[];
}

/** Lists the items of `plan` by type, without empty groups. */
export function useItemGroups(plan: ScanPlan): ItemGroup[] {
  const { t } = useTranslation();
  const text = useTextContext();
  return ITEM_TYPES.flatMap(type => {
    const items = plan.items.filter(item => item.type === type);
    const rows = items.map(item => {
      const name = t(getItemNameKey(item), { count: 1 });
      const sameNameItems = items.filter(other => getItemNameKey(other) === getItemNameKey(item));
      return {
        id: item.id,
        name: sameNameItems.length > 1 ? `${name} ${sameNameItems.indexOf(item) + 1}` : name,
        size: formatSize(item, text),
        confidence: item.confidence,
      };
    });
    const titleKey =
      type === 'furniture' ? 'components:groups.furniture' : `elements:categories.${type}`;
    const count = rows.length;
    return count > 0 ? { type, title: `${t(titleKey, { count })} (${count})`, rows } : [];
  });
}

function formatSize(item: PlanItem, text: TextContext): string {
  if (item.type === 'floor') {
    return text.formatArea(getSignedArea(item.outline));
  }
  const depths = item.type === 'furniture' ? [item.depth] : [];
  const sizes = [getCurveLength(item.curve), ...depths, item.top - item.bottom];
  const numbers = sizes.map(size => text.formatLength(Math.round(size))).join(' × ');
  return `${numbers} ${getLengthSymbol(text.format)}`.trim();
}
