import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { RecentProject } from '../domain';
import { useProjectsContext } from './ProjectsContext';

const QUERY_KEY = 'recentProjects';

/** Reloads whenever its screen gains the focus. */
export function useRecentProjects(): UseQueryResult<RecentProject[]> {
  const { recentProjects } = useProjectsContext().services;
  return useQuery({
    queryKey: [QUERY_KEY, 'list'],
    queryFn: () => recentProjects.listEntries(),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

/** Each card asks for itself, so that a slow drive does not hold back the list. */
export function useIsFileMissing({ path }: RecentProject): boolean {
  const { fileStore } = useProjectsContext().services;
  const { data: hasFile } = useQuery({
    queryKey: [QUERY_KEY, 'exists', path],
    queryFn: () => fileStore.exists(path),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return hasFile === false;
}

export function useRefreshRecentProjects(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }), [queryClient]);
}
