import fc from 'fast-check';
import { deleteRecords } from '#features/editor/application';
import { createLineElement, createWall } from '#features/elements/application';
import { findEnclosure, findRoomEnclosure, getWallFootprint } from '#features/elements/domain';
import {
  getBoundsCorners,
  getRegionArea,
  isPointInRegion,
  subtractRegions,
  weldRegions,
} from '#shared/domain/geometry';
import { moveRecords } from '#test/builders/commands';
import { commitCommand, createColdModel, createTestEditor } from '#test/builders/createTestEditor';
import { addRoom } from '#test/builders/elements';
import { addWall, addWallRectangle } from '#test/builders/walls';

const coordinateArbitrary = fc.integer({ min: 0, max: 8 }).map(step => step * 1500);
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
const baseLineArbitrary = fc.tuple(pointArbitrary, pointArbitrary);
const wallArbitrary = fc.record({
  levelId: fc.constant('level-1'),
  baseLine: baseLineArbitrary,
  typeId: fc.constantFrom('wall-100', 'wall-300', 'wall-cavity'),
});

const editArbitrary = fc.record({
  kind: fc.constantFrom('addWall', 'addSeparator', 'move', 'previewMove', 'delete', 'undo'),
  wall: wallArbitrary,
  targetIndex: fc.nat(),
  distance: fc.integer({ min: -900, max: 900 }),
});

function applyEdit(editor, { kind, wall, targetIndex, distance }) {
  const ids = editor.model
    .listRecords('elements')
    .filter(element => element.category !== 'room')
    .map(({ id }) => id)
    .sort();
  const targetId = ids[targetIndex % ids.length];
  const move = moveRecords([targetId], [distance, distance]);
  const actions = {
    addWall: () => editor.runTransaction(createWall(wall)),
    addSeparator: () =>
      editor.runTransaction(createLineElement({ ...wall, category: 'roomSeparator' })),
    move: () => editor.runTransaction(move),
    previewMove: () => editor.previewTransaction(move, ({ model }) => listRoomAreas(model)),
    delete: () => editor.runTransaction(deleteRecords([targetId])),
    undo: () => editor.undo(),
  };
  actions[kind]();
}

function listRoomAreas(model) {
  return model
    .listRecords('elements')
    .filter(element => element.category === 'room')
    .map(room => findRoomEnclosure(model, room.id)?.area);
}

/** A row of rooms that are 4000 apart, between two long walls. */
function createRoomRow(roomCount, depth) {
  const editor = createTestEditor();
  addWallRectangle(editor, [0, 0], [roomCount * 4000, depth]);
  const offsets = Array.from({ length: roomCount }, (_value, index) => index * 4000);
  const partitionIds = offsets.slice(1).map(x => addWall(editor, [x, 0], [x, depth]));
  return { editor, partitionIds, roomIds: offsets.map(x => addRoom(editor, [x + 2222, 2111])) };
}

describe('room enclosures', () => {
  it('equal those of a cold model after random edits', () => {
    fc.assert(
      fc.property(fc.array(editArbitrary, { minLength: 3, maxLength: 6 }), edits => {
        const { editor } = createRoomRow(3, 12000);
        for (const edit of edits) {
          applyEdit(editor, edit);

          expect(listRoomAreas(editor.model)).toEqual(listRoomAreas(createColdModel(editor)));
        }
      }),
      { numRuns: 40 },
    );
  });

  it('have the area that polygon clipping leaves between random walls', () => {
    const point = { x: 5321, y: 6789 };
    const site = [getBoundsCorners({ minX: -1e5, minY: -1e5, maxX: 1e5, maxY: 1e5 })];
    fc.assert(
      fc.property(fc.array(wallArbitrary, { minLength: 3, maxLength: 9 }), walls => {
        const editor = createTestEditor();
        const { model } = editor;
        addWallRectangle(editor, [0, 0], [12000, 12000]);
        walls.forEach(wall => editor.runTransaction(createWall(wall)));

        const area = findEnclosure(model, 'level-1', point)?.area ?? 0;

        const footprints = model
          .listRecords('elements')
          .flatMap(({ id }) => getWallFootprint(model, id));
        const spaces = subtractRegions([site], weldRegions(footprints));
        const expectedRegion = spaces.find(region => isPointInRegion(point, region)) ?? [];
        expect(area / 1e6).toBeCloseTo(getRegionArea(expectedRegion) / 1e6, 2);
      }),
      { numRuns: 100 },
    );
  });

  it('stay cached far from a moved partition, also along the same long walls', () => {
    const { editor, partitionIds, roomIds } = createRoomRow(12, 5000);
    const enclosure = findRoomEnclosure(editor.model, roomIds[8]);

    commitCommand(editor, moveRecords([partitionIds[3]], [500, 0]));

    expect(findRoomEnclosure(editor.model, roomIds[8]) === enclosure).toBe(true);
  });
});
