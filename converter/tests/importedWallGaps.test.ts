import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

test('a wall with a notch that has no opening element is editable', () => {
  const file = new IfcFixture();
  const body = file.addBox([0, 0, 0], [5000, 200, 3000]);
  const notch = file.addBox([1000, -50, 2500], [2000, 250, 3100]);
  const item = file.addEntity(`IFCBOOLEANRESULT(.DIFFERENCE.,${body},${notch})`);
  file.addProduct('IFCWALL', { items: [item] });

  expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(3 - 1 * 0.2 * 0.5);
});

test('a wall with overlapping openings is editable', () => {
  const file = new IfcFixture();
  const wall = file.addWall();
  file.addOpening(wall, file.addBox([1000, -50, 0], [2000, 250, 2000]));
  file.addOpening(wall, file.addBox([1500, -50, 1000], [3000, 250, 2000]));

  expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(3 - (2 + 1) * 0.2);
});
