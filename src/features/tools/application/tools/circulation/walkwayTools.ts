import { createWalkway } from '#features/elements/application';
import {
  countRemainingRisers,
  createRampDraft,
  createStairDraft,
  listDraftRailingSides,
} from '#features/elements/domain';
import type { Walkway } from '#features/model/domain';
import { ignoreRuleError } from '#shared/domain/errors';
import type { PathVertex } from '#shared/domain/geometry';
import { startPathTool } from '../../machines/startPathTool';
import type { RunningTool, ToolBehaviour, ToolMode } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { drawWalkwayPreview } from './drawWalkwayPreview';

const MODES: readonly ToolMode[] = [{ id: 'line' }, { id: 'arc' }];

export const STAIR_TOOL: ToolBehaviour = {
  modes: MODES,
  createDraft: createStairDraft,
  start: host => startWalkwayTool(host, 'stair'),
};

export const RAMP_TOOL: ToolBehaviour = {
  modes: MODES,
  createDraft: createRampDraft,
  start: host => startWalkwayTool(host, 'ramp'),
};

function startWalkwayTool(host: ToolHost, category: Walkway['category']): RunningTool {
  // The draft's `params` hold only options of the tool.
  const getWalkway = (path: PathVertex[]): Walkway => ({
    ...host.getDraft(category),
    path,
    params: {},
  });
  return startPathTool(host, {
    startPromptKey: 'stairs:prompts.bottom',
    continuationPromptKey: 'stairs:prompts.nextLeg',
    createCommand: path =>
      createWalkway(getWalkway(path), listDraftRailingSides(host.getDraft(category))),
    drawPath: path => drawWalkwayPreview(host, getWalkway(path)),
    isComplete: path => {
      const walkway = getWalkway(path);
      return (
        walkway.category === 'stair' &&
        ignoreRuleError(() => countRemainingRisers(walkway, host.editor.model)) === 0
      );
    },
  });
}
