import type { HostedElement, Id, ModelReader } from '#features/model/domain';

/** Returns the doors, windows and openings of a wall, in all phases and design options. */
export function listHostedElements(model: ModelReader, wallId: Id): HostedElement[] {
  return model
    .listDependents(wallId)
    .flatMap(({ record }) => ('hostWallId' in record ? record : []));
}
