import { BoundedCache } from '#shared/domain/collections';
import { translateSolid } from '#shared/domain/geometry';
import { createElementGeometry } from './createElementGeometry';
import type { ElementGeometry, ElementInstance, ElementSolid } from './ElementDefinition';

const MAXIMUM_PROTOTYPES_PER_RECORD = 64;

const prototypesByRecord = new WeakMap<object, BoundedCache<ElementGeometry>>();

/**
 * Returns the geometry that elements with the same `record` and equal `parameters` share.
 * `parameters` must be a JSON value, and `buildSolids` may depend on nothing but those two.
 */
export function getPrototype<Parameters>(
  record: object,
  parameters: Parameters,
  buildSolids: (parameters: Parameters) => ElementSolid[],
): ElementGeometry {
  const prototypes =
    prototypesByRecord.get(record) ?? new BoundedCache(MAXIMUM_PROTOTYPES_PER_RECORD);
  prototypesByRecord.set(record, prototypes);
  const key = JSON.stringify(parameters);
  // Parsing the key makes the result independent of its first caller, even in the sign of a zero.
  return prototypes.getValue(key, () => createElementGeometry(buildSolids(JSON.parse(key))));
}

/** Returns the solids of an instance in model coordinates. */
export function placeInstance({ prototype, offset }: ElementInstance): ElementSolid[] {
  return prototype.solids.map(part => ({ ...part, solid: translateSolid(part.solid, offset) }));
}
