import type { Slab } from '#features/elements/domain';
import type { FootprintRoof, RecordEntry } from '#features/model/domain';

/** Returns the only record of `entries` if it is a floor, a ceiling or a footprint roof. */
export function findSketchedElement(
  entries: readonly RecordEntry[],
): Slab | FootprintRoof | undefined {
  const [entry] = entries;
  if (entries.length !== 1 || entry.table !== 'elements') {
    return undefined;
  }
  const { record } = entry;
  const isSlab = record.category === 'floor' || record.category === 'ceiling';
  return isSlab || (record.category === 'roof' && record.shape === 'footprint')
    ? record
    : undefined;
}
