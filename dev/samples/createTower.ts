import { createLevel } from '#features/datums/application';
import { unwrapResult, type Editor } from '#features/editor/application';
import {
  createCurtainWall,
  createLineElement,
  insertHostedElement,
} from '#features/elements/application';
import { listLevels, type Id, type Wall } from '#features/model/domain';
import {
  furnishStorey,
  importComponentFamilies,
  StoreyBuilder,
  type Coordinates,
  type FurnitureItem,
} from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createSection } from '#features/views/application';
import { buildLoungeStructure, buildTowerBase, buildTowerRoof } from './buildTowerExtras';
import { createMetricEditor, translate } from './createMetricEditor';

export const TOWER_STOREY_COUNT = 26;
const FLATS_PER_SIDE = 6;
const FLAT_WIDTH = 8000;
const FLAT_DEPTH = 8000;
const CORRIDOR_WIDTH = 2000;
const LENGTH = FLATS_PER_SIDE * FLAT_WIDTH;
const DEPTH = 2 * FLAT_DEPTH + CORRIDOR_WIDTH;
const SIZE = { length: LENGTH, depth: DEPTH };
const BOW_BULGE = 0.4;
const PARTITION = 'Metal stud partition';
const DOOR = 'Single door 800 × 2100';
const FACADE_TYPES = ['Stone-faced wall', 'Brick cavity wall', 'Insulated concrete wall'];
const WINDOW_TYPES = [
  'Double casement 1800 × 1500',
  'Fixed window 2400 × 1500',
  'Double casement 1200 × 1200',
];

const CORNER_FLAT_ITEMS: readonly FurnitureItem[] = [
  ['doubleBed', 250, 3300],
  ['bath', 1000, 7900],
  ['toilet', 250, 5800],
  ['sofa', 7850, 1800],
  ['diningSet', 6000, 3800],
  ['sink', 7300, 5900],
];

/** A block of flats with varied layouts. It has about 200 elements in each storey. */
export function createTower(storeyCount = TOWER_STOREY_COUNT): Editor {
  const editor = createMetricEditor('Sample tower');
  importComponentFamilies(editor, translate);
  while (listLevels(editor.model).length < storeyCount) {
    unwrapResult(editor.runTransaction(createLevel({ translate })));
  }
  listLevels(editor.model).forEach((level, storeyIndex) =>
    buildStorey(new StoreyBuilder(editor, level.id), storeyIndex, storeyCount),
  );
  unwrapResult(
    editor.runTransaction(
      createSection({
        start: { x: -2000, y: 3000 },
        end: { x: LENGTH + 6000, y: 3000 },
        translate,
      }),
    ),
  );
  return editor;
}

function getFacadeType(storeyIndex: number): string {
  const bandIndex = Math.floor((storeyIndex * FACADE_TYPES.length) / TOWER_STOREY_COUNT);
  return FACADE_TYPES[bandIndex % FACADE_TYPES.length];
}

function buildStorey(storey: StoreyBuilder, storeyIndex: number, storeyCount: number): void {
  const facadeType = getFacadeType(storeyIndex);
  storey.addFloor('Tiled concrete floor', [
    [
      { x: 0, y: 0 },
      { x: LENGTH, y: 0, bulge: BOW_BULGE },
      { x: LENGTH, y: DEPTH },
      { x: 0, y: DEPTH },
    ],
  ]);
  const westWall = storey.addWall(facadeType, [0, 0], [0, DEPTH]);
  storey.addDoor(
    'Glazed door 1000 × 2100',
    storey.addWall('Generic 200', [LENGTH, 0], [LENGTH, DEPTH]),
    DEPTH / 2,
  );
  buildBow(storey, storeyIndex);

  buildFlats(storey, storeyIndex, (x, y) => [x, y]);
  buildFlats(storey, storeyIndex, (x, y) => [LENGTH - x, DEPTH - y]);
  storey.addRoom('Corridor', [LENGTH / 2, DEPTH / 2], 'Acoustic grid ceiling');
  storey.addRoom('Lounge', [LENGTH + 1800, DEPTH / 2]);

  completeJob(furnishStorey(storey, CORNER_FLAT_ITEMS, translate));
  const isTopStorey = storeyIndex === storeyCount - 1;
  const columnIds = buildLoungeStructure(storey, SIZE, !isTopStorey);
  if (storeyIndex === 0) {
    buildEntrance(storey, westWall);
    buildTowerBase(storey, SIZE, [westWall, ...columnIds]);
  } else {
    storey.addWindows(WINDOW_TYPES[2], westWall, [DEPTH / 2]);
  }
  if (isTopStorey) {
    buildTowerRoof(storey, SIZE, BOW_BULGE);
  }
}

/** The bow is a curtain wall in every second storey. */
function buildBow(storey: StoreyBuilder, storeyIndex: number): void {
  if (storeyIndex % 2 === 0) {
    const baseLine: Wall['baseLine'] = [
      { x: LENGTH, y: DEPTH },
      { x: LENGTH, y: 0 },
    ];
    storey.runCommand(createCurtainWall({ levelId: storey.levelId, baseLine, bulge: -BOW_BULGE }));
  } else {
    const wallId = storey.addWall(getFacadeType(storeyIndex), [LENGTH, DEPTH], [LENGTH, 0], {
      bulge: -BOW_BULGE,
    });
    storey.addWindows(WINDOW_TYPES[2], wallId, [4000, 8000, 12_000, 16_000]);
  }
}

function buildEntrance(storey: StoreyBuilder, hostWallId: Id): void {
  storey.runCommand(
    insertHostedElement({ category: 'opening', hostWallId, offsetAlong: DEPTH / 2 }),
  );
  storey.runCommand(
    createLineElement({
      category: 'roomSeparator',
      levelId: storey.levelId,
      baseLine: [
        { x: 3000, y: FLAT_DEPTH },
        { x: 3000, y: DEPTH - FLAT_DEPTH },
      ],
    }),
  );
  storey.addRoom('Entrance', [1500, DEPTH / 2]);
}

/** `getPosition` takes the distance along the facade and the distance from it. */
function buildFlats(
  storey: StoreyBuilder,
  storeyIndex: number,
  getPosition: (x: number, y: number) => Coordinates,
): void {
  const addWall = (typeName: string, start: Coordinates, end: Coordinates): string =>
    storey.addWall(typeName, getPosition(...start), getPosition(...end));
  const facade = addWall(getFacadeType(storeyIndex), [LENGTH, 0], [0, 0]);
  const corridorWall = addWall('Block partition', [0, FLAT_DEPTH], [LENGTH, FLAT_DEPTH]);

  for (let flatIndex = FLATS_PER_SIDE - 1; flatIndex >= 0; flatIndex--) {
    const variant = storeyIndex + flatIndex;
    const left = flatIndex * FLAT_WIDTH;
    const right = left + FLAT_WIDTH;
    const spineX = left + 3200 + 150 * (variant % 5);
    const bedroomDepth = 4600 + 200 * (variant % 4);
    if (flatIndex > 0) {
      addWall('Generic 200', [left, 0], [left, FLAT_DEPTH]);
    }
    const spineWall = addWall(PARTITION, [spineX, 0], [spineX, FLAT_DEPTH]);
    addWall(PARTITION, [left, bedroomDepth], [spineX, bedroomDepth]);
    storey.addDoor(DOOR, spineWall, bedroomDepth - 700, { isHandFlipped: true });
    storey.addDoor(DOOR, spineWall, 7000);
    storey.addDoor(DOOR, addWall(PARTITION, [right, 6000], [spineX, 6000]), 800);
    storey.addDoor('Single door 1000 × 2100', corridorWall, right - 900, { isFacingFlipped: true });
    storey.addWindows(WINDOW_TYPES[variant % WINDOW_TYPES.length], facade, [
      LENGTH - left - 1600,
      LENGTH - right + 2100,
    ]);
    storey.addRoom('Bedroom', getPosition(left + 1600, 2000));
    storey.addRoom('Living', getPosition(right - 2100, 2000));
    storey.addRoom('Bath', getPosition(left + 1300, 6600), 'Plasterboard ceiling');
    storey.addRoom('Hall', getPosition(right - 2600, 7000));
  }
}
