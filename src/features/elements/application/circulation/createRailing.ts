import { getLevelElevation, type Command, type Id, type Railing } from '#features/model/domain';
import { calculateBounds3, isClosedPath, isSamePoint2 } from '#shared/domain/geometry';
import { createRailingDraft } from '../../domain';

const SHARED_FIELDS = [
  'typeId',
  'levelId',
  'baseOffset',
  'height',
  'hostId',
  'pinned',
  'phaseCreatedId',
  'phaseDemolishedId',
  'designOptionId',
] as const;

export function createRailing(
  input: Pick<Railing, 'levelId' | 'path'> & Partial<Railing>,
): Command<Id> {
  return transaction => {
    const railing = {
      ...createRailingDraft(transaction.model, input.levelId),
      ...input,
      id: transaction.createId(),
    };
    transaction.putRecord('elements', railing);
    return railing.id;
  };
}

/** Creates a railing along one side of the stair or ramp `hostId`. */
export function createHostedRailing(
  input: { hostId: Id } & Pick<Railing, 'side'> & Partial<Railing>,
): Command<Id> {
  return transaction => {
    const { levelId, phaseCreatedId, designOptionId } = transaction.model.getRecord(
      'elements',
      input.hostId,
    );
    return createRailing({ phaseCreatedId, designOptionId, ...input, levelId, path: [] })(
      transaction,
    );
  };
}

/** Appends the path to an otherwise equal railing that ends where it starts, so that the corner is mitred. */
export function createOrExtendRailing(railing: Railing): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const [start] = railing.path;
    const z = getLevelElevation(model, railing.levelId) + railing.baseOffset;
    const previous = model
      .searchElements(calculateBounds3([{ ...start, z }]), ['railing'])
      .filter(other => SHARED_FIELDS.every(field => other[field] === railing[field]))
      .find(({ path }) => !isClosedPath(path) && isSamePoint2(path[path.length - 1], start));
    if (!previous) {
      return createRailing(railing)(transaction);
    }
    transaction.putRecord('elements', {
      ...previous,
      path: [...previous.path.slice(0, -1), ...railing.path],
    });
    return previous.id;
  };
}
