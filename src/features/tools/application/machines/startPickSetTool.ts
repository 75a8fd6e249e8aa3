import { assign, setup } from 'xstate';
import type { Command, Id } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { calculateBounds2, expandBounds2, type Bounds2 } from '#shared/domain/geometry';
import { drawSelectionBox, getToleranceMm, toggleIds } from '../../domain';
import type { RunningTool, ToolEvent, ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { runMachine } from './runMachine';

/** The configuration of a tool that collects records in the selection and then runs one command. */
interface PickSetTool {
  readonly promptKey: string;
  isPickable(id: Id): boolean;
  drawPreview(ids: readonly Id[]): Primitive[];
  createCommand(ids: readonly Id[]): Command<unknown>;
}

interface PickSetContext {
  readonly host: ToolHost;
  readonly tool: PickSetTool;
  readonly box?: Bounds2;
}

function listPickedIds({ host, tool }: PickSetContext): Id[] {
  return host.editor.store.getState().selectedIds.filter(tool.isPickable);
}

/** The margin gives an exactly horizontal or vertical drag an area. */
function findDraggedBox({
  isDrag,
  downPoint,
  point,
  mmPerPoint,
}: ToolPointer): Bounds2 | undefined {
  return isDrag ? expandBounds2(calculateBounds2([downPoint, point]), mmPerPoint) : undefined;
}

/** A tap toggles one record, and a box every record that it touches. */
function togglePicks(context: PickSetContext, pointer: ToolPointer): void {
  const { host, tool } = context;
  const box = findDraggedBox(pointer);
  const ids = box
    ? host.view.pickRecordsInBounds(box, 'crossing').filter(tool.isPickable)
    : host.view
        .pickRecords(pointer.point, getToleranceMm('handle', pointer))
        .filter(tool.isPickable)
        .slice(0, 1);
  host.editor.setSelection(toggleIds(listPickedIds(context), ids));
}

function commitPicks(context: PickSetContext): void {
  const { host, tool } = context;
  if (host.commitCommand(tool.createCommand(listPickedIds(context)))) {
    host.editor.setSelection([]);
  }
}

const pickSetMachine = setup({
  types: { context: {} as PickSetContext, events: {} as ToolEvent, input: {} as PickSetContext },
}).createMachine({
  id: 'pickSet',
  context: ({ input }) => input,
  initial: 'idle',
  states: {
    idle: {
      entry: assign({ box: undefined }),
      on: { down: 'picking', complete: { actions: ({ context }) => commitPicks(context) } },
    },
    picking: {
      on: {
        move: { actions: assign({ box: ({ event }) => findDraggedBox(event.pointer) }) },
        up: {
          target: 'idle',
          actions: ({ context, event }) => togglePicks(context, event.pointer),
        },
        interrupt: 'idle',
        cancel: 'idle',
      },
    },
  },
});

export function startPickSetTool(host: ToolHost, tool: PickSetTool): RunningTool {
  return runMachine(pickSetMachine, { host, tool }, snapshot => {
    const { box } = snapshot.context;
    const ids = listPickedIds(snapshot.context);
    return {
      promptKey: tool.promptKey,
      overlay: [...tool.drawPreview(ids), ...(box ? [drawSelectionBox(box, 'crossing')] : [])],
      previewCommand: ids.length > 0 && !box ? tool.createCommand(ids) : undefined,
      canCancel: snapshot.matches('picking'),
      canFinish: ids.length > 0,
    };
  });
}
