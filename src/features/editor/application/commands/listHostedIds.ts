import { findDefinition, type Id, type Transaction } from '#features/model/domain';

/** Returns the records that `hostIds` host, directly or indirectly, without `hostIds` themselves. */
export function listHostedIds(
  { model, definitions }: Pick<Transaction, 'model' | 'definitions'>,
  hostIds: readonly Id[],
): Id[] {
  const visitedIds = new Set(hostIds);
  const hostCount = visitedIds.size;
  // `forEach` also visits the values that are added during the iteration.
  visitedIds.forEach(hostId => {
    // A level hosts nothing, and has every element of its storey as a dependent.
    if (model.findRecord('levels', hostId)) {
      return;
    }
    for (const entry of model.listDependents(hostId)) {
      if (findDefinition(definitions, entry)?.getHostId?.(entry.record) === hostId) {
        visitedIds.add(entry.record.id);
      }
    }
  });
  return Array.from(visitedIds).slice(hostCount);
}
