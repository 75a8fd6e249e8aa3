import { validateElementCount, type RecordEntry, type Transaction } from '#features/model/domain';

/** The transaction checks the element limit too, but only after every copy is written. */
export function validateCopyCount(
  { model }: Transaction,
  entries: readonly RecordEntry[],
  copyCount: number,
): void {
  // Annotations and datums have no limit of their own, but one command must not write millions.
  validateElementCount(entries.length * copyCount);
  const copiedElementCount = entries.filter(({ table }) => table === 'elements').length;
  validateElementCount(model.countRecords('elements') + copiedElementCount * copyCount);
}
