import { findRoomEnclosure, getElementGeometry } from '#features/elements/domain';
import { createRoomRow } from '#test/builders/buildings/createRoomRow';
import { createColdModel } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';

describe('moving a partition', () => {
  it('rebuilds only the plaster on its two sides in a long wall', () => {
    const { editor, outerWallIds, partitionIds, moveWall } = createRoomRow();
    const previousSolids = getElementGeometry(editor.model, outerWallIds[0]).solids;

    moveWall(partitionIds[2], 100);

    const { solids } = getElementGeometry(editor.model, outerWallIds[0]);
    expect(solids.filter(part => !previousSolids.includes(part))).toHaveLength(2);
  });

  it('gives a long wall the solids of a cold build', () => {
    const { editor, outerWallIds, partitionIds, moveWall } = createRoomRow(0.5);
    getElementGeometry(editor.model, outerWallIds[0]);

    moveWall(partitionIds[2], 100);

    expect(getElementGeometry(editor.model, outerWallIds[0])).toEqual(
      getElementGeometry(createColdModel(editor), outerWallIds[0]),
    );
  });
});

describe('a new wall', () => {
  it('keeps the enclosure of a room that it passes outside', () => {
    const { editor, roomIds } = createRoomRow();
    const enclosure = findRoomEnclosure(editor.model, roomIds[0]);

    addWall(editor, [0, -1000], [4000, -1000]);

    expect(findRoomEnclosure(editor.model, roomIds[0])).toBe(enclosure);
  });

  it('reduces the area of a room in which it stands free', () => {
    const { editor, roomIds } = createRoomRow();
    const { area } = findRoomEnclosure(editor.model, roomIds[0]);

    addWall(editor, [1000, 1000], [3000, 1000]);

    expect(findRoomEnclosure(editor.model, roomIds[0]).area).toBeCloseTo(area - 2000 * 200);
  });
});
