import { subtract2 } from '#shared/domain/geometry';
import { SINGLE_LINE_SHAPE, type Shape } from '../../../domain';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import type { ToolBehaviour } from '../../Tool';
import { requireSelection } from '../requireSelection';
import { createMoveEdit } from '../translationEdits';
import { createLineEditTool } from './createLineEditTool';

export const DISPLACEMENT_SHAPE: Shape = {
  ...SINGLE_LINE_SHAPE,
  promptKeys: ['tools:prompts.basePoint', 'tools:prompts.targetPoint'],
};

export const MOVE_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: requireSelection((host, ids) =>
    startFigureTool(
      host,
      createLineEditTool(host, DISPLACEMENT_SHAPE, ({ start, end }) =>
        createMoveEdit(host, ids, subtract2(end, start)),
      ),
    ),
  ),
};
