import { createGrid } from '#features/datums/application';
import { unwrapResult, type Editor } from '#features/editor/application';
import { listLevels, type Id } from '#features/model/domain';
import { createSection } from '#features/views/application';
import { expandBounds2, getBoundsCorners } from '#shared/domain/geometry';
import { createMetricEditor, translate } from './createMetricEditor';
import { createPoint, StoreyBuilder } from './StoreyBuilder';

const WIDTH = 12_000;
const DEPTH = 9000;
const PARTITION = 'Block partition';
const DOOR = 'Single door 900 × 2100';
const WIDE_WINDOW = 'Double casement 1800 × 1500';
const NARROW_WINDOW = 'Casement 900 × 1500';

/** The slabs bear on the inner leaf, whose outer face is 40 mm inside the wall's centre line. */
const SLAB_OUTLINE = getBoundsCorners(
  expandBounds2({ minX: 0, minY: 0, maxX: WIDTH, maxY: DEPTH }, -40),
);

/** A two-storey brick house. */
export function createHouse(): Editor {
  const editor = createMetricEditor('Sample house');
  const [groundLevel, upperLevel] = listLevels(editor.model);
  buildGroundFloor(new StoreyBuilder(editor, groundLevel.id));
  buildUpperFloor(new StoreyBuilder(editor, upperLevel.id));
  const commands = [
    ...[0, 7200, WIDTH].map(x =>
      createGrid({ start: { x, y: -1500 }, end: { x, y: DEPTH + 1500 } }),
    ),
    ...[0, DEPTH].map(y => createGrid({ start: { x: -1500, y }, end: { x: WIDTH + 1500, y } })),
    createSection({
      start: createPoint([-1500, 2200]),
      end: createPoint([WIDTH + 1500, 2200]),
      translate,
    }),
  ];
  commands.forEach(command => unwrapResult(editor.runTransaction(command)));
  return editor;
}

function addExteriorWalls(storey: StoreyBuilder): Record<'west' | 'north' | 'east' | 'south', Id> {
  const typeName = 'Brick cavity wall';
  return {
    west: storey.addWall(typeName, [0, 0], [0, DEPTH]),
    north: storey.addWall(typeName, [0, DEPTH], [WIDTH, DEPTH]),
    east: storey.addWall(typeName, [WIDTH, DEPTH], [WIDTH, 0]),
    south: storey.addWall(typeName, [WIDTH, 0], [0, 0]),
  };
}

function buildGroundFloor(storey: StoreyBuilder): void {
  const { west, north, east, south } = addExteriorWalls(storey);
  storey.addFloor('Insulated ground slab', [SLAB_OUTLINE]);
  storey.addWindows(WIDE_WINDOW, west, [2200, 6800]);
  storey.addWindows(WIDE_WINDOW, north, [2000, 9600]);
  storey.addWindows(NARROW_WINDOW, east, [2200, 6800]);
  storey.addWindows(WIDE_WINDOW, south, [10_000]);
  storey.addDoor('Glazed double door 1800 × 2400', south, 6600);
  storey.addDoor('Single door 1000 × 2100', south, 3600);

  storey.addDoor(DOOR, storey.addWall(PARTITION, [7200, 0], [7200, DEPTH]), 3600);
  storey.addDoor(DOOR, storey.addWall(PARTITION, [7200, 4800], [WIDTH, 4800]), 800);
  storey.addDoor(DOOR, storey.addWall(PARTITION, [9600, 4800], [9600, 0]), 1200);
  storey.addRoom('Living and kitchen', [3600, 4500], 'Gypsum board ceiling');
  storey.addRoom('Study', [9600, 7000], 'Acoustic grid ceiling');
  storey.addRoom('Hall', [8400, 3000], 'Gypsum board ceiling');
  storey.addRoom('Bath', [10_750, 1300], 'Acoustic grid ceiling');
}

function buildUpperFloor(storey: StoreyBuilder): void {
  const { west, north, east, south } = addExteriorWalls(storey);
  storey.addFloor('Tiled concrete floor', [SLAB_OUTLINE]);
  storey.addWindows(WIDE_WINDOW, west, [2200, 6800]);
  storey.addWindows(WIDE_WINDOW, north, [2000, 9600]);
  storey.addWindows(NARROW_WINDOW, east, [2200, 6800]);
  storey.addWindows(WIDE_WINDOW, south, [6600, 10_000]);
  storey.addWindows(NARROW_WINDOW, south, [3600]);

  const spineWall = storey.addWall(PARTITION, [7200, 0], [7200, DEPTH]);
  storey.addDoor(DOOR, spineWall, 3600, { isHandFlipped: true });
  storey.addDoor(DOOR, spineWall, 5100);
  storey.addWall(PARTITION, [0, 4350], [7200, 4350]);
  storey.addDoor(DOOR, storey.addWall(PARTITION, [7200, 6000], [WIDTH, 6000]), 800);
  storey.addRoom('Bedroom 1', [3600, 3000]);
  storey.addRoom('Bedroom 2', [3600, 6700]);
  storey.addRoom('Landing', [9600, 3600]);
  storey.addRoom('Bathroom', [9800, 7500]);
}
