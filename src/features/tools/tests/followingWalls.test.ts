import { moveRecords } from '#test/builders/commands';
import { addLibraryFamily } from '#test/builders/components';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { getSolidBounds } from '#test/builders/structure';
import { addWallRectangle } from '#test/builders/walls';

describe.each(['floor', 'ceiling', 'component'])('a %s that is placed with its tool', category => {
  it('follows the wall beside it', () => {
    const driver = createTestDriver({ mmPerPoint: 10 });
    const { editor } = driver;
    addLibraryFamily(editor, 'sofa');
    addWallRectangle(editor, [0, 0], [6000, 4000]);
    const eastWall = driver
      .listElements('wall')
      .find(wall => wall.baseLine.every(({ x }) => x === 6000));
    driver.session.activateTool(category);
    driver.tapPoints([5600, 2000]);
    const [{ id }] = driver.listElements(category);
    const previousMaxX = getSolidBounds(editor, id).maxX;

    commitCommand(editor, moveRecords([eastWall.id], [1000, 0]));

    expect(getSolidBounds(editor, id).maxX - previousMaxX).toBeCloseTo(1000);
  });
});
