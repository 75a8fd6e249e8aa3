import { listNumberTexts } from '#features/elements/domain';
import { findDefinition } from '#features/model/domain';
import type { Id, RecordEntry, Transaction } from '#features/model/domain';
import { compareSequentialNames } from '#shared/domain/naming';
import { listHostedIds } from '../listHostedIds';

/** Records as they were when they were copied. Later edits and deletions do not change it. */
export interface Clipboard {
  /** A host comes before what it hosts. Marks and room numbers ascend, and so do those of copies. */
  readonly entries: readonly RecordEntry[];
}

/** Collects the records that have a position, together with everything that they host. */
export function copyToClipboard(
  source: Pick<Transaction, 'model' | 'definitions'>,
  ids: readonly Id[],
): Clipboard {
  const { model, definitions } = source;
  const entries = Array.from(new Set(ids.concat(listHostedIds(source, ids))))
    .flatMap(id => model.locateRecord(id) ?? [])
    .filter(entry => findDefinition(definitions, entry)?.transform)
    .sort((a, b) => compareSequentialNames(getNumberText(a), getNumberText(b)));
  const isHosted = (entry: RecordEntry): boolean =>
    Boolean(findDefinition(definitions, entry)?.getHostId?.(entry.record));
  return { entries: entries.filter(entry => !isHosted(entry)).concat(entries.filter(isHosted)) };
}

function getNumberText({ table, record }: RecordEntry): string {
  return table === 'elements' ? listNumberTexts(record).join('') : '';
}
