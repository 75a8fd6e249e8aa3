import { serializeJournal, serializeJournalEntries } from '#features/model/domain';
import type { Journal, JournalEntry } from '#features/model/domain';
import { createTaskQueue } from '#shared/application/jobs';
import type { FilePath } from '#shared/application/ports';
import type { ProjectServices } from '../ProjectServices';
import { createJournalFile, hasEdits, listEntriesSince } from './journalFiles';

/**
 * Mirrors the unsaved edits of one session in a private file, which exists only while there are any.
 * No method rejects: the entries stay in memory, and the next call writes them again.
 */
export class JournalWriter {
  private readonly enqueue = createTaskQueue();
  /** What the file holds. Undefined while that is unknown, as after an interrupted append. */
  private storedJournal?: Journal;

  /** The first entry of `journal` must be a revision marker. `path` is that of a recovered journal. */
  constructor(
    private readonly services: ProjectServices,
    private readonly projectId: string,
    private journal: Journal,
    private path?: FilePath,
  ) {}

  /** Resolves to false if `entry` could not be stored. */
  addEntry(entry: JournalEntry): Promise<boolean> {
    return this.setJournal({ ...this.journal, entries: [...this.journal.entries, entry] });
  }

  /** Keeps the edits that were made after the snapshot of `revisionId` was taken. */
  removeSavedEntries(revisionId: string, projectPath: FilePath): Promise<boolean> {
    return this.setJournal({ projectPath, entries: listEntriesSince(this.journal, revisionId) });
  }

  removeAllEntries(): Promise<boolean> {
    return this.setJournal({ ...this.journal, entries: [] });
  }

  private setJournal(journal: Journal): Promise<boolean> {
    this.journal = journal;
    return this.enqueue(() => this.updateFile()).then(
      () => true,
      () => false,
    );
  }

  private async updateFile(): Promise<void> {
    const { journal, storedJournal, path } = this;
    const { fileStore } = this.services;
    if (journal === storedJournal) {
      return;
    }
    this.storedJournal = undefined;
    if (path === undefined) {
      this.path = hasEdits(journal.entries)
        ? await createJournalFile(this.projectId, serializeJournal(journal), this.services)
        : undefined;
    } else if (!hasEdits(journal.entries)) {
      await fileStore.deleteFile(path);
      this.path = undefined;
    } else if (storedJournal && storedJournal.entries[0] === journal.entries[0]) {
      const newEntries = journal.entries.slice(storedJournal.entries.length);
      await fileStore.appendText(path, serializeJournalEntries(newEntries));
    } else {
      await fileStore.write(path, serializeJournal(journal));
    }
    this.storedJournal = journal;
  }
}
