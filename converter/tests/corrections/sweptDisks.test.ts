import { IfcFixture } from '../IfcFixture';
import { readSource } from '../importFixture';
import { measureProduct } from './measureProduct';

/** Of a polygon of 24 sides with a radius of 20. */
const DISK_AREA = 12 * 20 ** 2 * Math.sin(Math.PI / 12);

/** Adds a bar that runs 1000 along x and then 500 up. `attributes` follow `InnerRadius`. */
function createBar(className: string, attributes: string) {
  const file = new IfcFixture();
  const directrix = file.addPolyline([
    [0, 0, 0],
    [1000, 0, 0],
    [1000, 0, 500],
  ]);
  const solid = file.addEntity(`${className}(${directrix},20.,$,${attributes})`);
  file.addProduct('IFCMEMBER', { items: [solid] });
  return { file, solid };
}

describe('a swept disk', () => {
  it('follows its whole directrix if its parameters are 0 and 1', () => {
    const { file } = createBar('IFCSWEPTDISKSOLID', '0.,1.');

    expect(measureProduct(file).max).toEqual([1020, 20, 500]);
  });

  it('is trimmed if it starts inside its directrix', () => {
    const { file } = createBar('IFCSWEPTDISKSOLID', '0.25,0.75');

    expect(measureProduct(file)).toMatchObject({ min: [250, -20, -20], max: [750, 20, 20] });
  });
});

describe('a polygonal swept disk', () => {
  it.each([
    { filletRadius: '$', expectedLength: 1500 },
    { filletRadius: '200.', expectedLength: 800 + 100 * Math.PI + 300 },
    { filletRadius: '900.', expectedLength: 500 + 250 * Math.PI },
  ])(
    'is $expectedLength long with a FilletRadius of $filletRadius',
    ({ filletRadius, expectedLength }) => {
      const { file } = createBar('IFCSWEPTDISKSOLIDPOLYGONAL', `$,$,${filletRadius}`);

      expect(measureProduct(file).volume / DISK_AREA).toBeCloseTo(expectedLength, -1);
    },
  );

  it('keeps its colour', () => {
    const { file, solid } = createBar('IFCSWEPTDISKSOLIDPOLYGONAL', '$,$,200.');
    const shading = file.addEntity(
      `IFCSURFACESTYLESHADING(${file.addEntity('IFCCOLOURRGB($,1.,0.,0.)')},0.)`,
    );
    const style = file.addEntity(`IFCSURFACESTYLE($,.BOTH.,(${shading}))`);
    file.addEntity(`IFCSTYLEDITEM(${solid},(${style}),$)`);

    expect(readSource(file).products[0].parts[0].colour).toMatch(/^#ff0000$/i);
  });
});
