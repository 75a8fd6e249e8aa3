import { moveRecords } from '#test/builders/commands';
import { commitCommand } from '#test/builders/createTestEditor';
import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

test('an imported floor follows the wall on its edge', () => {
  const file = new IfcFixture();
  file.addWall();
  file.addProduct('IFCSLAB', { items: [file.addBox([0, 0, -200], [5000, 4000, 0])] });
  const { editor, listElements, getCubicMetres } = importFixture(file);

  commitCommand(editor, moveRecords([listElements('wall')[0].id], [0, -1000]));

  expect(getCubicMetres('floor')).toBeCloseTo(5 * 5 * 0.2, 5);
});
