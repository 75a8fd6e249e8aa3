import type { FileEntry } from '#shared/application/ports';
import { createProjectSession } from './createProjectSession';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';
import { recoverProject } from './recovery/recoverProject';

/** Only a session writes to `file`, and there is none until the load has succeeded. */
export async function openProject(
  file: FileEntry,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { model, revisionId, recovery } = await recoverProject(file.path, context);
  const project = model.getProject();
  await context.recentProjects.recordUse(file, project);
  const revision = { file, revisionId, modifiedAt: project.modifiedAt };
  return createProjectSession(model, revision, context, recovery);
}
