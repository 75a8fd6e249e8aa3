import { assign, setup } from 'xstate';
import type { RunningTool, ToolEvent } from '../../Tool';
import { runMachine } from '../runMachine';
import type { Stage, Transition } from './Stage';

interface StageContext {
  readonly stage: Stage;
  readonly transition?: Transition;
}

/** A contact changes only the pending transition until it lifts, so an interruption leaves no mark. */
const stageMachine = setup({
  types: { context: {} as StageContext, events: {} as ToolEvent, input: {} as Stage },
  actions: {
    trackPointer: assign(({ context: { stage, transition }, event }) =>
      'pointer' in event
        ? {
            transition:
              transition?.followPointer?.(event.pointer) ?? stage.findTransition(event.pointer),
          }
        : {},
    ),
    commitTransition: assign(({ context: { stage, transition } }) => ({
      stage: transition?.commit() ?? stage,
    })),
    cancelStage: assign(({ context: { stage } }) => ({ stage: stage.cancel?.() ?? stage })),
    completeStage: assign(({ context: { stage } }) => ({ stage: stage.complete?.() ?? stage })),
    applyValue: assign(({ context: { stage }, event }) =>
      event.type === 'value' ? { stage: stage.applyValue?.(event) ?? stage } : {},
    ),
    clearTransition: assign({ transition: undefined }),
  },
}).createMachine({
  id: 'stage',
  context: ({ input }) => ({ stage: input }),
  initial: 'picking',
  on: {
    down: { target: '.previewing', actions: ['clearTransition', 'trackPointer'] },
    value: { target: '.picking', actions: ['applyValue', 'clearTransition'] },
    modelChanged: { target: '.picking', actions: 'clearTransition' },
  },
  states: {
    picking: {
      on: {
        hover: { actions: 'trackPointer' },
        leave: { actions: 'clearTransition' },
        cancel: { actions: ['cancelStage', 'clearTransition'] },
        complete: { actions: ['completeStage', 'clearTransition'] },
      },
    },
    previewing: {
      on: {
        move: { actions: 'trackPointer' },
        up: { target: 'picking', actions: ['trackPointer', 'commitTransition', 'clearTransition'] },
        interrupt: { target: 'picking', actions: 'clearTransition' },
        cancel: { target: 'picking', actions: 'clearTransition' },
      },
    },
  },
});

/** Runs a tool whose contacts each mean something different, such as a first and a second pick. */
export function startStageTool(firstStage: Stage): RunningTool {
  return runMachine(stageMachine, firstStage, snapshot => {
    const { stage, transition } = snapshot.context;
    const presentation = stage.getPresentation();
    return {
      ...presentation,
      ...transition?.getPreview?.(),
      canCancel: snapshot.matches('previewing') || presentation.canCancel,
    };
  });
}
