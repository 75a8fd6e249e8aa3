import { getEmbeddingHostId } from '#features/elements/domain';
import type { Element, Id, ModelChange, ModelReader, View } from '#features/model/domain';
import { isElementVisible } from '#features/views/domain';

function listEmbeddedElements(model: ModelReader, hostId: Id): Element[] {
  return model
    .listDependents(hostId)
    .flatMap(entry => (entry.table === 'elements' ? entry.record : []))
    .filter(element => getEmbeddingHostId(element) === hostId);
}

/** A host is translucent while the view shows something inside it, such as reinforcement. */
export function isHostTranslucent(model: ModelReader, view: View, hostId: Id): boolean {
  return (
    view.style !== 'realistic' &&
    model
      .derive(listEmbeddedElements, hostId)
      .some(element => isElementVisible(model, view, element))
  );
}

/** Includes the walls of edited openings, since a hidden wall shows the infill of a demolished one. */
export function listChangedHostIds(change: ModelChange): Id[] {
  const wallIds = change.recordChanges.flatMap(({ after }) =>
    after && 'hostWallId' in after ? after.hostWallId : [],
  );
  return change.getInvalidatedKeys(listEmbeddedElements).concat(wallIds);
}
