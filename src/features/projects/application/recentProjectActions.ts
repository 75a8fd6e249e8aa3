import type { RecentProject } from '../domain';
import { createProjectFile, replaceProjectFile, updateProjectRecord } from './projectFiles';
import type { ProjectServices, ProjectTaskContext } from './ProjectServices';
import { recoverProject } from './recovery/recoverProject';

/** The file keeps its name: access to a picked file does not include the right to rename it. */
export async function renameProject(
  project: RecentProject,
  name: string,
  context: ProjectTaskContext,
): Promise<void> {
  const { model, revisionId, recovery } = await recoverProject(project.path, context);
  const file = { path: project.path, name: project.fileName };
  const document = updateProjectRecord(model.getDocument(), { name });
  await replaceProjectFile(document, { file, revisionId }, context);
  if (recovery?.journalPath) {
    await context.fileStore.deleteFile(recovery.journalPath);
  }
}

/** Writes the copy beside the original, or else to the documents directory. */
export async function duplicateProject(
  project: RecentProject,
  name: string,
  context: ProjectTaskContext,
): Promise<void> {
  const { model } = await recoverProject(project.path, context);
  await createProjectFile(
    updateProjectRecord(model.getDocument(), {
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
  const thumbnailPath = (await recentProjects.findEntry(path))?.thumbnailPath;
  await recentProjects.removeEntry(path);
  if (thumbnailPath) {
    await fileStore.deleteFile(thumbnailPath);
  }
}
