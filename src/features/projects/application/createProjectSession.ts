import { createStore } from 'zustand/vanilla';
import { createEditor } from '#features/editor/application';
import type { Model, RecordChange } from '#features/model/domain';
import { createTaskQueue } from '#shared/application/jobs';
import type { FilePath } from '#shared/application/ports';
import { JobRunner } from './JobRunner';
import { createProjectFile, replaceProjectFile, type FileRevision } from './projectFiles';
import type { ProjectServices } from './ProjectServices';
import type { ProjectSession, SaveState } from './ProjectSession';
import { JournaledRecords } from './recovery/JournaledRecords';
import { JournalWriter } from './recovery/JournalWriter';
import type { Recovery } from './recovery/recoverProject';

/** `model` must hold the content of `initialRevision`, with the edits of `recovery`. */
export function createProjectSession(
  model: Model,
  initialRevision: FileRevision,
  services: ProjectServices,
  recovery?: Recovery,
): ProjectSession {
  const editor = createEditor(model, services.createId, { shouldSliceLargeEdits: true });
  const store = createStore<SaveState>(() => ({
    status: recovery?.entries ? 'unsaved' : 'saved',
    savedAt: initialRevision.modifiedAt,
    error: undefined,
  }));
  const journal = new JournalWriter(
    services,
    model.getProject().id,
    {
      projectPath: initialRevision.file.path,
      entries: recovery?.entries ?? [{ revisionId: initialRevision.revisionId }],
    },
    recovery?.journalPath,
  );
  const enqueue = createTaskQueue();
  const pendingRunners = new Set<JobRunner>();
  let revision = initialRevision;
  let journaledRecords = new JournaledRecords(model);
  let isDiscarded = false;

  model.subscribe(({ recordChanges }) => {
    if (store.getState().status === 'saved') {
      store.setState({ status: 'unsaved' });
    }
    if (!isDiscarded) {
      void recordEdit(journaledRecords.addReferencedRecords(recordChanges));
    }
  });

  /** An edit that the journal cannot store is saved at once, which also reports a full disk. */
  async function recordEdit(changes: readonly RecordChange[]): Promise<void> {
    if (!(await journal.addEntry({ changes })) && store.getState().status !== 'failed') {
      await enqueueSave();
    }
  }

  function hasEditsToSave(): boolean {
    return !isDiscarded && store.getState().status !== 'saved';
  }

  async function writeDocument(jobRunner: JobRunner, directory?: FilePath): Promise<boolean> {
    if (directory === undefined && !hasEditsToSave()) {
      return true;
    }
    const document = model.getDocument();
    const context = { ...services, jobRunner };
    const revisionId = services.createId();
    store.setState({ status: 'saving' });
    journaledRecords = new JournaledRecords(model);
    // The marker comes first, so the journal fits whichever revision a crash leaves in the file.
    await journal.addEntry({ revisionId });
    try {
      revision = await (directory === undefined
        ? replaceProjectFile(document, revision, context, revisionId)
        : createProjectFile(document, directory, context, revisionId));
    } catch (error) {
      store.setState({ status: 'failed', error });
      return false;
    }
    await journal.removeSavedEntries(revisionId, revision.file.path);
    const status = model.getDocument() === document ? 'saved' : 'unsaved';
    store.setState({ status, savedAt: revision.modifiedAt, error: undefined });
    return true;
  }

  function enqueueSave(directory?: FilePath): Promise<boolean> {
    const jobRunner = new JobRunner();
    pendingRunners.add(jobRunner);
    return enqueue(() => writeDocument(jobRunner, directory)).finally(() =>
      pendingRunners.delete(jobRunner),
    );
  }

  return {
    editor,
    store,
    recoveryOutcome: recovery?.outcome,
    recoveredCopyName: recovery?.copyName,
    get file() {
      return revision.file;
    },
    save: () => enqueueSave(),
    saveToDirectory: enqueueSave,
    saveImmediately: () => {
      const result = enqueueSave();
      pendingRunners.forEach(jobRunner => jobRunner.disableSlicing());
      return result;
    },
    close: async () => {
      let isSuccess = true;
      while (isSuccess && hasEditsToSave()) {
        isSuccess = await enqueueSave();
      }
      return isSuccess;
    },
    discard: () => {
      isDiscarded = true;
      void journal.removeAllEntries();
    },
  };
}
