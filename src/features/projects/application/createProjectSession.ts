import { createStore } from 'zustand/vanilla';
import { createEditor } from '#features/editor/application';
import type { Model } from '#features/model/domain';
import { createTaskQueue } from '#shared/application/jobs';
import type { FilePath } from '#shared/application/ports';
import { JobRunner } from './JobRunner';
import { createProjectFile, replaceProjectFile, type FileRevision } from './projectFiles';
import type { ProjectServices } from './ProjectServices';
import type { ProjectSession, SaveState } from './ProjectSession';

/** `model` must hold the content of `initialRevision`. */
export function createProjectSession(
  model: Model,
  initialRevision: FileRevision,
  services: ProjectServices,
): ProjectSession {
  const editor = createEditor(model, services.createId);
  const store = createStore<SaveState>(() => ({
    status: 'saved',
    savedAt: initialRevision.modifiedAt,
    error: undefined,
  }));
  const enqueue = createTaskQueue();
  const pendingRunners = new Set<JobRunner>();
  let revision = initialRevision;
  let isDiscarded = false;

  model.subscribe(() => {
    if (store.getState().status === 'saved') {
      store.setState({ status: 'unsaved' });
    }
  });

  function hasEditsToSave(): boolean {
    return !isDiscarded && store.getState().status !== 'saved';
  }

  async function writeDocument(jobRunner: JobRunner, directory?: FilePath): Promise<boolean> {
    if (directory === undefined && !hasEditsToSave()) {
      return true;
    }
    const document = model.getDocument();
    const context = { ...services, jobRunner };
    store.setState({ status: 'saving' });
    try {
      revision = await (directory === undefined
        ? replaceProjectFile(document, revision, context)
        : createProjectFile(document, directory, context));
    } catch (error) {
      store.setState({ status: 'failed', error });
      return false;
    }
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
    },
  };
}
