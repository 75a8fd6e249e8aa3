import type { Id } from '#features/model/domain';

/** Removes `ids` if all of them are selected, and otherwise adds them. */
export function toggleIds(selectedIds: readonly Id[], ids: readonly Id[]): Id[] {
  const resultIds = new Set([...selectedIds, ...ids]);
  if (resultIds.size === selectedIds.length) {
    ids.forEach(id => resultIds.delete(id));
  }
  return Array.from(resultIds);
}

/** Selects the candidate after the selected one, and the first after the last. */
export function cycleIds(selectedIds: readonly Id[], candidateIds: readonly Id[]): Id[] {
  const index = selectedIds.length === 1 ? candidateIds.indexOf(selectedIds[0]) : -1;
  return candidateIds.length > 0 ? [candidateIds[(index + 1) % candidateIds.length]] : [];
}
