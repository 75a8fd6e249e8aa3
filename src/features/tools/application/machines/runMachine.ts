import { createActor } from 'xstate';
import type { Actor, AnyStateMachine, InputFrom, SnapshotFrom } from 'xstate';
import type { RunningTool, ToolPresentation } from '../Tool';

/** Runs `machine`, which must accept every `ToolEvent`, as a tool. */
export function runMachine<Machine extends AnyStateMachine>(
  machine: Machine,
  input: InputFrom<Machine>,
  presentSnapshot: (snapshot: SnapshotFrom<Machine>) => ToolPresentation,
): RunningTool {
  const errors: unknown[] = [];

  function startActor(): Actor<AnyStateMachine> {
    const newActor = createActor<AnyStateMachine>(machine, { input });
    newActor.subscribe({ error: error => errors.push(error) });
    return newActor.start();
  }

  let actor = startActor();
  return {
    sendEvent: event => {
      actor.send(event);
      // XState stops an actor whose action throws. The caller gets the error and a working tool.
      if (errors.length > 0) {
        actor = startActor();
        throw errors.pop();
      }
    },
    getPresentation: () => presentSnapshot(actor.getSnapshot() as SnapshotFrom<Machine>),
  };
}
