import { copyRecords, deleteRecords } from '#features/editor/application';
import { createTranslation } from '#shared/domain/geometry';
import { commitCommand } from '#test/builders/createTestEditor';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture, listLines, readSource } from './importFixture';

/** Returns the exported products by class, with the GlobalIds of their parents and hosts. */
function readExport(project) {
  const { products } = readSource(exportText(project));
  const findGlobalId = id => products.find(product => product.id === id)?.globalId;
  return (ifcClass: string) =>
    products
      .filter(product => product.ifcClass === ifcClass)
      .map(product => ({
        ...product,
        parent: findGlobalId(product.parentId),
        host: findGlobalId(product.hostId),
        setNames: product.propertySets.map(set => set.name),
      }));
}

function updateElement({ editor }, element, changes) {
  commitCommand(editor, transaction =>
    transaction.putRecord('elements', { ...element, ...changes }),
  );
}

function addAggregation(fixture: IfcFixture, whole: string, parts: string[]) {
  fixture.addRooted('IFCRELAGGREGATES', `$,$,${whole},(${parts})`);
}

function addAssembly(fixture: IfcFixture, parts: string[]) {
  const assembly = fixture.addProduct('IFCELEMENTASSEMBLY', { items: [], attributes: '$,$,$' });
  addAggregation(fixture, assembly, parts);
  return assembly;
}

describe('an imported stair of two members', () => {
  function importStair() {
    const fixture = new IfcFixture();
    const stair = fixture.addProduct('IFCSTAIR', { items: [], name: 'Escape stair' });
    const members = [0, 1000].map(y =>
      fixture.addProduct('IFCMEMBER', { items: [fixture.addBox([0, y, 0], [3000, y + 50, 300])] }),
    );
    addAggregation(fixture, stair, members);
    fixture.addPropertySet(stair, 'Pset_StairCommon', { NumberOfRiser: 'IFCINTEGER(17)' });
    return { ...importFixture(fixture), stairGuid: fixture.getGlobalId(stair) };
  }

  it('is exported once, with its GlobalId, name and properties', () => {
    const project = importStair();

    expect(readExport(project)('IfcStair')).toMatchObject([
      { globalId: project.stairGuid, name: 'Escape stair', setNames: ['Pset_StairCommon'] },
    ]);
  });

  it('aggregates its members', () => {
    const project = importStair();
    const member = { parent: project.stairGuid };

    expect(readExport(project)('IfcMember')).toMatchObject([member, member]);
  });

  it('does not pass its properties to its members', () => {
    expect(readExport(importStair())('IfcMember')[0].setNames).not.toContain('Pset_StairCommon');
  });

  it('is the only element that its storey contains', () => {
    const [line] = listLines(exportText(importStair()), 'IFCRELCONTAINEDINSPATIALSTRUCTURE');

    expect(line).toMatch(/,\(#\d+\),#\d+\);$/);
  });

  it.each([
    [1, 1],
    [2, 0],
  ])('with %i members deleted is exported %i times', (deletedCount, expectedCount) => {
    const project = importStair();
    const ids = project.listElements('mesh').map(({ id }) => id);

    commitCommand(project.editor, deleteRecords(ids.slice(0, deletedCount)));

    expect(readExport(project)('IfcStair')).toHaveLength(expectedCount);
  });

  it('does not aggregate the copy of a member', () => {
    const project = importStair();
    const [{ id }] = project.listElements('mesh');
    const plan = createTranslation({ x: 5000, y: 0 });

    commitCommand(project.editor, copyRecords([id], { plan, offsetZ: 0 }));

    expect(readExport(project)('IfcMember').filter(({ parent }) => !parent)).toHaveLength(1);
  });
});

describe('imported assemblies', () => {
  it('stay nested', () => {
    const fixture = new IfcFixture();
    const inner = addAssembly(fixture, [fixture.addWall()]);
    const outer = addAssembly(fixture, [inner]);

    expect(readExport(importFixture(fixture))('IfcElementAssembly')).toMatchObject([
      { globalId: fixture.getGlobalId(inner), parent: fixture.getGlobalId(outer) },
      { globalId: fixture.getGlobalId(outer), parent: undefined },
    ]);
  });

  it('that aggregate each other are exported without the cycle', () => {
    const fixture = new IfcFixture();
    const inner = addAssembly(fixture, [fixture.addWall()]);
    addAggregation(fixture, inner, [addAssembly(fixture, [inner])]);

    const assemblies = readExport(importFixture(fixture))('IfcElementAssembly');

    expect(assemblies.filter(({ parent }) => !parent)).toHaveLength(1);
  });
});

describe('a door in a wall that a triangular recess has made a mesh', () => {
  function importMeshWall() {
    const fixture = new IfcFixture();
    const wall = fixture.addWall();
    const door = fixture.addDoor(1000);
    const opening = fixture.addOpening(wall, fixture.addBox([1000, -50, 0], [1900, 250, 2100]));
    fixture.addRooted('IFCRELFILLSELEMENT', `$,$,${opening},${door}`);
    const outline = [
      [2500, -100],
      [4500, -100],
      [3500, 100],
    ];
    fixture.addOpening(wall, fixture.addPrism(outline, 1000, 2000));
    const [wallGuid, openingGuid] = [wall, opening].map(product => fixture.getGlobalId(product));
    return { ...importFixture(fixture), wallGuid, openingGuid };
  }

  it('still fills its opening', () => {
    const project = importMeshWall();

    expect(readExport(project)('IfcDoor')).toMatchObject([{ host: project.openingGuid }]);
  });

  it('leaves the wall voided by both openings', () => {
    const project = importMeshWall();
    const opening = { host: project.wallGuid };

    expect(readExport(project)('IfcOpeningElement')).toMatchObject([opening, opening]);
  });

  it('reopens with the same volume', () => {
    const expected = 5 * 0.2 * 3 - 0.9 * 0.2 * 2.1 - (1 * 0.1 * 1) / 2 + 0.9 * 0.05 * 2.1;

    const { getCubicMetres } = importFixture(exportText(importMeshWall()));

    expect(getCubicMetres('mesh')).toBeCloseTo(expected, 5);
  });

  it('fills nothing after it is moved away', () => {
    const project = importMeshWall();
    const door = project.listElements('mesh').find(mesh => mesh.representedCategory === 'door');

    updateElement(project, door, { point: { x: 1000, y: 3000 } });

    expect(readExport(project)('IfcDoor')).toMatchObject([{ host: undefined }]);
  });
});

describe('the opening of an editable floor', () => {
  function importFloor() {
    const fixture = new IfcFixture();
    const items = [fixture.addBox([0, 0, -200], [5000, 4000, 0])];
    const opening = fixture.addOpening(
      fixture.addProduct('IFCSLAB', { items }),
      fixture.addBox([1000, 1000, -300], [2000, 2000, 100]),
    );
    return { ...importFixture(fixture), openingGuid: fixture.getGlobalId(opening) };
  }

  it('keeps its GlobalId through two exports', () => {
    const project = importFloor();

    const openings = readExport(importFixture(exportText(project)))('IfcOpeningElement');

    expect(openings).toMatchObject([{ globalId: project.openingGuid }]);
  });

  it('is not exported after its hole is closed', () => {
    const project = importFloor();
    const [floor] = project.listElements('floor');

    updateElement(project, floor, { boundary: floor.boundary.slice(0, 1) });

    expect(readExport(project)('IfcOpeningElement')).toEqual([]);
  });
});

test('the opening of an editable wall keeps its properties', () => {
  const fixture = new IfcFixture();
  const box = fixture.addBox([1000, -50, 500], [1900, 250, 2100]);
  const opening = fixture.addOpening(fixture.addWall(), box);
  fixture.addPropertySet(opening, 'Services', { Trade: "IFCLABEL('Ventilation')" });

  expect(readExport(importFixture(fixture))('IfcOpeningElement')).toMatchObject([
    { setNames: ['Services'] },
  ]);
});

describe('a door with the tag 138062 and the mark D1', () => {
  function importDoor() {
    const fixture = new IfcFixture();
    const door = fixture.addProduct('IFCDOOR', {
      items: [fixture.addBox([0, 0, 0], [900, 50, 2100])],
      attributes: "'138062',$,$,$,$,$",
    });
    fixture.addPropertySet(door, 'Identity', { Mark: "IFCLABEL('D1')" });
    return importFixture(fixture);
  }

  it('keeps the tag through two exports', () => {
    const reopened = importFixture(exportText(importDoor()));

    expect(readExport(reopened)('IfcDoor')).toMatchObject([{ tag: '138062' }]);
  });

  it('reopens with the mark', () => {
    const { listElements } = importFixture(exportText(importDoor()));

    expect(listElements('mesh')[0].params.mark).toBe('D1');
  });
});

test('the shape of a site is exported as terrain', () => {
  const fixture = new IfcFixture();
  const items = [fixture.addBox([0, 0, -1000], [20_000, 20_000, 0])];
  fixture.addProduct('IFCSITE', { items, attributes: '$,$,$,$,$,$,$' });

  expect(readExport(importFixture(fixture))('IfcGeographicElement')).toMatchObject([
    { predefinedType: 'TERRAIN', hasBody: true },
  ]);
});

test('the report lists a part that has become the shape of its window', () => {
  const fixture = new IfcFixture();
  const items = [fixture.addBox([0, 0, 0], [1000, 20, 1000])];
  const pane = fixture.addProduct('IFCPLATE', { items });
  addAggregation(fixture, fixture.addProduct('IFCWINDOW', { items: [] }), [pane]);

  expect(importFixture(fixture).report.rows).toContainEqual({
    ifcClass: 'IfcPlate',
    outcome: 'mesh',
    reason: 'partOfShape',
    count: 1,
  });
});
