import type { ToolSession } from '#features/tools/application';
import type { WorkspaceStore } from './workspaceStore';

/**
 * Tools work in the drawing, so covering it ends the tool, and starting a tool uncovers it.
 * Returns the function that ends both subscriptions.
 */
export function keepToolVisible(store: WorkspaceStore, tools: ToolSession): () => void {
  const isToolCovered = (): boolean =>
    store.getState().layoutMode === 'scene' && tools.store.getState().toolId !== 'select';
  const unsubscribeFromLayout = store.subscribe(() => {
    if (isToolCovered()) {
      tools.activateTool('select');
    }
  });
  const unsubscribeFromTool = tools.store.subscribe((state, previous) => {
    if (state.toolId !== previous.toolId && isToolCovered()) {
      store.setState({ layoutMode: 'split' });
    }
  });
  return () => {
    unsubscribeFromLayout();
    unsubscribeFromTool();
  };
}
