import type { Id } from '#features/model/domain';

/** Returns a copy of `value` whose fields named `…Id` and `…Ids` are mapped by `newIds`. */
export function replaceReferencedIds<Value>(value: Value, newIds: ReadonlyMap<Id, Id>): Value {
  return replaceInField('', value, newIds) as Value;
}

function replaceInField(name: string, value: unknown, newIds: ReadonlyMap<Id, Id>): unknown {
  if (typeof value === 'string') {
    return name.endsWith('Id') || name.endsWith('Ids') ? (newIds.get(value) ?? value) : value;
  }
  if (Array.isArray(value)) {
    return value.map(item => replaceInField(name, item, newIds));
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, replaceInField(key, field, newIds)]),
  );
}
