import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { readThumbnail } from '../application';
import type { RecentProject } from '../domain';
import { useProjectsContext } from './ProjectsContext';

/** Returns the SVG, an empty string if there is none, and undefined while it is being read. */
export function useThumbnail(project: RecentProject): string | undefined {
  const { services } = useProjectsContext();
  const { data, isError } = useQuery({
    queryKey: ['thumbnail', project.thumbnailPath],
    queryFn: () => readThumbnail(project, services),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isError ? '' : data;
}
