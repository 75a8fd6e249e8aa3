import { parseProjectFile, type ProjectRevision } from '#features/model/domain';
import type { RecentProject } from '../domain';
import { createProjectFile, replaceProjectFile, updateProjectRecord } from './projectFiles';
import type { ProjectServices, ProjectTaskContext } from './ProjectServices';

/** The file keeps its name: access to a picked file does not include the right to rename it. */
export async function renameProject(
  project: RecentProject,
  name: string,
  context: ProjectTaskContext,
): Promise<void> {
  const { document, revisionId } = await readRevision(project, context);
  const file = { path: project.path, name: project.fileName };
  await replaceProjectFile(updateProjectRecord(document, { name }), { file, revisionId }, context);
}

/** Writes the copy beside the original, or else to the documents directory. */
export async function duplicateProject(
  project: RecentProject,
  name: string,
  context: ProjectTaskContext,
): Promise<void> {
  const { document } = await readRevision(project, context);
  await createProjectFile(
    updateProjectRecord(document, {
      id: context.createProjectId(),
      name,
      createdAt: context.getCurrentTime(),
    }),
    project.directory ?? context.fileStore.documentsDirectory,
    context,
  );
}

/** Leaves the project's file untouched. */
export async function removeRecentProject(
  { path }: RecentProject,
  { fileStore, recentProjects }: ProjectServices,
): Promise<void> {
  const thumbnailPath = (await recentProjects.find(path))?.thumbnailPath;
  await recentProjects.remove(path);
  if (thumbnailPath) {
    await fileStore.remove(thumbnailPath);
  }
}

async function readRevision(
  { path }: RecentProject,
  { fileStore, jobRunner }: ProjectTaskContext,
): Promise<ProjectRevision> {
  return jobRunner.run(parseProjectFile(await fileStore.read(path)));
}
