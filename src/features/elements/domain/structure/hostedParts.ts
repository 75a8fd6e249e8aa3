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
type HostedPart = Footing | Rebar;

export function listHostedParts<C extends HostedPart['category']>(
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
export function copyHostedParts(transaction: Transaction, sourceHostId: Id, hostId: Id): void {
  const parts = [
    ...listHostedParts(transaction.model, sourceHostId, 'footing'),
    ...listHostedParts(transaction.model, sourceHostId, 'rebar'),
  ];
  for (const part of parts) {
    const id = transaction.createId();
    transaction.putRecord('elements', { ...part, id, hostId, pinned: false });
    copyHostedParts(transaction, part.id, id);
  }
}

type HostedPartBehaviour<Target> = Pick<
  ElementDefinition<Target>,
  'getHostId' | 'getPinnedPoints' | 'transform' | 'updateFromDependencies'
>;

/** Transformed without its host, a part passes to a host of the same category at its target. */
export function createHostedPartBehaviour<Target extends HostedPart>(
  getHostBounds: (part: Target, records: RecordReader) => Bounds3,
): HostedPartBehaviour<Target> {
  const getCentre = (part: Target, records: RecordReader): Point3 => {
    const { minX, minY, minZ, maxX, maxY, maxZ } = getHostBounds(part, records);
    return { x: (minX + maxX) / 2, y: (minY + maxY) / 2, z: (minZ + maxZ) / 2 };
  };
  return {
    getHostId: part => part.hostId,
    getPinnedPoints: (part, records) => {
      const { x, y } = getCentre(part, records);
      return [{ x, y }];
    },
    updateFromDependencies: (part, transaction) => {
      const host = transaction.model.findRecord('elements', part.hostId);
      if (host) {
        transaction.putRecord('elements', { ...part, levelId: host.levelId });
      } else {
        transaction.deleteRecord(part.id);
      }
    },
    transform: (draft, { plan, offsetZ }, { model, transformedIds }) => {
      if (transformedIds.has(draft.hostId)) {
        return;
      }
      const part = draft as Target;
      const previousHost = model.findRecord('elements', part.hostId);
      const centre = previousHost && getCentre(part, model);
      const target = centre && { ...transformPoint(plan, centre), z: centre.z + offsetZ };
      const host =
        target &&
        model
          .searchElements(calculateBounds3([target]), [previousHost.category])
          .find(({ id }) => id !== previousHost.id);
      if (!host) {
        throw createStructureError(
          'followsHost',
          `${part.category} "${part.id}" has no other host at its new position`,
        );
      }
      draft.hostId = host.id;
      draft.levelId = host.levelId;
    },
  };
}
