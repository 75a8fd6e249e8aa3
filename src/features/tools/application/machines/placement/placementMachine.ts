import { assign, setup } from 'xstate';
import type { Command } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { isSamePoint2, type Point2 } from '#shared/domain/geometry';
import { getToleranceMm, type EditableValue } from '../../../domain';
import { isCommitCurrent } from '../../session/commits';
import type { ToolEvent, ToolPointer } from '../../Tool';
import type { Commit, ToolHost } from '../../ToolHost';
import { applyTypedValue, isLastValueKey, markAsLast, type ValueEvent } from '../applyTypedValue';

/** What a tool would create at one position. */
export interface Placement {
  readonly command: Command<unknown>;
  drawPreview(): Primitive[];
  listValues?(): EditableValue<Placement>[];
}

/** The configuration of a tool that places something with one tap. */
export interface PlacementTool {
  readonly promptKey: string;
  /** True if the command creates solids, which the 3D view previews. */
  readonly hasSolids?: boolean;
  /** Returns undefined where nothing can be placed. */
  findPlacement(pointer: ToolPointer): Placement | undefined;
}

export interface PlacementContext {
  readonly host: ToolHost;
  readonly tool: PlacementTool;
  readonly preview?: Placement;
  readonly last?: { readonly placement: Placement; readonly commit: Commit };
  /** Where the last contact lifted, until the pointer hovers away from there. */
  readonly liftPoint?: Point2;
}

type Progress = Partial<PlacementContext>;

export function listLastPlacementValues({
  host,
  last,
}: PlacementContext): EditableValue<Placement>[] {
  return last && isCommitCurrent(host.editor.model, last.commit)
    ? markAsLast(last.placement.listValues?.() ?? [])
    : [];
}

/** A pointer that rests on the last placement previews nothing, so that typing corrects that one. */
function trackPointer({ tool, liftPoint }: PlacementContext, pointer: ToolPointer): Progress {
  const isResting =
    pointer.phase === 'hover' &&
    liftPoint &&
    isSamePoint2(liftPoint, pointer.point, getToleranceMm('snap', pointer));
  return isResting
    ? {}
    : {
        preview: tool.findPlacement(pointer),
        liftPoint: pointer.phase === 'up' ? pointer.point : undefined,
      };
}

function commitPlacement(
  host: ToolHost,
  placement: Placement | undefined,
  replacedCommit?: Commit,
): Progress {
  const commit = placement && host.commitCommand(placement.command, replacedCommit);
  return commit ? { last: { placement, commit }, preview: undefined } : {};
}

function typeValue(context: PlacementContext, event: ValueEvent): Progress {
  const { host, preview, last } = context;
  if (isLastValueKey(event.key)) {
    return commitPlacement(
      host,
      applyTypedValue(host, listLastPlacementValues(context), event),
      last?.commit,
    );
  }
  const placement = applyTypedValue(host, preview?.listValues?.() ?? [], event);
  return event.isFinal ? commitPlacement(host, placement) : { preview: placement ?? preview };
}

/** Commits where the pointer lifts. A refused placement stays, so that a typed value can fix it. */
export const placementMachine = setup({
  types: {
    context: {} as PlacementContext,
    events: {} as ToolEvent,
    input: {} as PlacementContext,
  },
  actions: {
    trackPointer: assign(({ context, event }) =>
      'pointer' in event ? trackPointer(context, event.pointer) : {},
    ),
    commitPreview: assign(({ context }) => commitPlacement(context.host, context.preview)),
    clearPreview: assign({ preview: undefined }),
  },
}).createMachine({
  id: 'placement',
  context: ({ input }) => input,
  initial: 'idle',
  on: {
    hover: { target: '.idle', actions: 'trackPointer' },
    cancel: { target: '.idle', actions: 'clearPreview' },
    modelChanged: { actions: 'clearPreview' },
    leave: { actions: 'clearPreview' },
    down: { target: '.previewing', actions: 'trackPointer' },
    value: { target: '.idle', actions: assign(({ context, event }) => typeValue(context, event)) },
  },
  states: {
    idle: {},
    previewing: {
      on: {
        move: { actions: 'trackPointer' },
        up: { target: 'idle', actions: ['trackPointer', 'commitPreview'] },
        interrupt: { target: 'idle', actions: 'clearPreview' },
      },
    },
  },
});
