import type { ParameterValue } from '#features/model/domain';
import type { SourceProduct } from './SourceModel';

/** Our export stores element parameters in such sets. They are read, and not kept as properties. */
export const PARAMETER_SET_PREFIX = 'Lintel_';

/** Undefined for a product from another application. */
export function findStoredParameters(
  { propertySets }: SourceProduct,
  kind: 'Wall' | 'Filling',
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
