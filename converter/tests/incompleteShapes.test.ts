import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

function listUnreadRows(addSecondItem) {
  const file = new IfcFixture();
  const items = [file.addBox([0, 0, 0], [1000, 1000, 1000]), addSecondItem(file)];
  file.addProduct('IFCFURNITURE', { items });
  return importFixture(file).report.rows.filter(row => row.outcome === 'unread');
}

describe('a product with two items', () => {
  it('is reported if one of them gives no mesh', () => {
    const addEmptyBrep = file =>
      file.addEntity(`IFCFACETEDBREP(${file.addEntity('IFCCLOSEDSHELL(())')})`);

    expect(listUnreadRows(addEmptyBrep)).toMatchObject([
      { ifcClass: 'IfcFurniture', reason: 'incompleteShape', count: 1 },
    ]);
  });

  it('is reported if one of them is a sectioned spine, which web-ifc lacks', () => {
    const addSpine = file => {
      const profile = file.addEntity('IFCRECTANGLEPROFILEDEF(.AREA.,$,$,200.,100.)');
      const ends = [
        [0, 0, 0],
        [0, 0, 2000],
      ];
      const segment = file.addEntity(
        `IFCCOMPOSITECURVESEGMENT(.CONTINUOUS.,.T.,${file.addPolyline(ends)})`,
      );
      const curve = file.addEntity(`IFCCOMPOSITECURVE((${segment}),.F.)`);
      const positions = ends.map(end => file.addAxes(end));
      return file.addEntity(`IFCSECTIONEDSPINE(${curve},(${profile},${profile}),(${positions}))`);
    };

    expect(listUnreadRows(addSpine)).toMatchObject([{ reason: 'incompleteShape' }]);
  });

  it('is not reported if both are read', () => {
    expect(listUnreadRows(file => file.addBox([0, 0, 1000], [500, 500, 1500]))).toEqual([]);
  });
});

test('a dome whose face lies on a spherical surface is reported', () => {
  const file = new IfcFixture();
  const axes = file.addAxes([0, 0, 0]);
  const vertex = file.addEntity(`IFCVERTEXPOINT(${file.addPoint([500, 0, 0])})`);
  const circle = file.addEntity(`IFCCIRCLE(${axes},500.)`);
  const rim = file.addEntity(`IFCEDGECURVE(${vertex},${vertex},${circle},.T.)`);
  const addFace = (surface: string, sense: string) => {
    const edge = file.addEntity(`IFCORIENTEDEDGE(*,*,${rim},${sense})`);
    const bound = file.addEntity(
      `IFCFACEOUTERBOUND(${file.addEntity(`IFCEDGELOOP((${edge}))`)},.T.)`,
    );
    return file.addEntity(`IFCADVANCEDFACE((${bound}),${file.addEntity(surface)},${sense})`);
  };
  const faces = [
    addFace(`IFCPLANE(${axes})`, '.F.'),
    addFace(`IFCSPHERICALSURFACE(${axes},500.)`, '.T.'),
  ];
  const shell = file.addEntity(`IFCCLOSEDSHELL((${faces}))`);
  file.addProduct('IFCFURNITURE', { items: [file.addEntity(`IFCADVANCEDBREP(${shell})`)] });

  expect(importFixture(file).report.rows).toContainEqual(
    expect.objectContaining({ reason: 'incompleteShape' }),
  );
});

test('an opening whose body gives no mesh is reported, because its wall stays uncut', () => {
  const file = new IfcFixture();
  const emptyBrep = file.addEntity(`IFCFACETEDBREP(${file.addEntity('IFCCLOSEDSHELL(())')})`);
  file.addOpening(file.addWall(), emptyBrep);

  expect(importFixture(file).report.rows).toContainEqual(
    expect.objectContaining({ ifcClass: 'IfcOpeningElement', outcome: 'unread' }),
  );
});
