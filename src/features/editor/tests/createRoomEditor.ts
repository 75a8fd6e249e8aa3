import { createElementBase } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import { RuleError } from '#shared/domain/errors';
import { calculateBounds3 } from '#shared/domain/geometry';
import { createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';

const getPosition = (room, records) => ({
  ...room.point,
  z: getLevelElevation(records, room.levelId),
});

const POINT_DEFINITION = {
  parameters: [],
  getBounds: (room, records) => calculateBounds3([getPosition(room, records)]),
  getPinnedPoints: (room, records) => [getPosition(room, records)],
  validate: room => {
    if (room.point.x < 0) {
      throw new RuleError({ namespace: 'test', code: 'negativeX', message: 'x is negative' });
    }
  },
};

/** An editor whose only elements are rooms, reduced to points that refuse a negative x. */
export function createRoomEditor() {
  return createTestEditor(createTestDocument(), { elements: { room: POINT_DEFINITION } });
}

export function putRoom(id, x, fields = {}) {
  return transaction =>
    transaction.putRecord('elements', {
      ...createElementBase(transaction.model, id, 'level-1'),
      category: 'room',
      point: { x, y: 0 },
      name: id,
      number: id,
      ...fields,
    });
}

export function setLevelElevation(elevation) {
  return transaction =>
    transaction.putRecord('levels', {
      ...transaction.model.getRecord('levels', 'level-1'),
      elevation,
    });
}
