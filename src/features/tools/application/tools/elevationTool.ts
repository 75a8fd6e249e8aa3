import { createElevation } from '#features/views/application';
import { drawPoint } from '../../domain';
import { getWorkLevelId } from '../getWorkLevelId';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import type { ToolBehaviour } from '../Tool';

export const ELEVATION_TOOL: ToolBehaviour = {
  start: host =>
    startPlacementTool(host, {
      promptKey: 'tools:prompts.elevation',
      findPlacement: ({ point }) => ({
        command: createElevation({
          levelId: getWorkLevelId(host.view.getView(), host.editor.model),
          point,
          translate: host.getEnvironment().text.translate,
        }),
        drawPreview: () => [drawPoint(point, host.getEnvironment().mmPerPoint)],
      }),
    }),
};
