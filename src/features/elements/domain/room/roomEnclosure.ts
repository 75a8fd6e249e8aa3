import { getElement, getLevelElevation, selectElementScope } from '#features/model/domain';
import type { Id, ModelReader, Room } from '#features/model/domain';
import { hasSameItems } from '#shared/domain/collections';
import { calculateBounds2, extrudeBounds, isPointInRegion } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';
import { createBoundarySearch, type Boundary } from '../enclosure/createBoundarySearch';
import { traceEnclosure, type Enclosure } from '../enclosure/findEnclosure';
import { listTouchingBoundaries } from '../enclosure/traceBoundary';

interface RoomTrace {
  readonly room: Room;
  readonly enclosure: Enclosure;
  /** Those that reach the bounds of the enclosure. No other boundary can change it. */
  readonly boundaries: readonly Boundary[];
}

function traceRoom(
  model: ModelReader,
  roomId: Id,
  previousTrace?: RoomTrace,
): RoomTrace | undefined {
  const room = getElement(model, 'room', roomId);
  const roomModel = selectElementScope(model, room);
  if (roomModel !== model) {
    return roomModel.derive<RoomTrace | undefined>(traceRoom, roomId);
  }
  const searchBoundaries = createBoundarySearch(model, room.levelId, true);
  const listBoundaries = ({ traces }: Enclosure): Boundary[] =>
    listTouchingBoundaries(
      searchBoundaries,
      traces[0].map(step => step.point),
    );
  if (
    previousTrace?.room === room &&
    hasSameItems(previousTrace.boundaries, listBoundaries(previousTrace.enclosure))
  ) {
    return previousTrace;
  }
  const enclosure = traceEnclosure(model, searchBoundaries, room.point);
  return enclosure && { room, enclosure, boundaries: listBoundaries(enclosure) };
}

/** Cached. Undefined for a room that is not enclosed. */
export function findRoomEnclosure(model: ModelReader, roomId: Id): Enclosure | undefined {
  return model.derive<RoomTrace | undefined>(traceRoom, roomId)?.enclosure;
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
