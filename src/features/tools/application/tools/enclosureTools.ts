import type { Editor } from '#features/editor/application';
import { createRoom, createSlab, createSlabInEnclosure } from '#features/elements/application';
import { createRoomDraft, createSlabDraft, findEnclosure } from '#features/elements/domain';
import type { Command, Document, Id } from '#features/model/domain';
import { findDrawnName } from '#features/underlays/domain';
import { isPointInRegion, type Point2, type Region } from '#shared/domain/geometry';
import { drawPoint, drawRegions, getToleranceMm } from '../../domain';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import { SKETCH_MODES } from '../machines/sketch/edgeEditors';
import { startSketchTool } from '../machines/sketch/startSketchTool';
import type { RunningTool, ToolBehaviour, ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { createSlabSketch } from './sketched/slabSketch';

type SlabCategory = 'floor' | 'ceiling';

export const ROOM_TOOL: ToolBehaviour = {
  createDraft: (model, levelId, translate) =>
    createRoomDraft(model, levelId, translate('elements:categories.room', { count: 1 })),
  start: host => startEnclosureTool(host, 'room', pointer => createRoomAt(host, pointer)),
};

/** A room that is placed on a name in an underlay takes that name. */
function createRoomAt(host: ToolHost, pointer: ToolPointer): Command<unknown> {
  const { point } = pointer;
  const draft = host.getDraft('room');
  const radius = getToleranceMm('pick', pointer);
  const name = findDrawnName(host.editor.model, host.view.getView(), point, radius) ?? draft.name;
  return createRoom({ ...draft, name, point });
}

export function createSlabTool(category: SlabCategory): ToolBehaviour {
  const wrapHost = (host: ToolHost): ToolHost =>
    category === 'ceiling' && host.view.getView().kind === 'plan'
      ? reportCeilingCommits(host)
      : host;
  const startInEnclosure = (host: ToolHost): RunningTool =>
    startEnclosureTool(wrapHost(host), category, ({ point }) =>
      createSlabInEnclosure({ ...host.getDraft(category), point }),
    );
  return {
    createDraft: (model, levelId) => ({
      ...createSlabDraft(model, category, levelId),
      shouldFollowWalls: true,
    }),
    modes: [
      { id: 'enclosure', start: startInEnclosure },
      ...(category === 'floor' ? [{ id: 'buildingOutline' } as const] : []),
      ...SKETCH_MODES,
    ],
    start: host =>
      startSketchTool(
        wrapHost(host),
        createSlabSketch(host, () => host.getDraft(category), createSlab),
      ),
  };
}

/** A floor plan does not show ceilings, so a commit would otherwise have no visible effect. */
function reportCeilingCommits(host: ToolHost): ToolHost {
  return {
    ...host,
    commitCommand: (command, replacedCommit) => {
      const commit = host.commitCommand(command, replacedCommit);
      if (commit) {
        host.sendRequest({ type: 'reportCeilingPlaced' });
      }
      return commit;
    },
  };
}

function startEnclosureTool(
  host: ToolHost,
  category: SlabCategory | 'room',
  createCommand: (pointer: ToolPointer) => Command<unknown>,
): RunningTool {
  const findRegion = createRegionFinder(host.editor);
  return startPlacementTool(host, {
    promptKey: 'tools:prompts.enclosure',
    hasSolids: category !== 'room',
    findPlacement: pointer => {
      const { point } = pointer;
      const region = findRegion(host.getDraft(category).levelId, point);
      return {
        command: createCommand(pointer),
        drawPreview: () => [
          ...drawRegions(region ? [region] : []),
          drawPoint(point, host.getEnvironment().mmPerPoint),
        ],
      };
    },
  });
}

/** Returns a function that traces an enclosure again only after the pointer has left it. */
function createRegionFinder(editor: Editor): (levelId: Id, point: Point2) => Region | undefined {
  let last: { document: Document; levelId: Id; region: Region | undefined } | undefined;
  return (levelId, point) => {
    const { document } = editor.store.getState();
    const isSameLevel = last?.document === document && last.levelId === levelId;
    if (!isSameLevel || !last?.region || !isPointInRegion(point, last.region)) {
      last = { document, levelId, region: findEnclosure(editor.model, levelId, point)?.region };
    }
    return last.region;
  };
}
