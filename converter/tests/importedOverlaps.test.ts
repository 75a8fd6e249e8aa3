import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

test('a wall that overlaps a column is editable', () => {
  const file = new IfcFixture();
  file.addWall();
  file.addProduct('IFCCOLUMN', { items: [file.addBox([2000, -50, 0], [2300, 250, 3000])] });

  expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(3);
});

test("a wall that reaches into its neighbour's opening is editable", () => {
  const file = new IfcFixture();
  file.addDoor(1000, file.addWall());
  file.addProduct('IFCWALL', { items: [file.addBox([1500, 100, 0], [1600, 3000, 3000])] });

  expect(importFixture(file).listElements('wall')).toHaveLength(2);
});
