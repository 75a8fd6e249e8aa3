import { assign, setup } from 'xstate';
import type { ToolEvent } from '../../Tool';
import { isLastValueKey } from '../applyTypedValue';
import { NO_PROGRESS, type FigureContext } from './FigureContext';
import { followHistory, trackPointer } from './figurePoints';
import { correctLastFigure, pickPoint, typeValue } from './figureSteps';

/**
 * Draws lines, chains, rectangles and arcs by tapping, dragging or typing. A contact changes only
 * the cursor until it lifts, so an interrupted contact leaves no mark.
 */
export const figureMachine = setup({
  types: {
    context: {} as FigureContext,
    events: {} as ToolEvent,
    input: {} as Pick<FigureContext, 'host' | 'tool'>,
  },
  guards: {
    hasPoints: ({ context }) => context.points.length > 0,
    hasNoPoints: ({ context }) => context.points.length === 0,
    isChainEndTapped: ({ context: { cursor, figures, points } }) =>
      cursor?.isOnPreviousPoint === true && figures.length > 0 && points.length === 1,
    canContinueInNewMode: ({ context: { tool, points } }) =>
      tool.getShape().isChained && points.length > 0,
  },
  actions: {
    trackPointer: assign(({ context, event }) =>
      'pointer' in event ? trackPointer(context, event.pointer) : {},
    ),
    clearCursor: assign({ cursor: undefined }),
    clearProgress: assign(NO_PROGRESS),
    pickPoint: assign(({ context }) => pickPoint(context)),
    removeLastPoint: assign(({ context }) => ({
      points: context.points.slice(0, -1),
      cursor: undefined,
      typedValues: {},
    })),
    keepFirstPoint: assign(({ context }) => ({
      points: context.points.slice(0, 1),
      cursor: undefined,
      typedValues: {},
    })),
  },
}).createMachine({
  id: 'figure',
  context: ({ input }) => ({ ...input, ...NO_PROGRESS }),
  initial: 'idle',
  on: {
    hover: { actions: 'trackPointer' },
    leave: { actions: 'clearCursor' },
    down: { target: '.previewing', actions: ['clearCursor', 'trackPointer'] },
    value: [
      {
        guard: ({ event }) => isLastValueKey(event.key),
        target: '.picking',
        actions: assign(({ context, event }) => correctLastFigure(context, event)),
      },
      { target: '.picking', actions: assign(({ context, event }) => typeValue(context, event)) },
    ],
    cancel: { target: '.idle', actions: 'clearProgress' },
    complete: { target: '.idle', actions: 'clearProgress' },
    undo: { target: '.picking', actions: 'removeLastPoint' },
    modelChanged: { actions: assign(({ context }) => followHistory(context)) },
    modeChanged: [
      { guard: 'canContinueInNewMode', target: '.picking', actions: 'keepFirstPoint' },
      { target: '.idle', actions: 'clearProgress' },
    ],
  },
  states: {
    idle: { always: { guard: 'hasPoints', target: 'picking' } },
    picking: { always: { guard: 'hasNoPoints', target: 'idle' } },
    previewing: {
      on: {
        move: { actions: 'trackPointer' },
        up: { target: 'committing', actions: 'trackPointer' },
        interrupt: { target: 'picking', actions: 'clearCursor' },
      },
    },
    committing: {
      always: [
        { guard: 'isChainEndTapped', target: 'idle', actions: 'clearProgress' },
        { target: 'picking', actions: ['pickPoint', 'clearCursor'] },
      ],
    },
  },
});
