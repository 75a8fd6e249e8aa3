import { IfcFixture } from './IfcFixture';
import { exportText, importFixture, listLines } from './importFixture';

/** The door is 900 × 2100, and its reveal is 1000 × 2150 and 80 deep. */
function importDoorWithReveal() {
  const file = new IfcFixture();
  const opening = file.addProduct('IFCOPENINGELEMENT', {
    items: [
      file.addBox([1000, 80, 0], [1900, 250, 2100]),
      file.addBox([950, -50, 0], [1950, 80, 2150]),
    ],
  });
  file.addRooted('IFCRELVOIDSELEMENT', `$,$,${file.addWall()},${opening}`);
  file.addRooted('IFCRELFILLSELEMENT', `$,$,${opening},${file.addDoor(1000)}`);
  return importFixture(file);
}

test('an opening of partial depth becomes a recess with its GlobalId', () => {
  const file = new IfcFixture();
  const opening = file.addOpening(file.addWall(), file.addBox([1000, -50, 500], [2000, 60, 1500]));

  expect(importFixture(file).listElements('opening')).toMatchObject([
    { recess: { depth: expect.closeTo(60) }, ifc: { guid: file.getGlobalId(opening) } },
  ]);
});

test('a wall with a rebate that has no opening element is editable', () => {
  const file = new IfcFixture();
  file.addProduct('IFCWALL', {
    items: [file.addBox([0, 0, 0], [5000, 80, 3000]), file.addBox([0, 80, 0], [5000, 200, 2800])],
  });

  expect(importFixture(file).getCubicMetres('wall')).toBeCloseTo(3 - 5 * 0.12 * 0.2, 5);
});

test('an L-shaped wall stays a mesh', () => {
  const file = new IfcFixture();
  file.addProduct('IFCWALL', {
    items: [file.addBox([0, 0, 0], [5000, 200, 3000]), file.addBox([0, 200, 0], [200, 2000, 3000])],
  });

  expect(importFixture(file).listElements('mesh')).toHaveLength(1);
});

describe('a door with a reveal', () => {
  const WALL_VOLUME = 3 - 0.9 * 2.1 * 0.12 - 1 * 2.15 * 0.08;

  it('has the size of the hole through the wall', () => {
    const [door] = importDoorWithReveal().listElements('door');

    expect([door.width, door.height].map(Math.round)).toEqual([900, 2100]);
  });

  it('is exported with one recess', () => {
    const lines = listLines(exportText(importDoorWithReveal()), 'IFCOPENINGELEMENT');

    expect(lines.filter(line => line.includes('.RECESS.'))).toHaveLength(1);
  });

  it("counts once in the exported wall's gross volume", () => {
    const lines = listLines(exportText(importDoorWithReveal()), 'IFCQUANTITYVOLUME');

    expect(lines.join()).toContain("'GrossVolume',$,$,3.,");
  });

  it('reopens in an editable wall', () => {
    const reopened = importFixture(exportText(importDoorWithReveal()));

    expect(reopened.getCubicMetres('wall')).toBeCloseTo(WALL_VOLUME, 5);
  });
});
