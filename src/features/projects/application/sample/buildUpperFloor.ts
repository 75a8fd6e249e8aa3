import { createRailing, createStair, toggleTopAttachment } from '#features/elements/application';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import {
  addExteriorWalls,
  getHouseOutline,
  HALL_EAST_X,
  HALL_WEST_X,
  HOUSE_DEPTH,
  HOUSE_WIDTH,
  MIDDLE_BAY_X,
  SWINGS,
  type SampleHouse,
} from './SampleHouse';
import { createPoint, type Coordinates } from './StoreyBuilder';

/** The slab bears on the inner leaf, whose outer face is this far outside the centre line. */
const INNER_LEAF_OFFSET = -40;

/** Two flights along the walls of the hall, with the landing against the north wall. */
const STAIR_WIDTH = 1050;
const STAIR_PATH: readonly Coordinates[] = [
  [6605, 5090],
  [6605, 7695],
  [5395, 7695],
  [5395, 5350],
];

const ROOMS = [
  { nameKey: 'mainBedroom', point: [2200, 3500] },
  { nameKey: 'showerRoom', point: [1280, 7220] },
  { nameKey: 'dressingRoom', point: [3600, 7220] },
  { nameKey: 'bathroom', point: [5650, 1300] },
  { nameKey: 'landing', point: [5650, 3900] },
  { nameKey: 'bedroom', point: [9800, 2600] },
  { nameKey: 'guestRoom', point: [10_400, 5500] },
] as const;

/** The bedrooms are under the roof, around the landing. */
export function* buildUpperFloor(house: SampleHouse): Job<void> {
  const { editor, groundFloor, upperFloor: storey, typeNames, translate } = house;
  storey.addFloor(typeNames.oakFloor, [getHouseOutline(INNER_LEAF_OFFSET)]);
  for (const wall of editor.model.searchElements(INFINITE_BOUNDS, ['wall'])) {
    groundFloor.runCommand(toggleTopAttachment(wall.id));
    yield;
  }
  const { west, east } = addExteriorWalls(storey, typeNames.exteriorWall, {});
  for (const gableWall of [west, east]) {
    yield;
    storey.addWindows(typeNames.tallWindow, gableWall, [2900, 5500]);
  }
  yield* buildInteriorWalls(house);
  for (const { nameKey, point } of ROOMS) {
    storey.addRoom(translate(`sample:rooms.${nameKey}`), point);
    yield;
  }
  groundFloor.runCommand(
    createStair({
      levelId: groundFloor.levelId,
      path: STAIR_PATH.map(createPoint),
      width: STAIR_WIDTH,
      railingSides: ['left'],
    }),
  );
  const guardPath: Coordinates[] = [
    [5890, 5350],
    [5890, 5050],
    [7130, 5050],
  ];
  storey.runCommand(createRailing({ levelId: storey.levelId, path: guardPath.map(createPoint) }));
}

function* buildInteriorWalls({ upperFloor: storey, typeNames }: SampleHouse): Job<void> {
  const { bearingWall, partition, door, narrowDoor } = typeNames;
  const hallWest = storey.addWall(bearingWall, [HALL_WEST_X, 0], [HALL_WEST_X, HOUSE_DEPTH]);
  const hallEast = storey.addWall(bearingWall, [HALL_EAST_X, 0], [HALL_EAST_X, HOUSE_DEPTH]);
  const bathroomWall = storey.addWall(partition, [HALL_WEST_X, 2900], [HALL_EAST_X, 2900]);
  const suiteWall = storey.addWall(partition, [0, 4800], [HALL_WEST_X, 4800]);
  storey.addWall(partition, [2400, 4800], [2400, HOUSE_DEPTH]);
  storey.addWall(partition, [HALL_EAST_X, 4050], [HOUSE_WIDTH, 4050]);
  yield;
  storey.addDoor(door, hallWest, 3500, SWINGS.leftFromStart);
  storey.addDoor(door, hallEast, 3490, SWINGS.rightFromEnd);
  storey.addDoor(narrowDoor, hallEast, 4570, SWINGS.rightFromStart);
  storey.addDoor(narrowDoor, bathroomWall, MIDDLE_BAY_X - HALL_WEST_X, SWINGS.rightFromStart);
  storey.addDoor(narrowDoor, suiteWall, 1830, SWINGS.leftFromEnd);
  storey.addDoor(narrowDoor, suiteWall, 2970, SWINGS.leftFromStart);
  yield;
}
