import { createLevel } from '#features/datums/application';
import { unwrapResult, type Editor } from '#features/editor/application';
import { listLevels } from '#features/model/domain';
import { StoreyBuilder, type Coordinates } from '#features/projects/application';
import { createSection } from '#features/views/application';
import { createMetricEditor, translate } from './createMetricEditor';

const STOREY_COUNT = 26;
const FLATS_PER_SIDE = 6;
const FLAT_WIDTH = 8000;
const FLAT_DEPTH = 8000;
const CORRIDOR_WIDTH = 2000;
const LENGTH = FLATS_PER_SIDE * FLAT_WIDTH;
const DEPTH = 2 * FLAT_DEPTH + CORRIDOR_WIDTH;
const BOW_BULGE = 0.4;
const PARTITION = 'Metal stud partition';
const DOOR = 'Single door 800 × 2100';
const FACADE_TYPES = ['Stone-faced wall', 'Brick cavity wall', 'Insulated concrete wall'];
const WINDOW_TYPES = [
  'Double casement 1800 × 1500',
  'Fixed window 2400 × 1500',
  'Double casement 1200 × 1200',
];

/** A block of flats with more than 5,000 elements, whose layouts differ from flat to flat. */
export function createTower(): Editor {
  const editor = createMetricEditor('Sample tower');
  while (listLevels(editor.model).length < STOREY_COUNT) {
    unwrapResult(editor.runTransaction(createLevel({ translate })));
  }
  listLevels(editor.model).forEach((level, storeyIndex) =>
    buildStorey(new StoreyBuilder(editor, level.id), storeyIndex),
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
  return FACADE_TYPES[Math.floor((storeyIndex * FACADE_TYPES.length) / STOREY_COUNT)];
}

function buildStorey(storey: StoreyBuilder, storeyIndex: number): void {
  const facadeType = getFacadeType(storeyIndex);
  storey.addFloor('Tiled concrete floor', [
    [
      { x: 0, y: 0 },
      { x: LENGTH, y: 0, bulge: BOW_BULGE },
      { x: LENGTH, y: DEPTH },
      { x: 0, y: DEPTH },
    ],
  ]);
  storey.addWindows(WINDOW_TYPES[2], storey.addWall(facadeType, [0, 0], [0, DEPTH]), [DEPTH / 2]);
  storey.addDoor(
    'Glazed door 1000 × 2100',
    storey.addWall('Generic 200', [LENGTH, 0], [LENGTH, DEPTH]),
    DEPTH / 2,
  );
  const bowWall = storey.addWall(facadeType, [LENGTH, DEPTH], [LENGTH, 0], { bulge: -BOW_BULGE });
  storey.addWindows(WINDOW_TYPES[2], bowWall, [4000, 8000, 12_000, 16_000]);

  buildFlats(storey, storeyIndex, (x, y) => [x, y]);
  buildFlats(storey, storeyIndex, (x, y) => [LENGTH - x, DEPTH - y]);
  storey.addRoom('Corridor', [LENGTH / 2, DEPTH / 2], 'Acoustic grid ceiling');
  storey.addRoom('Lounge', [LENGTH + 1800, DEPTH / 2]);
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
    storey.addRoom('Bath', getPosition(left + 1300, 6600), 'Gypsum board ceiling');
    storey.addRoom('Hall', getPosition(right - 2600, 7000));
  }
}
