import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useErrorToast } from '#shared/ui';
import type { ProjectSession } from '../application';

const AUTOSAVE_INTERVAL_MS = 2 * 60 * 1000;

/** Saves periodically, in the background and on unmount, and shows the error of any failed save. */
export function useAutosave(session: ProjectSession): void {
  const showError = useErrorToast();

  useEffect(() => {
    const timer = setInterval(() => session.save(), AUTOSAVE_INTERVAL_MS);
    // Every state counts: iOS can end an `inactive` app from the app switcher, and a save that
    // failed in the background is tried again, visibly, when the app becomes `active`.
    const subscription = AppState.addEventListener('change', () => session.saveImmediately());
    return () => {
      clearInterval(timer);
      subscription.remove();
      // A render error unmounts the workspace without a navigation event.
      void session.saveImmediately();
    };
  }, [session]);

  useEffect(
    () =>
      session.store.subscribe(({ status, error }) => {
        if (status === 'failed') {
          showError(error);
        }
      }),
    [session, showError],
  );
}
