import { IfcFixture } from '../IfcFixture';
import { importFixture } from '../importFixture';

test('a boxed half space clips a wall', () => {
  const file = new IfcFixture();
  const plane = file.addEntity(`IFCPLANE(${file.addAxes([0, 0, 2000])})`);
  const corner = file.addEntity('IFCCARTESIANPOINT((0.,0.,0.))');
  const box = file.addEntity(`IFCBOUNDINGBOX(${corner},6000.,6000.,6000.)`);
  const halfSpace = file.addEntity(`IFCBOXEDHALFSPACE(${plane},.F.,${box})`);
  const body = file.addBox([0, 0, 0], [5000, 200, 3000]);
  const item = file.addEntity(`IFCBOOLEANCLIPPINGRESULT(.DIFFERENCE.,${body},${halfSpace})`);
  file.addProduct('IFCWALL', { items: [item] });

  expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(5 * 0.2 * 2);
});
