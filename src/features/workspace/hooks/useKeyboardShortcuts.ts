import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '#shared/services';
import { hasOpenOverlay } from '#shared/ui';
import { useWorkspace } from './WorkspaceContext';

/** Undo, redo and save. Other shortcuts would edit the view that a page covers. */
const PAGE_COMMAND_KEYS = ['Z', 'S'];

/** Sends keys to the tools, unless another screen, a dialog or a menu covers the workspace. */
export function useKeyboardShortcuts(): void {
  const { hardwareInput } = useServices();
  const { editor, tools, store } = useWorkspace();
  const isFocused = useIsFocused();

  useEffect(
    () =>
      hardwareInput.subscribeToKeys(input => {
        if (editor.largeEdits.isRunning) {
          if (input.key === 'Escape') {
            editor.largeEdits.cancelEdits();
          }
          return;
        }
        const isAvailable =
          store.getState().pageId === undefined ||
          (input.hasCommandModifier && PAGE_COMMAND_KEYS.includes(input.key.toUpperCase()));
        if (isAvailable && isFocused && !hasOpenOverlay()) {
          tools.handleKey(input);
        }
      }),
    [hardwareInput, editor, tools, store, isFocused],
  );
}
