import { useStore } from 'zustand';
import { useServices } from '#shared/services';
import { useErrorToast, useErrorTranslator } from '#shared/ui';
import { useProjectSession } from './ProjectsContext';

interface SaveRecovery {
  readonly errorMessage: string | undefined;
  readonly isSaving: boolean;
  retrySave(): Promise<void>;
  saveToPickedDirectory(): Promise<void>;
  discardEdits(): void;
}

/** The choices after a failed save. `onResolved` is called once nothing is left to save. */
export function useSaveRecovery(onResolved: () => void): SaveRecovery {
  const session = useProjectSession();
  const { documentPicker } = useServices();
  const { status, error } = useStore(session.store);
  const getErrorMessage = useErrorTranslator();
  const showError = useErrorToast();

  return {
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    isSaving: status === 'saving',
    retrySave: async () => {
      if (await session.save()) {
        onResolved();
      }
    },
    saveToPickedDirectory: async () => {
      const directory = await documentPicker.pickDirectory().catch(showError);
      if (directory && (await session.saveToDirectory(directory.path))) {
        onResolved();
      }
    },
    discardEdits: () => {
      session.discard();
      onResolved();
    },
  };
}
