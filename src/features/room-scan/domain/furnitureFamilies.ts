import type { ComponentBuilderName } from '#features/elements/domain';
import type { PlanItem } from './plan/ScanPlan';

const FAMILIES_BY_SUBTYPE = new Map<string | undefined, readonly ComponentBuilderName[]>([
  ['bathtub', ['bath']],
  ['bed', ['bed']],
  ['chair', ['chair']],
  ['dishwasher', ['dishwasher']],
  ['fireplace', ['fireplace']],
  ['oven', ['oven']],
  ['refrigerator', ['refrigerator']],
  ['roundTable', ['roundTable']],
  ['shelf', ['bookcase']],
  ['sink', ['sink', 'washbasin']],
  ['sofa', ['sofa']],
  ['storage', ['storage', 'wallCabinet']],
  ['stove', ['stove']],
  ['table', ['table']],
  ['television', ['television', 'wallTelevision']],
  ['toilet', ['toilet']],
  ['washerDryer', ['washer']],
]);

/** Returns the families of the library that can stand for `subtype`. Stairs have none. */
export function listFurnitureFamilies(subtype?: string): readonly ComponentBuilderName[] {
  return FAMILIES_BY_SUBTYPE.get(subtype) ?? [];
}

/** Returns a translation key with its namespace, for a `count` of 1. */
export function getItemNameKey(item: PlanItem): string {
  if (item.type !== 'furniture') {
    return `elements:categories.${item.type}`;
  }
  const [family] = listFurnitureFamilies(item.subtype);
  if (family) {
    return `components:names.${family}`;
  }
  return item.subtype === 'stairs' ? 'elements:categories.stair' : 'roomScan:unknownObject';
}
