import type { CommandRunner } from '#features/editor';
import { setParameter } from '#features/editor/application';
import type { ProjectSession } from '#features/projects/application';
import type { WorkspaceRequest } from '#features/tools/application';
import type { Translate } from '#shared/domain/display-list';
import { showToast } from '#shared/ui';
import { editSectionBox, getActiveViewId, openView } from '../application';
import { showUnderlay } from './showUnderlay';
import type { Workspace } from './WorkspaceContext';

interface RequestContext extends Workspace {
  readonly session: ProjectSession;
  readonly runCommand: CommandRunner['runCommand'];
  readonly translate: Translate;
}

export function handleWorkspaceRequest(request: WorkspaceRequest, context: RequestContext): void {
  const { editor, store } = context;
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
    case 'showUnderlay':
      showUnderlay(context, request.underlayId);
      break;
    case 'editSectionBox':
      editSectionBox(store, editor);
      break;
    case 'showSun':
      store.setState({ viewPanel: layoutMode === 'scene' ? 'sceneSun' : 'drawingSun' });
      break;
    case 'setViewStyle':
      context.runCommand(setParameter([getActiveViewId(store.getState())], 'style', request.style));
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
    case 'reportSketchKept':
      showToast(context.translate('tools:sketchKept'));
      break;
    case 'reportCeilingPlaced':
      showToast(context.translate('tools:ceilingPlaced'));
      break;
    case 'save':
      void context.session.save();
      break;
    case 'confirmDelete':
    case 'confirmExistingEdit':
    case 'copyToLevels':
    case 'enterText':
      store.setState({ dialog: request });
      break;
    case 'showShortcuts':
      store.setState({ dialog: { type: 'shortcuts' } });
      break;
    case 'showViewSettings':
      store.setState({ dialog: { type: 'viewSettings' } });
      break;
  }
}
