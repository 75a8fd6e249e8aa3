import type { PropertySet } from '#features/elements/domain';
import type { Quantity } from './convertBody';

/** Property sets have lengths in mm, areas in m² and volumes in m³. */
const QUANTITY_DIVISORS = { Length: 1, Area: 1e6, Volume: 1e9 };

/** For an editable element, whose imported quantities an edit may have made wrong. */
export function omitBaseQuantities(sets: readonly PropertySet[]): PropertySet[] {
  return sets.filter(({ name }) => !name.endsWith('BaseQuantities'));
}

/** Measured quantities replace imported ones. */
export function addQuantities(
  sets: PropertySet[],
  ifcClass: string,
  quantities: readonly Quantity[],
): PropertySet[] {
  if (quantities.length === 0) {
    return sets;
  }
  return omitBaseQuantities(sets).concat({
    name: `Qto_${ifcClass.replace(/^Ifc/, '')}BaseQuantities`,
    properties: quantities.map(
      ({ name, kind, value }) =>
        [name, value / QUANTITY_DIVISORS[kind], `IfcQuantity${kind}`] as const,
    ),
  });
}
