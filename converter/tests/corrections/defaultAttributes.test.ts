import { IfcFixture } from '../IfcFixture';
import { measureProduct } from './measureProduct';

/** Maps a box of 500 × 100 × 300 with the operator `text`. */
function addMappedBox(file: IfcFixture, text: string): void {
  const box = file.addRepresentation('Body', [file.addBox([0, 0, 0], [500, 100, 300])]);
  const map = file.addEntity(`IFCREPRESENTATIONMAP(${file.addAxes([0, 0, 0])},${box})`);
  const item = file.addEntity(`IFCMAPPEDITEM(${map},${file.addEntity(text)})`);
  file.addProduct('IFCFURNITURE', { items: [item] });
}

test('an unset scale of a mapped item equals its first scale', () => {
  const file = new IfcFixture();
  const origin = file.addPoint([0, 0, 0]);
  addMappedBox(file, `IFCCARTESIANTRANSFORMATIONOPERATOR3DNONUNIFORM($,$,${origin},2.,$,$,3.)`);

  expect(measureProduct(file).max).toEqual([2 * 500, 2 * 100, 3 * 300]);
});

test.each([
  ['0.6,0.8,0.', { min: [-80, 0, 0], max: [300, 400 + 60, 300] }],
  ['-1.,0.,0.', { min: [-500, 0, 0], max: [0, 100, 300] }],
])('an unset Axis2 is the perpendicular of Axis1 (%s) nearest to +y', (ratios, expectedBounds) => {
  const file = new IfcFixture();
  const axis = file.addEntity(`IFCDIRECTION((${ratios}))`);
  const origin = file.addPoint([0, 0, 0]);
  addMappedBox(file, `IFCCARTESIANTRANSFORMATIONOPERATOR3D(${axis},$,${origin},$,$)`);

  expect(measureProduct(file)).toMatchObject(expectedBounds);
});

test('a 2D operator with only Axis1 rotates a profile', () => {
  const file = new IfcFixture();
  const axis = file.addEntity('IFCDIRECTION((0.6,0.8))');
  const origin = file.addPoint([0, 0]);
  const operator = file.addEntity(`IFCCARTESIANTRANSFORMATIONOPERATOR2D(${axis},$,${origin},$)`);
  const parent = file.addEntity('IFCRECTANGLEPROFILEDEF(.AREA.,$,$,1000.,200.)');
  const profile = file.addEntity(`IFCDERIVEDPROFILEDEF(.AREA.,$,${parent},${operator},$)`);
  const direction = file.addEntity('IFCDIRECTION((0.,0.,1.))');
  const item = file.addEntity(`IFCEXTRUDEDAREASOLID(${profile},$,${direction},300.)`);
  file.addProduct('IFCFURNITURE', { items: [item] });

  expect(measureProduct(file).max).toEqual([300 + 80, 400 + 60, 300]);
});

test('a 2D operator rotates and moves a mapped solid', () => {
  const file = new IfcFixture();
  const axis = file.addEntity('IFCDIRECTION((0.,1.))');
  const origin = file.addPoint([1000, 2000]);
  addMappedBox(file, `IFCCARTESIANTRANSFORMATIONOPERATOR2D(${axis},$,${origin},$)`);

  expect(measureProduct(file)).toMatchObject({ min: [900, 2000, 0], max: [1000, 2500, 300] });
});

test('an unset RefDirection is +y where Axis is +x', () => {
  const file = new IfcFixture();
  const axis = file.addEntity('IFCDIRECTION((1.,0.,0.))');
  const position = file.addEntity(`IFCAXIS2PLACEMENT3D(${file.addPoint([0, 0, 0])},${axis},$)`);
  const item = file.addEntity(`IFCBLOCK(${position},500.,100.,300.)`);
  file.addProduct('IFCFURNITURE', { items: [item] });

  expect(measureProduct(file)).toMatchObject({ min: [0, 0, 0], max: [300, 500, 100] });
});
