import { createCurtainWall } from '#features/elements/application';
import { createCurtainWallDraft, getCurtainWallDepth } from '#features/elements/domain';
import { SHAPE_MODES } from '../../machines/figure/shapeModes';
import type { ToolBehaviour } from '../../Tool';
import { startBandTool } from '../structure/startBandTool';

export const CURTAIN_WALL_TOOL: ToolBehaviour = {
  createDraft: createCurtainWallDraft,
  modes: SHAPE_MODES,
  start: host =>
    startBandTool(host, {
      createCommand: ({ start, end, bulge }) =>
        createCurtainWall({ ...host.getDraft('curtainWall'), baseLine: [start, end], bulge }),
      getWidth: () => getCurtainWallDepth(host.getDraft('curtainWall'), host.editor.model),
    }),
};
