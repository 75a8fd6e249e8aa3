import type { PropertySet } from '#features/elements/domain';
import { groupBy } from '#shared/domain/collections';

/** Unites the sets of each name, and omits empty ones. A set with a unique name keeps its identity. */
export function mergePropertySets(sets: readonly PropertySet[]): PropertySet[] {
  return Array.from(groupBy(sets, set => set.name).values())
    .map(group =>
      group.length === 1
        ? group[0]
        : removeRepeatedProperties({
            name: group[0].name,
            properties: group.flatMap(set => set.properties),
          }),
    )
    .filter(set => set.properties.length > 0);
}

/** Of two values with one name, the later is kept. */
export function removeRepeatedProperties({ name, properties }: PropertySet): PropertySet {
  const propertiesByName = new Map(properties.map(property => [property[0], property]));
  return { name, properties: Array.from(propertiesByName.values()) };
}
