import { useEffect, useState } from 'react';
import { useTextContext } from '#features/canvas';
import { RuleError } from '#shared/domain/errors';
import { isThumbnailStale, JobCancelledError, JobRunner, updateThumbnail } from '../application';
import type { RecentProject } from '../domain';
import { useProjectsContext } from './ProjectsContext';
import { useRefreshRecentProjects } from './useRecentProjects';

/** Redraws stale thumbnails one at a time, and stops at once when `isEnabled` becomes false. */
export function useThumbnailUpdates(projects: readonly RecentProject[], isEnabled: boolean): void {
  const { services } = useProjectsContext();
  const text = useTextContext();
  const refreshProjects = useRefreshRecentProjects();
  const [failedPaths, setFailedPaths] = useState<readonly string[]>([]);
  const staleProject = projects.find(
    project => isThumbnailStale(project) && !failedPaths.includes(project.path),
  );

  useEffect(() => {
    if (!isEnabled || !staleProject) {
      return undefined;
    }
    const { path } = staleProject;
    const jobRunner = new JobRunner();
    updateThumbnail(path, text, { ...services, jobRunner }).then(refreshProjects, error => {
      if (error instanceof JobCancelledError) {
        return;
      }
      // A file that cannot be loaded keeps its previous picture. Opening it shows the cause.
      setFailedPaths(paths => [...paths, path]);
      if (!(error instanceof RuleError)) {
        console.error(error);
      }
    });
    return () => jobRunner.cancel();
  }, [isEnabled, staleProject, refreshProjects, services, text]);
}
