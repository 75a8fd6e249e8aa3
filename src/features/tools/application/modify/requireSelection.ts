import type { Id } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { toggleIds } from '../../domain';
import type { Stage } from '../machines/stage/Stage';
import { startStageTool } from '../machines/stage/startStageTool';
import { createBoxTransition, pickSelectableAtContact } from '../select/picking';
import { listEditableIds, listMovableIds, listPlanarIds } from '../select/selectionQueries';
import type { RunningTool, ToolStarter } from '../Tool';
import type { ToolHost } from '../ToolHost';

type SelectionToolStarter = (host: ToolHost, ids: readonly Id[]) => RunningTool;

/** For a tool that transforms within the plane of the view. See `isInViewPlane`. */
export function requirePlanarSelection(startTool: SelectionToolStarter): ToolStarter {
  return host => requireSelection(startTool, !isPlanView(host.view.getView()))(host);
}

/** Starts a tool on the selection. Without one, the user first picks records and taps Done. */
export function requireSelection(
  startTool: SelectionToolStarter,
  isForAnnotationsOnly = false,
): ToolStarter {
  const listIds = isForAnnotationsOnly ? listPlanarIds : listMovableIds;
  const promptKey = isForAnnotationsOnly
    ? 'annotations:prompts.pickAnnotations'
    : 'tools:prompts.pickElements';
  return host => {
    function startOnSelection(): RunningTool | undefined {
      const ids = listIds(host);
      return ids.length > 0 ? startTool(host, ids) : undefined;
    }

    const picker = startStageTool(
      createPickingStage(host, () => ({ promptKey, canFinish: listIds(host).length > 0 })),
    );
    let tool = startOnSelection();
    return {
      getPresentation: () => (tool ?? picker).getPresentation(),
      sendEvent: event => {
        if (event.type === (tool ? 'selectionChanged' : 'complete')) {
          tool = startOnSelection();
        } else {
          (tool ?? picker).sendEvent(event);
        }
      },
    };
  };
}

function createPickingStage(host: ToolHost, getPresentation: Stage['getPresentation']): Stage {
  function toggleSelection(ids: readonly Id[]): undefined {
    host.editor.setSelection(toggleIds(listEditableIds(host), ids));
  }

  return {
    getPresentation,
    findTransition: pointer =>
      pointer.isDrag
        ? createBoxTransition(host, pointer, toggleSelection)
        : { commit: () => toggleSelection(pickSelectableAtContact(host, pointer).slice(0, 1)) },
  };
}
