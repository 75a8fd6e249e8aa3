import type { ParameterValue } from '#features/model/domain';
import type { SourceProduct } from './SourceModel';

/** Our export stores element parameters in such sets. They are read, and not kept as properties. */
const PARAMETER_SET_PREFIX = 'Lintel_';

/** The key in `params` for each property name. */
const TEXT_PARAMETER_KEYS = new Map([
  ['FireRating', 'fireRating'],
  ['Comments', 'comments'],
  ['FloorCovering', 'floorFinish'],
  ['WallCovering', 'wallFinish'],
  ['CeilingCovering', 'ceilingFinish'],
]);

export function listSourceSets({ propertySets }: SourceProduct): SourceProduct['propertySets'] {
  return propertySets.filter(set => !set.name.startsWith(PARAMETER_SET_PREFIX));
}

/** Returns the texts that the properties panel and schedules show and edit. */
export function readTextParameters({ propertySets }: SourceProduct): Record<string, string> {
  const params: Record<string, string> = {};
  for (const { properties } of propertySets) {
    for (const [name, value] of properties) {
      const key = TEXT_PARAMETER_KEYS.get(name);
      // Some exporters fill an unset property with its own name.
      if (key && value && String(value).replace(' ', '') !== name) {
        params[key] = String(value);
      }
    }
  }
  return params;
}

/** Undefined for a product from another application. */
export function findStoredParameters(
  { propertySets }: SourceProduct,
  kind: 'Element' | 'Wall' | 'Filling',
): Partial<Record<string, ParameterValue>> | undefined {
  const setName = PARAMETER_SET_PREFIX + kind;
  const set = propertySets.find(({ name }) => name === setName);
  return set && Object.fromEntries(set.properties);
}

/** Returns the first value of `propertyName` in the sets whose names match `setPattern`. */
export function findPropertyValue(
  { propertySets }: SourceProduct,
  propertyName: string,
  setPattern?: RegExp,
): ParameterValue | undefined {
  for (const set of propertySets) {
    const property = set.properties.find(([name]) => name === propertyName);
    if (property && (setPattern?.test(set.name) ?? true)) {
      return property[1];
    }
  }
  return undefined;
}

/** Our export has the mark in `Tag`, unless that holds the internal id of another application. */
export function getMark(product: SourceProduct): string {
  const stored = findStoredParameters(product, 'Element');
  if (!stored) {
    return String(findPropertyValue(product, 'Mark') ?? '');
  }
  return stored.HasSourceTag ? String(stored.Mark ?? '') : product.tag;
}

/** False if `Tag` is a mark that our export wrote. */
export function hasSourceTag(product: SourceProduct): boolean {
  const stored = findStoredParameters(product, 'Element');
  return !stored || stored.HasSourceTag === true;
}
