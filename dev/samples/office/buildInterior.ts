import {
  addCurtainGridLine,
  createCurtainWall,
  createRailing,
  createStair,
  setCurtainPanel,
} from '#features/elements/application';
import { type StoreyBuilder, createPoint, type Coordinates } from '#features/projects/application';
import { FACADE, GRID_YS, STOREY_COUNT } from './officeLayout';

const CORE_WALL = 'Generic 200';
const PARTITION = 'Metal stud partition';
const DOOR = 'Single door 1000 × 2100';
const CEILING = 'Acoustic grid ceiling';

/** The service rooms and meeting rooms are north of this grid. */
const SPINE_Y = GRID_YS[1];

const STAIR_WALL_X = 3300;
const STAIR_PATH: readonly Coordinates[] = [
  [2550, 9400],
  [2550, 12_600],
  [1050, 12_600],
  [1050, 9400],
];

/** Closes the stairwell on the top floor, beside the last flight. */
const TOP_GUARD_PATH: readonly Coordinates[] = [
  [1650, 9650],
  [1650, 9350],
  [STAIR_WALL_X - 100, 9350],
];

/** Glazed partitions on a grid end under its beams. */
const UNDER_BEAMS = { topConstraint: { kind: 'height' }, height: 2800 } as const;

export function buildInterior(storey: StoreyBuilder, storeyIndex: number): void {
  const { levelId } = storey;
  const coreWall = storey.addWall(CORE_WALL, [FACADE.minX, SPINE_Y], [12_000, SPINE_Y]);
  [STAIR_WALL_X, 12_000].forEach(x => storey.addWall(CORE_WALL, [x, SPINE_Y], [x, FACADE.maxY]));
  [6000, 9000, 18_000].forEach(x => storey.addWall(PARTITION, [x, SPINE_Y], [x, FACADE.maxY]));
  [2400, 4200, 6900, 9800].forEach(x =>
    storey.addDoor(DOOR, coreWall, x - FACADE.minX, { isFacingFlipped: false }),
  );

  const wallId = storey.runCommand(
    createCurtainWall({
      ...UNDER_BEAMS,
      levelId,
      baseLine: [
        { x: 12_200, y: SPINE_Y },
        { x: 17_800, y: SPINE_Y },
      ],
      gridU: 1200,
      mullionTypeId: storey.getTypeId('Mullion 50 × 100'),
      borderMullionTypeId: storey.getTypeId('Mullion 50 × 100'),
    }),
  );
  storey.runCommand(addCurtainGridLine({ wallId, axis: 'v', offset: 2200 }));
  storey.runCommand(setCurtainPanel({ wallId, position: { u: 0, v: 0 }, kind: 'doorPanel' }));

  if (storeyIndex < STOREY_COUNT - 1) {
    storey.runCommand(
      createStair({
        levelId,
        path: STAIR_PATH.map(createPoint),
        width: 1200,
        railingSides: ['left', 'right'],
      }),
    );
  } else {
    storey.runCommand(createRailing({ levelId, path: TOP_GUARD_PATH.map(createPoint) }));
  }
  storey.addRoom('Stair', [1000, 8600]);
  storey.addRoom('Store', [4650, 11_000], CEILING);
  storey.addRoom('Toilets', [7500, 11_000], CEILING);
  storey.addRoom('Kitchen', [10_500, 11_000], CEILING);
  storey.addRoom('Meeting', [15_000, 11_000], CEILING);
  storey.addRoom(storeyIndex === 0 ? 'Lobby' : 'Open office', [15_000, 3750]);
}
