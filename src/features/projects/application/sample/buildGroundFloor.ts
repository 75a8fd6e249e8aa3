import { createLineElement, insertHostedElement } from '#features/elements/application';
import type { Job } from '#shared/domain/job';
import {
  addExteriorWalls,
  EAST_BAY_X,
  getHouseOutline,
  HALL_EAST_X,
  HALL_WEST_X,
  HOUSE_DEPTH,
  HOUSE_WIDTH,
  MIDDLE_BAY_X,
  SWINGS,
  WALL_FACE_OFFSET,
  WEST_BAY_X,
  type SampleHouse,
} from './SampleHouse';
import { createPoint } from './StoreyBuilder';

const GROUND_SLAB_THICKNESS = 390;

const ROOMS = [
  { nameKey: 'livingRoom', point: [2400, 2900], ceiling: 'ceiling' },
  { nameKey: 'kitchen', point: [2400, 6950], ceiling: 'ceiling' },
  { nameKey: 'hall', point: [5650, 3000], ceiling: null },
  { nameKey: 'study', point: [9800, 1600], ceiling: 'ceiling' },
  { nameKey: 'cloakroom', point: [8400, 4200], ceiling: 'ceiling' },
  { nameKey: 'toilet', point: [11_100, 4200], ceiling: 'ceiling' },
  { nameKey: 'utilityRoom', point: [9800, 6900], ceiling: 'gridCeiling' },
] as const;

/** Living and cooking are west of the hall, and the study and service rooms east of it. */
export function* buildGroundFloor(house: SampleHouse): Job<void> {
  const { groundFloor: storey, typeNames, translate } = house;
  yield* buildFacades(house);
  storey.addFloor(typeNames.groundSlab, [getHouseOutline(-WALL_FACE_OFFSET)]);
  yield* buildInteriorWalls(house);
  for (const { nameKey, point, ceiling } of ROOMS) {
    storey.addRoom(
      translate(`sample:rooms.${nameKey}`),
      point,
      ceiling ? typeNames[ceiling] : undefined,
    );
    yield;
  }
}

function* buildFacades({ groundFloor: storey, typeNames }: SampleHouse): Job<void> {
  const { west, north, east, south } = addExteriorWalls(storey, typeNames.exteriorWall, {
    baseOffset: -GROUND_SLAB_THICKNESS,
  });
  yield;
  storey.addDoor(typeNames.entranceDoor, south, MIDDLE_BAY_X, SWINGS.leftFromEnd);
  storey.addDoor(typeNames.terraceDoor, south, WEST_BAY_X);
  storey.addWindows(typeNames.wideWindow, south, [EAST_BAY_X]);
  storey.addWindows(typeNames.wideWindow, north, [WEST_BAY_X, EAST_BAY_X]);
  yield;
  storey.addWindows(typeNames.wideWindow, west, [2450, 5950]);
  storey.addWindows(typeNames.tallWindow, east, [1700, 6700]);
  storey.addWindows(typeNames.smallWindow, east, [4200], { sillHeight: 1200 });
  yield;
}

function* buildInteriorWalls({ groundFloor: storey, typeNames }: SampleHouse): Job<void> {
  const { bearingWall, partition, door, narrowDoor, doubleDoor } = typeNames;
  const hallWest = storey.addWall(bearingWall, [HALL_WEST_X, 0], [HALL_WEST_X, HOUSE_DEPTH]);
  const hallEast = storey.addWall(bearingWall, [HALL_EAST_X, 0], [HALL_EAST_X, HOUSE_DEPTH]);
  storey.addWall(partition, [HALL_EAST_X, 3300], [HOUSE_WIDTH, 3300]);
  const utilityWall = storey.addWall(partition, [HALL_EAST_X, 5100], [HOUSE_WIDTH, 5100]);
  const toiletWall = storey.addWall(partition, [9600, 3300], [9600, 5100]);
  yield;
  storey.addDoor(doubleDoor, hallWest, 2900, SWINGS.leftFromStart);
  storey.addDoor(door, hallEast, 2650, SWINGS.rightFromEnd);
  storey.addDoor(door, utilityWall, 650, SWINGS.leftFromStart);
  storey.addDoor(narrowDoor, toiletWall, 600, SWINGS.rightFromStart);
  storey.runCommand(
    insertHostedElement({ category: 'opening', hostWallId: hallEast, offsetAlong: 4200 }),
  );
  storey.runCommand(
    createLineElement({
      category: 'roomSeparator',
      levelId: storey.levelId,
      baseLine: [createPoint([WALL_FACE_OFFSET, 4500]), createPoint([HALL_WEST_X, 4500])],
    }),
  );
  yield;
}
