import { setParameter } from '#features/editor/application';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { SampleHouse } from './SampleHouse';

const WET_ROOM_KEYS = ['toilet', 'showerRoom', 'bathroom'];

/** Enters the finishes and fire ratings that the template's schedules show. */
export function* buildSchedules({
  editor: { model },
  translate,
  groundFloor,
  typeNames,
}: SampleHouse): Job<void> {
  const getRoomName = (nameKey: string): string => translate(`sample:rooms.${nameKey}`);
  const wetRoomNames = WET_ROOM_KEYS.map(getRoomName);
  for (const { id, name } of model.searchElements(INFINITE_BOUNDS, ['room'])) {
    const isWet = wetRoomNames.includes(name);
    const finishKeys = {
      floorFinish: isWet ? 'tiles' : 'oak',
      wallFinish: isWet ? 'tiles' : 'paint',
      ceilingFinish: name === getRoomName('utilityRoom') ? 'acousticTiles' : 'paint',
    };
    for (const [key, finishKey] of Object.entries(finishKeys)) {
      groundFloor.runCommand(setParameter([id], key, translate(`sample:finishes.${finishKey}`)));
    }
    yield;
  }

  const bearingTypeId = groundFloor.getTypeId(typeNames.bearingWall);
  const wallRatings = {
    [groundFloor.getTypeId(typeNames.exteriorWall)]: 'REI 90',
    [bearingTypeId]: 'REI 60',
    [groundFloor.getTypeId(typeNames.partition)]: 'EI 30',
  };
  for (const { id, typeId } of model.searchElements(INFINITE_BOUNDS, ['wall'])) {
    groundFloor.runCommand(setParameter([id], 'fireRating', wallRatings[typeId] ?? ''));
    yield;
  }
  // The bearing walls enclose the stair, which is the escape route.
  const fireDoorIds = model
    .searchElements(INFINITE_BOUNDS, ['door'])
    .filter(door => model.getRecord('elements', door.hostWallId).typeId === bearingTypeId)
    .map(door => door.id);
  groundFloor.runCommand(setParameter(fireDoorIds, 'fireRating', 'EI 30'));
}
