import { getElementDefinition } from '#features/elements/domain';
import type { Id, ModelReader } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';

interface MaterialUsage {
  /** Of the types and families that refer to the material, sorted. */
  readonly names: readonly string[];
  /** Of the elements that refer to it directly. `labelKey` takes the `count`. */
  readonly elementCounts: readonly { readonly labelKey: string; readonly count: number }[];
}

export function getMaterialUsage(model: ModelReader, materialId: Id): MaterialUsage {
  const dependents = model.listDependents(materialId);
  const elements = dependents.flatMap(entry => (entry.table === 'elements' ? entry.record : []));
  return {
    names: dependents
      .flatMap(({ table, record }) => (table !== 'elements' && 'name' in record ? record.name : []))
      .sort((a, b) => a.localeCompare(b)),
    elementCounts: Array.from(
      groupBy(elements, element => element.category),
      ([category, members]) => ({
        labelKey: getElementDefinition(category).labelKey,
        count: members.length,
      }),
    ),
  };
}
