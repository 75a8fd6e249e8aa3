import { setParameter } from '#features/editor/application';
import type { ProjectSession } from '#features/projects/application';
import type { WorkspaceRequest } from '#features/tools/application';
import { editSectionBox, getActiveViewId, openView } from '../application';
import type { Workspace } from './WorkspaceContext';

interface RequestContext extends Workspace {
  readonly session: ProjectSession;
  readonly isCompactLayout: boolean;
}

export function handleWorkspaceRequest(request: WorkspaceRequest, context: RequestContext): void {
  const { editor, tools, store } = context;
  const { drawingViewId, sceneViewId, layoutMode } = store.getState();
  switch (request.type) {
    case 'openView':
      openView(store, editor.model, request.viewId);
      break;
    case 'openThreeDView':
      openView(store, editor.model, sceneViewId ?? drawingViewId);
      break;
    case 'showCamera':
      store.setState({ sceneViewId: request.viewId, isInsetVisible: true });
      break;
    case 'editSectionBox':
      editSectionBox(store, editor);
      break;
    case 'showSun':
      store.setState({ viewPanel: layoutMode === 'scene' ? 'sceneSun' : 'drawingSun' });
      break;
    case 'setViewStyle':
      editor.runTransaction(
        setParameter([getActiveViewId(store.getState())], 'style', request.style),
      );
      break;
    case 'zoomToFit':
      context.canvasRef.current?.zoomToFit();
      // Fitting the drawing must not move a saved camera that is shown beside it.
      if (
        layoutMode === 'scene' ||
        (sceneViewId && editor.model.getRecord('views', sceneViewId).kind === 'threeD')
      ) {
        context.sceneRef.current?.zoomToFit();
      }
      break;
    case 'save':
      void context.session.save();
      break;
    case 'confirmDelete':
    case 'copyToLevels':
    case 'enterText':
      store.setState({ dialog: request });
      break;
    case 'showShortcuts':
      store.setState({ dialog: { type: 'shortcuts' } });
      break;
    case 'showViewSettings':
      tools.activateTool('select');
      editor.setSelection([]);
      store.setState(
        context.isCompactLayout
          ? { dialog: { type: 'properties' } }
          : { isPropertiesPanelOpen: true },
      );
      break;
  }
}
