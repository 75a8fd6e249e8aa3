import { useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { loadSettings, saveSettings } from '../application';
import type { AppSettings } from '../domain';

const QUERY_KEY = ['settings'];

/** Suspends until the settings are loaded. */
export function useSettings(): AppSettings {
  const { keyValueStore, deviceInfo } = useServices();
  return useSuspenseQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadSettings(keyValueStore, deviceInfo),
  }).data;
}

export function useUpdateSettings(): (changes: Partial<AppSettings>) => void {
  const { keyValueStore, deviceInfo } = useServices();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  return useCallback(
    changes => {
      const settings = queryClient.setQueryData<AppSettings>(
        QUERY_KEY,
        current => current && { ...current, ...changes },
      );
      if (settings) {
        saveSettings(keyValueStore, deviceInfo, settings).catch(showError);
      }
    },
    [keyValueStore, deviceInfo, queryClient, showError],
  );
}
