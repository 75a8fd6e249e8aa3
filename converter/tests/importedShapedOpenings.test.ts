import { setParameter } from '#features/editor/application';
import { commitCommand } from '#test/builders/createTestEditor';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture, listLines } from './importFixture';

/** In elevation. It has 0.8 m², and its high side is at the larger x. */
const TRAPEZOID = [
  [1000, 1000],
  [2000, 1000],
  [2000, 2100],
  [1000, 1500],
];

/** Extrudes `profile`, whose y is the elevation, from y = `maxY` to `minY`. */
function addCrossPrism(file, profile, minY, maxY) {
  const [normal, xAxis, direction] = ['0.,-1.,0.', '1.,0.,0.', '0.,0.,1.'].map(ratios =>
    file.addEntity(`IFCDIRECTION((${ratios}))`),
  );
  const axes = file.addEntity(
    `IFCAXIS2PLACEMENT3D(${file.addPoint([0, maxY, 0])},${normal},${xAxis})`,
  );
  return file.addEntity(`IFCEXTRUDEDAREASOLID(${profile},${axes},${direction},${maxY - minY}.)`);
}

function addPolygon(file, points) {
  const curve = file.addPolyline([...points, points[0]]);
  return file.addEntity(`IFCARBITRARYCLOSEDPROFILEDEF(.AREA.,$,${curve})`);
}

/** The wall is 5000 × 200 × 3000 before `clipWall`. */
function createWallWithWindow(points, clipWall = (_file, body) => body) {
  const file = new IfcFixture();
  const body = clipWall(file, file.addBox([0, 0, 0], [5000, 200, 3000]));
  const wall = file.addProduct('IFCWALL', { items: [body] });
  const profile = addPolygon(file, points);
  const opening = file.addOpening(wall, addCrossPrism(file, profile, -50, 250));
  const window = file.addProduct('IFCWINDOW', { items: [addCrossPrism(file, profile, 80, 120)] });
  file.addRooted('IFCRELFILLSELEMENT', `$,$,${opening},${window}`);
  return file;
}

describe('an imported opening that is not a rectangle', () => {
  it('leaves its wall and its window editable', () => {
    const { listElements } = importFixture(createWallWithWindow(TRAPEZOID));

    expect([listElements('wall').length, listElements('window').length]).toEqual([1, 1]);
  });

  it('can be a circle without a window', () => {
    const file = new IfcFixture();
    const centre = file.addEntity(`IFCAXIS2PLACEMENT2D(${file.addPoint([2000, 1500])},$)`);
    const circle = file.addEntity(`IFCCIRCLEPROFILEDEF(.AREA.,$,${centre},500.)`);
    file.addOpening(file.addWall(), addCrossPrism(file, circle, -50, 250));

    expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(3 - 0.2 * Math.PI * 0.25, 2);
  });

  it('stretches with the width of its window', () => {
    const { editor, listElements, getCubicMetres } = importFixture(createWallWithWindow(TRAPEZOID));

    commitCommand(editor, setParameter([listElements('window')[0].id], 'width', 1500));

    expect(getCubicMetres('wall')).toBeCloseTo(3 - 0.2 * 1.2, 5);
  });

  it('fits under a sloped top that cuts a corner of its bounding rectangle', () => {
    // The top is at 2200 over the low side of the window, and at 2400 over its high side.
    const points = [...TRAPEZOID.slice(0, 2), [2000, 2300], [1000, 2100]];
    const file = createWallWithWindow(points, (ifc, body) => ifc.clipAtSlope(body, 'below'));

    expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(0.2 * (12.5 - 1.2), 4);
  });

  it('keeps its shape through an export', () => {
    const text = exportText(importFixture(createWallWithWindow(TRAPEZOID)));

    expect(importFixture(text).getCubicMetres('wall')).toBeCloseTo(3 - 0.2 * 0.8, 5);
  });

  it('leaves the exported wall a swept solid', () => {
    const file = new IfcFixture();
    file.addOpening(file.addWall(), addCrossPrism(file, addPolygon(file, TRAPEZOID), -50, 250));

    expect(listLines(exportText(importFixture(file)), 'IFCEXTRUDEDAREASOLID')).toHaveLength(2);
  });
});
