import { assign, setup } from 'xstate';
import { findSketchFault } from '#features/elements/domain';
import type { Command } from '#features/model/domain';
import type { PathVertex, Point2 } from '#shared/domain/geometry';
import { connectCurves, createToolError } from '../../../domain';
import type { RunningTool, ToolEvent } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import type { SketchHistory } from './SketchHistory';

/** The configuration of a tool that creates something from closed loops. */
export interface SketchTool {
  createCommand(loops: PathVertex[][]): Command<unknown>;
}

export interface SketchContext {
  readonly host: ToolHost;
  readonly tool: SketchTool;
  readonly sketch: SketchHistory;
  /** Draws the figures into `sketch`. */
  readonly figureTool: RunningTool;
  /** The points that made the last attempt to complete the sketch fail. */
  readonly faultPoints: readonly Point2[];
}

/** Returns the points to mark. The sketch is kept unless it is committed. */
function commitSketch({ host, tool, sketch }: SketchContext): Point2[] {
  const { loops, looseEnds } = connectCurves(sketch.listCurves());
  if (looseEnds.length > 0) {
    host.reportRefusal(
      createToolError('sketchNotClosed', `sketch has ${looseEnds.length} unconnected ends`),
    );
    return looseEnds;
  }
  if (host.commitCommand(tool.createCommand(loops))) {
    sketch.clearHistory();
    return [];
  }
  const faultPoint = findSketchFault(loops)?.point;
  return faultPoint ? [faultPoint] : [];
}

/** Collects figures until `complete`. The figure in progress gets cancel and undo first. */
export const sketchMachine = setup({
  types: {
    context: {} as SketchContext,
    events: {} as ToolEvent,
    input: {} as Omit<SketchContext, 'faultPoints'>,
  },
  actions: {
    forwardEvent: ({ context, event }) => context.figureTool.sendEvent(event),
    notifyFigureTool: ({ context }) => context.figureTool.sendEvent({ type: 'modelChanged' }),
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
        guard: ({ context }) => context.figureTool.getPresentation().canCancel === true,
        actions: 'forwardEvent',
      },
      {
        actions: [({ context }) => context.sketch.discardFigures(), 'forwardEvent', 'clearFaults'],
      },
    ],
    undo: [
      {
        guard: ({ context }) => context.figureTool.getPresentation().canUndo === true,
        actions: 'forwardEvent',
      },
      { actions: [({ context }) => context.sketch.undo(), 'notifyFigureTool', 'clearFaults'] },
    ],
    redo: { actions: [({ context }) => context.sketch.redo(), 'notifyFigureTool'] },
    '*': { actions: 'forwardEvent' },
  },
});
