import { getElement, type Command, type Id } from '#features/model/domain';
import { getIdsAboveWall, isTopRaised } from '../../domain';

/** Raises the wall to the roof or floor above it, or detaches it if it is raised already. */
export function toggleTopAttachment(wallId: Id): Command {
  return ({ model, updateRecord }) => {
    const wall = getElement(model, 'wall', wallId);
    updateRecord('elements', wall, draft => {
      draft.attachedTopIds = isTopRaised(wall) ? [] : getIdsAboveWall(model, wall);
      delete draft.isHeightLimited;
    });
  };
}
