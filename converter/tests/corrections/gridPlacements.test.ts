import { IfcFixture } from '../IfcFixture';
import { importFixture, readSource } from '../importFixture';
import { measureProduct } from './measureProduct';

/** The grid lies at z = 500. Its first axis runs in +y at x = 3000, and its second in +x at y = 4000. */
function createGrid({ sameSense = '.T.' } = {}) {
  const file = new IfcFixture();
  const addAxis = (start: number[], end: number[]) =>
    file.addEntity(`IFCGRIDAXIS('A',${file.addPolyline([start, end])},${sameSense})`);
  const axes = [addAxis([3000, 0], [3000, 9000]), addAxis([0, 4000], [9000, 4000])];
  const gridPlacement = file.addEntity(`IFCLOCALPLACEMENT($,${file.addAxes([0, 0, 500])})`);
  file.addRooted('IFCGRID', `$,$,$,${gridPlacement},$,(${axes[0]}),(${axes[1]}),$,$`);

  const addIntersection = (offsets = '0.,0.', intersectingAxes = axes) =>
    file.addEntity(`IFCVIRTUALGRIDINTERSECTION((${intersectingAxes}),(${offsets}))`);
  const addColumn = (location: string, { direction = '$', name = 'Column' } = {}) =>
    file.addProduct('IFCCOLUMN', {
      items: [file.addBox([0, 0, 0], [400, 200, 3000])],
      placement: file.addEntity(`IFCGRIDPLACEMENT(${location},${direction})`),
      name,
    });
  return { file, axes, addIntersection, addColumn };
}

describe('a product on a grid placement', () => {
  it('starts at the intersection, along the first axis', () => {
    const { file, addIntersection, addColumn } = createGrid();
    addColumn(addIntersection());

    expect(measureProduct(file)).toMatchObject({ min: [2800, 4000, 500], max: [3000, 4400, 3500] });
  });

  it.each([
    ['.T.', { x: 2900, y: 4020, z: 503 }],
    ['.F.', { x: 3100, y: 3980, z: 503 }],
  ])('is offset to the left of axes whose SameSense is %s', (sameSense, expectedOrigin) => {
    const { file, addIntersection, addColumn } = createGrid({ sameSense });
    addColumn(addIntersection('100.,20.,3.'));

    expect(readSource(file).products[0].placement.origin).toEqual(expectedOrigin);
  });

  it('turns to an explicit direction', () => {
    const { file, addIntersection, addColumn } = createGrid();
    addColumn(addIntersection(), { direction: file.addEntity('IFCDIRECTION((1.,0.))') });

    expect(measureProduct(file).max).toEqual([3400, 4200, 3500]);
  });

  it('turns towards a second intersection', () => {
    const { file, addIntersection, addColumn } = createGrid();
    addColumn(addIntersection(), { direction: addIntersection('1000.,0.') });

    expect(measureProduct(file).min).toEqual([2600, 3800, 500]);
  });

  it('keeps the escaped characters of its name', () => {
    const { file, addIntersection, addColumn } = createGrid();
    addColumn(addIntersection(), { name: "St\\X2\\00FC\\X0\\tze 8'' \\\\" });

    expect(readSource(file).products[0].name).toBe("Stütze 8' \\");
  });

  it('is reported as unread if the axes do not intersect', () => {
    const { file, axes, addIntersection, addColumn } = createGrid();
    addColumn(addIntersection('0.,0.', [axes[0], axes[0]]));

    expect(importFixture(file).report.rows).toContainEqual(
      expect.objectContaining({ ifcClass: 'IfcColumn', outcome: 'unread' }),
    );
  });
});
