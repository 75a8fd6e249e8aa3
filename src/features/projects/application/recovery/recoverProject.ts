import { loadProjectFile, loadStoredDocument, parseJournal } from '#features/model/domain';
import type { JournalEntry, LoadedProject } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import { RuleError } from '#shared/domain/errors';
import { RECORD_DEFINITIONS } from '../../domain';
import { createProjectCopy } from '../projectFiles';
import type { ProjectTaskContext } from '../ProjectServices';
import { applyJournalEntries, mergeJournalEntries } from './applyJournalEntries';
import { hasEdits, listEntriesSince, listJournalPaths } from './journalFiles';

/** What became of the edits that an earlier session did not save. */
export interface Recovery {
  readonly outcome: 'restored' | 'partlyRestored' | 'savedAsCopy' | 'fileChanged' | 'unreadable';
  /** The name of the new project of `savedAsCopy`. */
  readonly copyName?: string;
  /** These describe the journal that was replayed, which must stay until its edits are saved. */
  readonly journalPath?: FilePath;
  readonly entries?: readonly JournalEntry[];
}

interface SavedProject extends LoadedProject {
  readonly path: FilePath;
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
  saved: SavedProject,
  context: ProjectTaskContext,
): Promise<RecoveredProject | undefined> {
  const { fileStore, jobRunner } = context;
  const journal = await jobRunner.run(parseJournal(await fileStore.read(journalPath)));
  const hasOtherPath = journal !== undefined && journal.projectPath !== saved.path;
  // A copy of the file has the same ids, but must not take its edits. A moved file does take them.
  if (hasOtherPath && (await fileStore.exists(journal.projectPath))) {
    return undefined;
  }
  const entries = journal ? listEntriesSince(journal, saved.revisionId) : [];
  if (hasEdits(entries)) {
    const document = applyJournalEntries(saved.model.getDocument(), entries);
    const model = await jobRunner.run(loadStoredDocument(document, RECORD_DEFINITIONS));
    const outcome = journal?.isDamaged ? 'partlyRestored' : 'restored';
    return { ...saved, model, recovery: { outcome, journalPath, entries } };
  }
  // The journal of another revision can belong to a file on a disconnected drive.
  if (hasOtherPath) {
    return undefined;
  }
  let recovery: Recovery | undefined;
  if (journal && entries.length === 0 && hasEdits(journal.entries)) {
    recovery = await saveEditsAsCopy(journal.entries, saved, context);
  } else if (journal?.isDamaged) {
    recovery = { outcome: 'unreadable' };
  }
  await Promise.allSettled([fileStore.deleteFile(journalPath)]);
  return recovery && { ...saved, recovery };
}

/** Keeps both versions of a file that was changed elsewhere since `entries` were recorded. */
async function saveEditsAsCopy(
  entries: readonly JournalEntry[],
  { model, path }: SavedProject,
  context: ProjectTaskContext,
): Promise<Recovery> {
  const { jobRunner, translate } = context;
  const document = await jobRunner.run(mergeJournalEntries(model.getDocument(), entries));
  try {
    await jobRunner.run(loadStoredDocument(document, RECORD_DEFINITIONS));
  } catch (error) {
    // A journal of format version 1 lacks the records that its edits refer to.
    if (error instanceof RuleError) {
      return { outcome: 'fileChanged' };
    }
    throw error;
  }
  const copyName = translate('files:recovery.copyName', { name: model.getProject().name });
  await createProjectCopy(document, { name: copyName, originalPath: path }, context);
  return { outcome: 'savedAsCopy', copyName };
}
