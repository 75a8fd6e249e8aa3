import { assign, setup } from 'xstate';
import { isSamePoint2, type Point2 } from '#shared/domain/geometry';
import { drawOutline, MINIMUM_STROKE_SPACING } from '../../domain';
import type { RunningTool, ToolEvent, ToolPointer } from '../Tool';
import { runMachine } from './runMachine';

/** The configuration of a tool that takes one freehand stroke at a time. */
interface StrokeTool {
  readonly promptKey: string;
  commitStroke(points: readonly Point2[], pointer: ToolPointer): void;
}

interface StrokeMachineContext {
  readonly tool: StrokeTool;
  readonly points: readonly Point2[];
}

function appendPoint(
  points: readonly Point2[],
  { point, mmPerPoint }: ToolPointer,
): readonly Point2[] {
  return isSamePoint2(points[points.length - 1], point, MINIMUM_STROKE_SPACING * mmPerPoint)
    ? points
    : points.concat(point);
}

const strokeMachine = setup({
  types: { context: {} as StrokeMachineContext, events: {} as ToolEvent, input: {} as StrokeTool },
}).createMachine({
  id: 'stroke',
  context: ({ input }) => ({ tool: input, points: [] }),
  initial: 'idle',
  on: {
    down: {
      target: '.previewing',
      actions: assign({ points: ({ event }) => [event.pointer.point] }),
    },
  },
  states: {
    idle: { entry: assign({ points: [] }) },
    previewing: {
      on: {
        move: {
          actions: assign({
            points: ({ context, event }) => appendPoint(context.points, event.pointer),
          }),
        },
        up: {
          target: 'idle',
          actions: ({ context: { tool, points }, event: { pointer } }) =>
            tool.commitStroke([...points, pointer.point], pointer),
        },
        interrupt: 'idle',
        cancel: 'idle',
      },
    },
  },
});

export function startStrokeTool(tool: StrokeTool): RunningTool {
  return runMachine(strokeMachine, tool, ({ context: { points } }) => ({
    promptKey: tool.promptKey,
    overlay: drawOutline({ regions: [], polylines: points.length > 1 ? [points] : [] }),
    canCancel: points.length > 0,
  }));
}
