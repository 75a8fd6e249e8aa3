import { z } from 'zod';
import { runInBatches, type Job } from '#shared/domain/job';
import type { RecordChange } from '../document';
import { TABLE_NAMES, TABLE_SCHEMAS } from '../schema';
import { parseJsonLine, splitLines } from './jsonLines';
import { serializeRecordLine } from './recordLines';

/** An edit, or a marker that the document at this point equals a revision of the project file. */
export type JournalEntry =
  { readonly changes: readonly RecordChange[] } | { readonly revisionId: string };

export interface Journal {
  readonly projectPath: string;
  readonly entries: readonly JournalEntry[];
}

const tableSchema = z.enum(TABLE_NAMES);
const headerSchema = z.object({ projectPath: z.string() });
const entrySchema = z.union([
  z.object({ revisionId: z.string() }),
  z.array(
    z.union([
      z.object({ table: tableSchema, deletedId: z.string() }),
      z.object({ table: tableSchema, record: z.unknown() }),
    ]),
  ),
]);

export function serializeJournal({ projectPath, entries }: Journal): string {
  return `${JSON.stringify({ projectPath })}\n${serializeJournalEntries(entries)}`;
}

export function serializeJournalEntries(entries: readonly JournalEntry[]): string {
  return entries
    .map(entry =>
      'changes' in entry ? `[${entry.changes.map(serializeChange).join()}]` : JSON.stringify(entry),
    )
    .map(line => `${line}\n`)
    .join('');
}

/** Serialises the records of a large edit in advance, so that its journal entry only joins them. */
export function prepareJournalEntry(changes: readonly RecordChange[]): Job<void> {
  return runInBatches(changes, ({ table, after }) => after && serializeRecordLine(table, after));
}

function serializeChange({ table, id, after }: RecordChange): string {
  return after ? serializeRecordLine(table, after) : JSON.stringify({ table, deletedId: id });
}

/**
 * Returns the entries before the first invalid line, or undefined without a header. An invalid last
 * line is an interrupted append, and does not count as damage.
 */
export function* parseJournal(text: string): Job<(Journal & { isDamaged: boolean }) | undefined> {
  const [headerLine = '', ...lines] = yield* splitLines(text);
  const header = headerSchema.safeParse(parseJsonLine(headerLine));
  const entries: JournalEntry[] = [];
  for (const line of lines) {
    const entry = parseEntry(line);
    if (!entry) {
      break;
    }
    entries.push(entry);
    yield;
  }
  return header.data && { ...header.data, entries, isDamaged: entries.length < lines.length - 1 };
}

function parseEntry(line: string): JournalEntry | undefined {
  try {
    const entry = entrySchema.parse(JSON.parse(line));
    if ('revisionId' in entry) {
      return entry;
    }
    const changes = entry.map(({ table, ...change }): RecordChange => {
      if ('deletedId' in change) {
        return { table, id: change.deletedId };
      }
      const after = TABLE_SCHEMAS[table].parse(change.record);
      return { table, id: after.id, after };
    });
    return { changes };
  } catch {
    return undefined;
  }
}
