import { moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addOpening, addRoom, addRoomSeparator, getParameterValue } from '#test/builders/elements';
import { addWall, addWallRectangle, getBaseLineEnds } from '#test/builders/walls';

const UNJOINED = { joinTypes: ['none', 'none'] };
const IFC_DATA = { guid: null, className: 'IfcWall', name: '', typeName: '', propertySets: [] };

/** The inner faces are at x = 100 and 3900, and at y = 100 and 2900. */
function createRectangle() {
  const editor = createTestEditor();
  const [southId] = addWallRectangle(editor, [0, 0], [4000, 3000]);
  return { editor, southId };
}

describe('moving a wall', () => {
  it('stretches an imported partition that has no join', () => {
    const { editor, southId } = createRectangle();
    const partitionId = addWall(editor, [2000, 100], [2000, 2900], { ...UNJOINED, ifc: IFC_DATA });

    commitCommand(editor, moveRecords([southId], [0, -500]));

    expect(getBaseLineEnds(editor, partitionId)[0]).toEqual([2000, -400]);
  });

  it('leaves a drawn partition that has no join', () => {
    const { editor, southId } = createRectangle();
    const partitionId = addWall(editor, [2000, 100], [2000, 2900], UNJOINED);

    commitCommand(editor, moveRecords([southId], [0, -500]));

    expect(getBaseLineEnds(editor, partitionId)[0]).toEqual([2000, 100]);
  });

  it.each([-500, 500])('by %d keeps a corner at which it butts against the other wall', x => {
    const editor = createTestEditor();
    const southId = addWall(editor, [-100, 0], [4000, 0]);
    const westId = addWall(editor, [0, 100], [0, 3000]);

    commitCommand(editor, moveRecords([westId], [x, 0]));

    expect(getBaseLineEnds(editor, southId)[0]).toEqual([x - 100, 0]);
  });

  it('does not shorten the other wall of such a corner if a third wall needs its end', () => {
    const editor = createTestEditor();
    const southId = addWall(editor, [-100, 0], [4000, 0]);
    const westId = addWall(editor, [0, 100], [0, 3000]);
    addWall(editor, [0, -100], [0, -3000]);

    commitCommand(editor, moveRecords([westId], [500, 0]));

    expect(getBaseLineEnds(editor, southId)[0]).toEqual([-100, 0]);
  });

  it.each([
    ['recess', { side: 'left', depth: 40 }],
    ['notch', undefined],
  ])('takes along the %s at the end of an imported partition', (_name, recess) => {
    const { editor, southId } = createRectangle();
    const partitionId = addWall(editor, [2000, 100], [2000, 2900], { ifc: IFC_DATA });
    const notchId = addOpening(editor, partitionId, 25, { width: 50, recess });

    commitCommand(editor, moveRecords([southId], [0, 500]));

    expect(editor.model.getRecord('elements', notchId)).toMatchObject({
      offsetAlong: 25,
      width: 50,
    });
  });

  it('stretches a room separator that ends at it', () => {
    const { editor, southId } = createRectangle();
    addRoomSeparator(editor, [2100, 100], [2100, 2900]);
    const roomId = addRoom(editor, [1000, 1000]);

    commitCommand(editor, moveRecords([southId], [0, -500]));

    expect(getParameterValue(editor.model, roomId, 'area')).toBeCloseTo(2000 * 3300);
  });
});
