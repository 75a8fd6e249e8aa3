import { loadProjectFile } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import type { TextContext } from '#shared/domain/display-list';
import { RECORD_DEFINITIONS, type RecentProject } from '../../domain';
import type { ProjectServices, ProjectTaskContext } from '../ProjectServices';
import { drawThumbnail } from './drawThumbnail';

/** Returns the stored SVG, which can show an older revision, or an empty string for none. */
export async function readThumbnail(
  { thumbnailPath }: RecentProject,
  { fileStore }: ProjectServices,
): Promise<string> {
  return thumbnailPath === null ? '' : fileStore.read(thumbnailPath);
}

export function isThumbnailStale(project: RecentProject): boolean {
  return project.thumbnailModifiedAt !== project.modifiedAt;
}

/**
 * Draws the thumbnail from the project's file instead of its session, so that it never delays a
 * save, and also follows a save after which the system ended the app.
 */
export async function updateThumbnail(
  path: FilePath,
  text: TextContext,
  context: ProjectTaskContext,
): Promise<void> {
  const { fileStore, jobRunner, recentProjects } = context;
  const project = await recentProjects.findEntry(path);
  if (!project || !isThumbnailStale(project)) {
    return;
  }
  const { model } = await jobRunner.run(
    loadProjectFile(await fileStore.read(path), RECORD_DEFINITIONS),
  );
  const svg = await jobRunner.run(drawThumbnail(model, text));
  const thumbnail = await fileStore.createFile(
    fileStore.privateDirectory,
    `thumbnail-${context.createId()}.svg`,
    svg,
  );
  await recentProjects.updateEntry(path, {
    thumbnailPath: thumbnail.path,
    thumbnailModifiedAt: project.modifiedAt,
  });
  if (project.thumbnailPath !== null) {
    await fileStore.deleteFile(project.thumbnailPath);
  }
}
