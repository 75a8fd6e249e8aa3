import { loadProjectFile, loadStoredDocument } from '#features/model/domain';
import type { FileEntry } from '#shared/application/ports';
import { RECORD_DEFINITIONS } from '../domain';
import { createProjectSession } from './createProjectSession';
import { createProjectFile, updateProjectRecord } from './projectFiles';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

/** For a `file` that cannot be saved to: opens a copy of it in the documents directory. */
export async function openProjectCopy(
  file: FileEntry,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { fileStore, jobRunner, createProjectId } = context;
  const text = await fileStore.read(file.path);
  const original = await jobRunner.run(loadProjectFile(text, RECORD_DEFINITIONS));
  const document = updateProjectRecord(original.model.getDocument(), { id: createProjectId() });
  const model = await jobRunner.run(loadStoredDocument(document, RECORD_DEFINITIONS));
  const revision = await createProjectFile(document, fileStore.documentsDirectory, context);
  return createProjectSession(model, revision, context);
}
