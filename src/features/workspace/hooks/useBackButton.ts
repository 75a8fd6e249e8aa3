import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '#shared/services';
import { useWorkspace, type Workspace } from './WorkspaceContext';

/** Returns false if nothing is open but the project itself. */
function closeTopmostLayer({ tools, store }: Workspace): boolean {
  const { isBrowserOpen, pageId } = store.getState();
  const { toolId, entry, hasUnfinishedSketch } = tools.store.getState();
  if (isBrowserOpen) {
    store.setState({ isBrowserOpen: false });
  } else if (pageId !== undefined) {
    store.setState({ pageId: undefined });
  } else if (!entry && toolId !== 'select' && hasUnfinishedSketch) {
    // A change of tool keeps the sketch, which `cancelInput` would discard.
    tools.activateTool('select');
  } else if (entry || toolId !== 'select') {
    tools.cancelInput();
  } else {
    return false;
  }
  return true;
}

/** Android's back gesture starts at the edge of the canvas, so it closes the project last. */
export function useBackButton(): void {
  const { hardwareInput } = useServices();
  const workspace = useWorkspace();
  useFocusEffect(
    useCallback(
      () => hardwareInput.subscribeToBackButton(() => closeTopmostLayer(workspace)),
      [hardwareInput, workspace],
    ),
  );
}
