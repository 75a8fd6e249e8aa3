import { toggleTopAttachment } from '#features/elements/application';
import { drawOutline } from '../../domain';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import { pickElement } from '../pickElement';
import type { ToolBehaviour } from '../Tool';

export const ATTACH_WALLS_TOOL: ToolBehaviour = {
  start: host =>
    startPlacementTool(host, {
      promptKey: 'tools:prompts.attachWalls',
      hasSolids: true,
      findPlacement: pointer => {
        const wall = pickElement(host, pointer, ['wall']);
        return (
          wall && {
            command: toggleTopAttachment(wall.id),
            drawPreview: () => drawOutline(host.view.getRecordOutline(wall.id)),
          }
        );
      },
    }),
};
