import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import { roundProgress } from '#shared/domain/job';
import { useErrorToast, type BlockingTask } from '#shared/ui';

/** Returns the running large edit, and shows the error that ends one. Unmounting cancels it. */
export function useLargeEditTask({ largeEdits }: Editor): BlockingTask | undefined {
  const { t } = useTranslation('modify');
  const showError = useEffectEvent(useErrorToast());
  const progress = useStore(largeEdits.store, state =>
    state.progress === undefined ? undefined : roundProgress(state.progress),
  );

  useEffect(() => {
    const unsubscribe = largeEdits.store.subscribe(({ error }) => error && showError(error));
    return () => {
      unsubscribe();
      largeEdits.cancelEdits();
    };
  }, [largeEdits]);

  return progress === undefined
    ? undefined
    : { title: t('applying'), progress, cancel: () => largeEdits.cancelEdits() };
}
