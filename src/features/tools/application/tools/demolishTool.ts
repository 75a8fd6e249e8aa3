import { ELEMENT_CATEGORIES } from '#features/elements/domain';
import { toggleDemolition } from '#features/views/application';
import { drawOutline } from '../../domain';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import { pickElement } from '../pickElement';
import type { ToolBehaviour } from '../Tool';

/** A tap that just misses a wall must not remove the room beside it. */
const BUILT_CATEGORIES = ELEMENT_CATEGORIES.concat('mesh').filter(category => category !== 'room');

export const DEMOLISH_TOOL: ToolBehaviour = {
  start: host =>
    startPlacementTool(host, {
      promptKey: 'tools:prompts.demolish',
      findPlacement: pointer => {
        const element = pickElement(host, pointer, BUILT_CATEGORIES);
        return (
          element && {
            command: toggleDemolition({
              elementId: element.id,
              phaseId: host.view.getView().phaseId,
            }),
            drawPreview: () => drawOutline(host.view.getRecordOutline(element.id)),
          }
        );
      },
    }),
};
