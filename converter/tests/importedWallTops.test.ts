import { IfcFixture } from './IfcFixture';
import { exportText, importFixture } from './importFixture';

test('a wall of which a roof clips only a corner is editable', () => {
  const file = new IfcFixture();
  const wall = file.addBox([0, 0, 0], [5000, 200, 2500]);
  const roof = file.addBox([-500, -500, 0], [5500, 700, 4000]);
  file.addProduct('IFCWALL', { items: [file.clipAtSlope(wall, 'below')] });
  file.addProduct('IFCROOF', { items: [file.clipAtSlope(roof, 'above')] });

  expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo((5 * 2.5 - (2.5 * 0.5) / 2) * 0.2);
});

describe.each([
  ['top', 'below', 5 * 2.5 * 0.2],
  ['base', 'above', 5 * 1.5 * 0.2],
] as const)('a wall with a sloped %s and no roof', (_name, keptSide, expected) => {
  function importWall() {
    const file = new IfcFixture();
    const body = file.addBox([0, 0, 0], [5000, 200, 4000]);
    file.addProduct('IFCWALL', { items: [file.clipAtSlope(body, keptSide)] });
    return importFixture(file);
  }

  it('is editable', () => {
    expect(importWall().getCubicMetres('wall')).toBeCloseTo(expected, 4);
  });

  it('reopens editable', () => {
    expect(importFixture(exportText(importWall())).getCubicMetres('wall')).toBeCloseTo(expected, 4);
  });
});

test('a wall whose opening has a sloped head keeps a level top', () => {
  const file = new IfcFixture();
  const box = file.addBox([1000, -50, 1000], [2000, 250, 2900]);
  file.addOpening(file.addWall(), file.clipAtSlope(box, 'below'));

  const { listElements, getCubicMetres } = importFixture(file);

  expect(listElements('wall')[0].profile).toBeUndefined();
  expect(getCubicMetres('wall')).toBeCloseTo(3 - 1.3 * 0.2, 4);
});
