import type { Id } from '#features/model/domain';
import type { Point2 } from '#shared/domain/geometry';
import { toggleIds } from '../../domain';
import { applyTypedValue } from '../machines/applyTypedValue';
import type { LastEdit } from '../machines/stage/LastEdit';
import type { Stage, Transition } from '../machines/stage/Stage';
import { startStageTool } from '../machines/stage/startStageTool';
import type { RunningTool, ToolBehaviour, ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { createDragTransition, findDrag } from './dragTransition';
import { handleSelectionTap } from './handleSelectionTap';
import { createBoxTransition } from './picking';
import { presentSelection } from './presentSelection';
import { getSelectedIds } from './selectionQueries';

export const SELECT_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  modes: [{ id: 'replaceSelection' }, { id: 'toggleSelection' }],
  start: startSelectTool,
};

function startSelectTool(host: ToolHost): RunningTool {
  const tool = startStageTool(createSelectStage(host));
  return {
    ...tool,
    sendEvent: event => {
      tool.sendEvent(event);
      // The mode's button is in the selection's bar, so the mode must not outlast the selection.
      const isEmptied = event.type === 'selectionChanged' && getSelectedIds(host).length === 0;
      if (isEmptied && host.getModeId() === 'toggleSelection') {
        host.activateTool('select');
      }
    },
  };
}

/** `focusPoint` is where the last contact was, and `lastDrag` is its edit if it made one. */
function createSelectStage(
  host: ToolHost,
  focusPoint?: Point2,
  lastDrag?: LastEdit<Point2>,
): Stage {
  const initialIds = getSelectedIds(host);
  return {
    getPresentation: () => {
      const { overlay, dimensions } = presentSelection(host, focusPoint);
      const selectedIds = getSelectedIds(host);
      const dragValues = lastDrag && selectedIds === initialIds ? lastDrag.listValues() : [];
      return {
        promptKey: 'tools:prompts.select',
        overlay,
        values: [...dragValues, ...dimensions],
        canCancel: selectedIds.length > 0,
      };
    },
    findTransition: pointer =>
      pointer.isDrag
        ? startDrag(host, pointer)
        : {
            commit: () => {
              handleSelectionTap(host, pointer, focusPoint);
              return createSelectStage(host, pointer.downPoint);
            },
          },
    applyValue: event => {
      lastDrag?.applyValue(event);
      const command = applyTypedValue(host, presentSelection(host, focusPoint).dimensions, event);
      return command && host.commitCommand(command) && createSelectStage(host, focusPoint);
    },
    cancel: () => {
      host.editor.setSelection([]);
      return createSelectStage(host);
    },
  };
}

function startDrag(host: ToolHost, pointer: ToolPointer): Transition {
  function selectIds(ids: readonly Id[]): Stage {
    const isToggling = host.getModeId() === 'toggleSelection';
    host.editor.setSelection(isToggling ? toggleIds(getSelectedIds(host), ids) : ids);
    return createSelectStage(host, pointer.downPoint);
  }

  const drag = findDrag(host, pointer);
  return drag
    ? createDragTransition(host, drag, pointer, (target, lastDrag) =>
        createSelectStage(host, target, lastDrag),
      )
    : createBoxTransition(host, pointer, selectIds);
}
