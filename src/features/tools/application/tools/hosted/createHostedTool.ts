import { createHostedDraft } from '#features/elements/domain';
import type { HostedElement } from '#features/model/domain';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { pickElement } from '../../pickElement';
import type { ToolBehaviour } from '../../Tool';
import { findPanelPlacement } from '../curtainWall/curtainPanelTool';
import { createOpeningPlacement } from './createOpeningPlacement';
import { locateOpening } from './locateOpening';

export function createHostedTool(category: HostedElement['category']): ToolBehaviour {
  return {
    createDraft: (model, levelId) => createHostedDraft(model, category, levelId),
    start: host =>
      startPlacementTool(host, {
        promptKey: category === 'door' ? 'tools:prompts.door' : 'tools:prompts.hostWall',
        hasSolids: true,
        findPlacement: pointer => {
          if (
            category === 'door' &&
            pickElement(host, pointer, ['wall', 'curtainWall'])?.category === 'curtainWall'
          ) {
            return findPanelPlacement(host, { ...pointer, downPoint: pointer.point }, 'doorPanel');
          }
          const draft = host.getDraft(category);
          const location = locateOpening(host, draft, pointer);
          return location && createOpeningPlacement(host, draft, location);
        },
      }),
  };
}
