import { setParameter, transformRecords } from '#features/editor/application';
import { getWallFootprint } from '#features/elements/domain';
import { createReflection } from '#shared/domain/geometry';
import { commitCommand } from '#test/builders/createTestEditor';
import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

/** The face at `shortFaceY` is 100 shorter at its start, and 200 at its end. */
function importMitredWall(shortFaceY) {
  const file = new IfcFixture();
  const outline = [
    [0, 0],
    [5000, 0],
    [4800, shortFaceY],
    [100, shortFaceY],
  ];
  file.addProduct('IFCWALL', { items: [file.addPrism(outline, 0, 3000)] });
  const { editor, listElements } = importFixture(file);
  const [wall] = listElements('wall');
  const listCorners = () =>
    getWallFootprint(editor.model, wall.id)[0][0]
      .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
      .sort();
  return { editor, wall, listCorners };
}

describe('a mitred wall without neighbours', () => {
  it.each([200, -200])('is editable with its short face at y = %d', y => {
    expect(importMitredWall(y).listCorners()).toEqual(['0,0', `100,${y}`, `4800,${y}`, '5000,0']);
  });

  it('keeps its outline when it is flipped', () => {
    const { editor, wall, listCorners } = importMitredWall(200);

    commitCommand(editor, setParameter([wall.id], 'flip', !wall.flip));

    expect(listCorners()).toEqual(['0,0', '100,200', '4800,200', '5000,0']);
  });

  it('is mirrored with its mitres', () => {
    const { editor, wall, listCorners } = importMitredWall(200);
    const plan = createReflection({ x: 0, y: 0 }, { x: 1, y: 0 });

    commitCommand(editor, transformRecords([wall.id], { plan, offsetZ: 0 }));

    expect(listCorners()).toEqual(['0,0', '100,-200', '4800,-200', '5000,0']);
  });
});
