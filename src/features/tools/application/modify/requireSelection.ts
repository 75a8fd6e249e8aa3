import type { Id } from '#features/model/domain';
import { toggleIds } from '../../domain';
import type { Stage } from '../machines/stage/Stage';
import { startStageTool } from '../machines/stage/startStageTool';
import { createBoxTransition, pickAtContact } from '../select/picking';
import { listEditableIds, listMovableIds } from '../select/selectionQueries';
import type { RunningTool, ToolStarter } from '../Tool';
import type { ToolHost } from '../ToolHost';

/** Starts a tool on the selection. Without one, the user first picks records and taps Done. */
export function requireSelection(
  startTool: (host: ToolHost, ids: readonly Id[]) => RunningTool,
): ToolStarter {
  return host => {
    function startOnSelection(): RunningTool | undefined {
      const ids = listMovableIds(host);
      return ids.length > 0 ? startTool(host, ids) : undefined;
    }

    const picker = startStageTool(createPickingStage(host));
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

function createPickingStage(host: ToolHost): Stage {
  function toggleSelection(ids: readonly Id[]): undefined {
    host.editor.setSelection(toggleIds(listEditableIds(host), ids));
  }

  return {
    getPresentation: () => ({
      promptKey: 'tools:prompts.pickElements',
      canFinish: listEditableIds(host).length > 0,
    }),
    findTransition: pointer =>
      pointer.isDrag
        ? createBoxTransition(host, pointer, toggleSelection)
        : { commit: () => toggleSelection(pickAtContact(host, pointer).slice(0, 1)) },
  };
}
