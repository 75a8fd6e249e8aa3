import { loadProjectFile } from '#features/model/domain';
import type { FileEntry } from '#shared/application/ports';
import { RECORD_DEFINITIONS } from '../domain';
import { createProjectSession } from './createProjectSession';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

/** Only a session writes to `file`, and there is none until the load has succeeded. */
export async function openProject(
  file: FileEntry,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { jobRunner, ...services } = context;
  const text = await services.fileStore.read(file.path);
  const { model, revisionId } = await jobRunner.run(loadProjectFile(text, RECORD_DEFINITIONS));
  const project = model.getProject();
  await services.recentProjects.recordUse(file, project);
  return createProjectSession(
    model,
    { file, revisionId, modifiedAt: project.modifiedAt },
    services,
  );
}
