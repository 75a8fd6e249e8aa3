import type { Id, RecordReader, Room } from '#features/model/domain';
import { createElementBase } from '../createElementBase';

/** Returns a room that has no final id, point or number yet. */
export function createRoomDraft(records: RecordReader, levelId: Id, name: string): Room {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'room',
    point: { x: 0, y: 0 },
    name,
    number: '',
  };
}
