import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '#shared/services';
import { hasOpenOverlay } from '#shared/ui';
import { useWorkspace } from './WorkspaceContext';

/** Sends keys to the tools, unless another screen, a dialog or a menu covers the workspace. */
export function useKeyboardShortcuts(): void {
  const { hardwareInput } = useServices();
  const { tools } = useWorkspace();
  const isFocused = useIsFocused();

  useEffect(
    () =>
      hardwareInput.subscribeToKeys(input => {
        if (isFocused && !hasOpenOverlay()) {
          tools.handleKey(input);
        }
      }),
    [hardwareInput, tools, isFocused],
  );
}
