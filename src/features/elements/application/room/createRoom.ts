import type { Command, Id, Room } from '#features/model/domain';
import { createRoomDraft, getNextNumber, validateRoomPlacement } from '../../domain';

type RoomInput = Pick<Room, 'levelId' | 'point' | 'name'> & Partial<Room>;

/** Refuses an enclosure that has a room. A room in an open space is created without an area. */
export function createRoom(input: RoomInput): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const room = {
      ...createRoomDraft(model, input.levelId, input.name),
      ...input,
      id: transaction.createId(),
      number: input.number || getNextNumber(model, 'room'),
    };
    transaction.putRecord('elements', room);
    validateRoomPlacement(model, room);
    return room.id;
  };
}
