import { assign, setup } from 'xstate';
import type { Point2 } from '#shared/domain/geometry';
import type { RunningTool, ToolEvent } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { applyTypedValue, type ValueEvent } from '../applyTypedValue';
import type { SketchHistory } from './SketchHistory';
import type { SketchTool } from './SketchTool';

export interface SketchContext {
  readonly host: ToolHost;
  readonly tool: SketchTool;
  readonly sketch: SketchHistory;
  /** Changes `sketch`. */
  readonly inputTool: RunningTool;
  /** The points that made the last attempt to complete the sketch fail. */
  readonly faultPoints: readonly Point2[];
}

/** Returns the points to mark. The sketch is kept unless it is committed. */
function commitSketch({ host, tool, sketch }: SketchContext): readonly Point2[] {
  const { command, faultPoints } = tool.getResult(sketch.edges);
  if (host.commitCommand(command)) {
    sketch.clearHistory();
    tool.onCommit?.();
  }
  return faultPoints;
}

/** A value of an edge ends the last figure, whose size can then no longer be corrected. */
function typeValue({ host, tool, sketch, inputTool }: SketchContext, event: ValueEvent): void {
  const edges = applyTypedValue(host, tool.listValues?.(sketch.edges) ?? [], event);
  if (edges) {
    sketch.addVersion(edges);
  }
  inputTool.sendEvent(edges ? { type: 'complete' } : event);
}

/** Collects edges until `complete`. The figure in progress gets cancel and undo first. */
export const sketchMachine = setup({
  types: {
    context: {} as SketchContext,
    events: {} as ToolEvent,
    input: {} as Omit<SketchContext, 'faultPoints'>,
  },
  actions: {
    forwardEvent: ({ context, event }) => context.inputTool.sendEvent(event),
    notifyInputTool: ({ context }) => context.inputTool.sendEvent({ type: 'modelChanged' }),
    clearFaults: assign({ faultPoints: [] }),
  },
}).createMachine({
  id: 'sketch',
  context: ({ input }) => ({ ...input, faultPoints: [] }),
  on: {
    complete: {
      actions: ['forwardEvent', assign({ faultPoints: ({ context }) => commitSketch(context) })],
    },
    cancel: [
      {
        guard: ({ context }) => context.inputTool.getPresentation().canCancel === true,
        actions: 'forwardEvent',
      },
      { actions: [({ context }) => context.sketch.discardEdits(), 'forwardEvent', 'clearFaults'] },
    ],
    undo: [
      {
        guard: ({ context }) => context.inputTool.getPresentation().canUndo === true,
        actions: 'forwardEvent',
      },
      { actions: [({ context }) => context.sketch.undo(), 'notifyInputTool', 'clearFaults'] },
    ],
    redo: { actions: [({ context }) => context.sketch.redo(), 'notifyInputTool'] },
    value: { actions: ({ context, event }) => typeValue(context, event) },
    '*': { actions: 'forwardEvent' },
  },
});
