import { useWorkspace } from './WorkspaceContext';

/** Returns the function that opens the export dialog, which draws from the active view's record. */
export function useExportRequest(): () => void {
  const { store, sceneRef } = useWorkspace();
  return () => {
    if (store.getState().layoutMode === 'scene') {
      sceneRef.current?.storeCamera();
    }
    store.setState({ dialog: { type: 'export' } });
  };
}
