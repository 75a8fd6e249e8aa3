import {
  applyRecordChange,
  loadProjectFile,
  loadStoredDocument,
  parseJournal,
} from '#features/model/domain';
import type { JournalEntry, LoadedProject } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import { RuleError } from '#shared/domain/errors';
import { RECORD_DEFINITIONS } from '../../domain';
import type { ProjectTaskContext } from '../ProjectServices';
import { hasEdits, listEntriesSince, listJournalPaths } from './journalFiles';

/** What became of the edits that an earlier session did not save. */
export interface Recovery {
  readonly outcome: 'restored' | 'partlyRestored' | 'fileChanged' | 'unreadable';
  /** These describe the journal that was replayed, which must stay until its edits are saved. */
  readonly journalPath?: FilePath;
  readonly entries?: readonly JournalEntry[];
}

interface RecoveredProject extends LoadedProject {
  /** Absent if there were no unsaved edits. */
  readonly recovery?: Recovery;
}

/** Loads the file at `path` with the edits of its journal. No fault of a journal refuses the file. */
export async function recoverProject(
  path: FilePath,
  context: ProjectTaskContext,
): Promise<RecoveredProject> {
  const text = await context.fileStore.read(path);
  const saved = await context.jobRunner.run(loadProjectFile(text, RECORD_DEFINITIONS));
  try {
    for (const journalPath of await listJournalPaths(saved.model.getProject().id, context)) {
      const recovered = await replayJournal(journalPath, { ...saved, path }, context);
      if (recovered) {
        return recovered;
      }
    }
    return saved;
  } catch (error) {
    if (error instanceof RuleError) {
      return { ...saved, recovery: { outcome: 'unreadable' } };
    }
    throw error;
  }
}

/** Returns undefined if the journal has nothing for this file. */
async function replayJournal(
  journalPath: FilePath,
  { path, ...saved }: LoadedProject & { path: FilePath },
  { fileStore, jobRunner }: ProjectTaskContext,
): Promise<RecoveredProject | undefined> {
  const journal = await jobRunner.run(parseJournal(await fileStore.read(journalPath)));
  // A copy of the file has the same ids, but must not take its edits. A moved file does take them.
  if (journal && journal.projectPath !== path && (await fileStore.exists(journal.projectPath))) {
    return undefined;
  }
  const entries = journal ? listEntriesSince(journal, saved.revisionId) : [];
  if (hasEdits(entries)) {
    const document = entries
      .flatMap(entry => ('changes' in entry ? entry.changes : []))
      .reduce(applyRecordChange, saved.model.getDocument());
    const model = await jobRunner.run(loadStoredDocument(document, RECORD_DEFINITIONS));
    const outcome = journal?.isDamaged ? 'partlyRestored' : 'restored';
    return { ...saved, model, recovery: { outcome, journalPath, entries } };
  }
  // The journal of another revision can belong to a file on a disconnected drive.
  if (journal && journal.projectPath !== path) {
    return undefined;
  }
  await Promise.allSettled([fileStore.deleteFile(journalPath)]);
  if (journal?.isDamaged) {
    return { ...saved, recovery: { outcome: 'unreadable' } };
  }
  const isOutdated = journal && entries.length === 0 && hasEdits(journal.entries);
  return isOutdated ? { ...saved, recovery: { outcome: 'fileChanged' } } : undefined;
}
