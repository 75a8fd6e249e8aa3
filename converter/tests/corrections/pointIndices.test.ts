import { IfcFixture } from '../IfcFixture';
import { readSource } from '../importFixture';
import { measureProduct } from './measureProduct';

/** The last four points are the corners of a tetrahedron. */
const POINTS = '(900.,900.,900.),(0.,0.,0.),(100.,0.,0.),(0.,200.,0.),(0.,0.,300.)';
const FACES = ['(1,3,2)', '(1,2,4)', '(2,3,4)', '(3,1,4)'];
const VOLUME = (100 * 200 * 300) / 6;

function addTriangles(file: IfcFixture, pointIndices: string): void {
  const points = file.addEntity(`IFCCARTESIANPOINTLIST3D((${POINTS}))`);
  const faceSet = `IFCTRIANGULATEDFACESET(${points},$,.T.,(${FACES}),(${pointIndices}))`;
  file.addProduct('IFCFURNITURE', { items: [file.addEntity(faceSet)] });
}

describe('PnIndex', () => {
  it('selects the points of a triangulated face set', () => {
    const file = new IfcFixture();
    addTriangles(file, '2,3,4,5');

    expect(measureProduct(file).volume).toBeCloseTo(VOLUME);
  });

  it('selects the points of a polygonal face set', () => {
    const file = new IfcFixture();
    const points = file.addEntity(`IFCCARTESIANPOINTLIST3D((${POINTS}))`);
    const faces = FACES.map(face => file.addEntity(`IFCINDEXEDPOLYGONALFACE(${face})`));
    const faceSet = file.addEntity(`IFCPOLYGONALFACESET(${points},.T.,(${faces}),(2,3,4,5))`);
    file.addProduct('IFCFURNITURE', { items: [faceSet] });

    expect(measureProduct(file).volume).toBeCloseTo(VOLUME);
  });

  it('is found at the end of a long file', () => {
    const file = new IfcFixture();
    for (let index = 0; index < 5000; index++) {
      file.addEntity('IFCCARTESIANPOINT((0.,0.,0.))');
    }
    addTriangles(file, '2,3,4,5');

    expect(measureProduct(file).volume).toBeCloseTo(VOLUME);
  });

  it('gives no shape if an index is out of range', () => {
    const file = new IfcFixture();
    addTriangles(file, '2,3,4,6');

    expect(readSource(file).products[0]).toMatchObject({ hasBody: true, parts: [] });
  });
});
