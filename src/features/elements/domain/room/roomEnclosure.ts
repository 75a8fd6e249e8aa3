import { getElement, getLevelElevation } from '#features/model/domain';
import type { Id, ModelReader, Room } from '#features/model/domain';
import { calculateBounds2, extrudeBounds, isPointInRegion } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';
import { findEnclosure, type Enclosure } from '../enclosure/findEnclosure';

function traceRoom(model: ModelReader, roomId: Id): Enclosure | undefined {
  const { levelId, point } = getElement(model, 'room', roomId);
  return findEnclosure(model, levelId, point);
}

/** Cached. Undefined for a room that is not enclosed. */
export function findRoomEnclosure(model: ModelReader, roomId: Id): Enclosure | undefined {
  return model.derive(traceRoom, roomId);
}

/** Returns another room in the same enclosure. Deleting the wall between two rooms leaves one. */
export function findDuplicateRoom(model: ModelReader, room: Room): Room | undefined {
  const region = findRoomEnclosure(model, room.id)?.region;
  if (!region) {
    return undefined;
  }
  const elevation = getLevelElevation(model, room.levelId);
  return model
    .searchElements(extrudeBounds(calculateBounds2(region[0]), elevation, elevation), ['room'])
    .find(
      ({ id, levelId, point }) =>
        id !== room.id && levelId === room.levelId && isPointInRegion(point, region),
    );
}

export function validateRoomPlacement(model: ModelReader, room: Room): void {
  const duplicate = findDuplicateRoom(model, room);
  if (duplicate) {
    throw createElementError(
      'roomAlreadyPlaced',
      `room "${room.id}" is in the enclosure of room "${duplicate.id}"`,
    );
  }
}
