import type { FilePath } from '#shared/application/ports';
import { isNamedAfterProject, type RecentProject } from '../domain';
import {
  createProjectCopy,
  createProjectFile,
  replaceProjectFile,
  updateProjectRecord,
  validateStoredRevision,
} from './projectFiles';
import type { ProjectServices, ProjectTaskContext } from './ProjectServices';
import { recoverProject } from './recovery/recoverProject';

/** A file that was picked alone keeps its name: access to it does not include its directory. */
export async function renameProject(
  project: RecentProject,
  name: string,
  context: ProjectTaskContext,
): Promise<void> {
  const { fileStore, recentProjects } = context;
  const { model, revisionId, recovery } = await recoverProject(project.path, context);
  const original = { file: { path: project.path, name: project.fileName }, revisionId };
  const document = updateProjectRecord(model.getDocument(), { name });
  const directory = await findAccessibleDirectory(project, context);
  if (directory === undefined || isNamedAfterProject(project.fileName, name)) {
    await replaceProjectFile(document, original, context);
  } else {
    // The original is deleted last, so a failure at any step leaves at least one complete file.
    const { file } = await createProjectFile(document, directory, context);
    await validateStoredRevision(original, context);
    await fileStore.deleteFile(project.path);
    await recentProjects.removeEntry(project.path);
    await recentProjects.updateEntry(file.path, { thumbnailPath: project.thumbnailPath });
  }
  if (recovery?.journalPath) {
    await fileStore.deleteFile(recovery.journalPath);
  }
}

async function findAccessibleDirectory(
  project: RecentProject,
  { fileStore }: ProjectServices,
): Promise<FilePath | undefined> {
  const directory = project.directory ?? fileStore.documentsDirectory;
  const files = await fileStore.list(directory);
  return files.some(({ path }) => path === project.path) ? directory : undefined;
}

export async function duplicateProject(
  { path }: RecentProject,
  name: string,
  context: ProjectTaskContext,
): Promise<void> {
  const { model } = await recoverProject(path, context);
  await createProjectCopy(model.getDocument(), { name, originalPath: path }, context);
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
