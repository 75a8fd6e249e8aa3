import { getElement, type Command, type Id } from '#features/model/domain';
import { getIdsAboveWall, isTopAttached } from '../../domain';

/** Attaches the top of the wall to the roof or floor above it, or detaches it if it is attached. */
export function toggleTopAttachment(wallId: Id): Command {
  return ({ model, putRecord }) => {
    const wall = getElement(model, 'wall', wallId);
    const attachedTopIds = isTopAttached(wall) ? [] : getIdsAboveWall(model, wall);
    putRecord('elements', { ...wall, attachedTopIds });
  };
}
