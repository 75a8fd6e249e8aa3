import type {
  ElementOf,
  Footing,
  Id,
  ModelReader,
  Rebar,
  RecordReader,
  Transaction,
} from '#features/model/domain';
import { calculateBounds3, transformPoint } from '#shared/domain/geometry';
import type { Bounds3, Point3 } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { createStructureError } from './structureErrors';

/** An element that takes its whole position from its host. */
type Follower = Footing | Rebar;

export function listFollowers<C extends Follower['category']>(
  model: ModelReader,
  hostId: Id,
  category: C,
): ElementOf<C>[] {
  return model
    .listDependents(hostId)
    .map(({ record }) => record)
    .filter((record): record is ElementOf<C> => 'hostId' in record && record.category === category);
}

/** Gives the second part of a split host the footing and the reinforcement of the first. */
export function copyFollowers(transaction: Transaction, sourceHostId: Id, hostId: Id): void {
  const followers = [
    ...listFollowers(transaction.model, sourceHostId, 'footing'),
    ...listFollowers(transaction.model, sourceHostId, 'rebar'),
  ];
  for (const follower of followers) {
    const id = transaction.createId();
    transaction.putRecord('elements', { ...follower, id, hostId, pinned: false });
    copyFollowers(transaction, follower.id, id);
  }
}

type FollowerBehaviour<Target> = Pick<
  ElementDefinition<Target>,
  'getHostId' | 'getPinnedPoints' | 'transform' | 'updateFromDependencies'
>;

/** Transformed without its host, a follower passes to a host of the same category at its target. */
export function createFollowerBehaviour<Target extends Follower>(
  getHostBounds: (follower: Target, records: RecordReader) => Bounds3,
): FollowerBehaviour<Target> {
  const getCentre = (follower: Target, records: RecordReader): Point3 => {
    const { minX, minY, minZ, maxX, maxY, maxZ } = getHostBounds(follower, records);
    return { x: (minX + maxX) / 2, y: (minY + maxY) / 2, z: (minZ + maxZ) / 2 };
  };
  return {
    getHostId: follower => follower.hostId,
    getPinnedPoints: (follower, records) => {
      const { x, y } = getCentre(follower, records);
      return [{ x, y }];
    },
    updateFromDependencies: (follower, transaction) => {
      const host = transaction.model.findRecord('elements', follower.hostId);
      if (host) {
        transaction.putRecord('elements', { ...follower, levelId: host.levelId });
      } else {
        transaction.deleteRecord(follower.id);
      }
    },
    transform: (draft, { plan, offsetZ }, { model, transformedIds }) => {
      if (transformedIds.has(draft.hostId)) {
        return;
      }
      const follower = draft as Target;
      const previousHost = model.findRecord('elements', follower.hostId);
      const centre = previousHost && getCentre(follower, model);
      const target = centre && { ...transformPoint(plan, centre), z: centre.z + offsetZ };
      const host =
        target &&
        model
          .searchElements(calculateBounds3([target]), [previousHost.category])
          .find(({ id }) => id !== previousHost.id);
      if (!host) {
        throw createStructureError(
          'followsHost',
          `${follower.category} "${follower.id}" has no other host at its new position`,
        );
      }
      draft.hostId = host.id;
      draft.levelId = host.levelId;
    },
  };
}
