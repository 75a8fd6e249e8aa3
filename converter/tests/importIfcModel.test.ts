import { findRoomEnclosure, getElementGeometry, readPropertySets } from '#features/elements/domain';
import { importIfcReference } from '#features/ifc/domain';
import { createSequentialId } from '#test/builders/createTestEditor';
import { IfcFixture } from './IfcFixture';
import { importFixture, readSource } from './importFixture';

test.each([1, 304.8, 1000])('rebuilds a wall and its door in a unit of %d mm', unitFactor => {
  const fixture = new IfcFixture({ unitFactor, storeyOrigin: [0, 0, 3000] });
  fixture.addDoor(1000, fixture.addWall());

  const { listElements, getCubicMetres } = importFixture(fixture);

  expect(getCubicMetres('wall')).toBeCloseTo((5 * 3 - 0.9 * 2.1) * 0.2, 4);
  expect(listElements('door')).toMatchObject([
    { width: expect.closeTo(900), sillHeight: expect.closeTo(0) },
  ]);
});

test('turns a storey into a level with a plan', () => {
  const { model } = importFixture(new IfcFixture({ unitFactor: 1000, storeyOrigin: [0, 0, 3000] }));

  expect(model.listRecords('levels')).toMatchObject([{ name: 'Ground', elevation: 3000 }]);
  expect(model.listRecords('views')).toContainEqual(
    expect.objectContaining({ kind: 'plan', name: 'Ground' }),
  );
});

test('keeps a wall with a triangular recess as an exact mesh, and reports why', () => {
  const fixture = new IfcFixture();
  const outline = [
    [950, -40],
    [1150, -40],
    [1050, 40],
  ];
  fixture.addOpening(fixture.addWall(), fixture.addPrism(outline, 1000, 1100));

  const { report, getCubicMetres } = importFixture(fixture);

  expect(getCubicMetres('mesh')).toBeCloseTo(3 - (0.1 * 0.1 * 0.04) / 2, 5);
  expect(report.rows).toContainEqual({
    ifcClass: 'IfcWall',
    category: 'wall',
    outcome: 'mesh',
    reason: 'shapeDiffers',
    count: 1,
  });
});

test('keeps the full volume of walls that overlap in the file', () => {
  const fixture = new IfcFixture();
  fixture.addWall();
  fixture.addProduct('IFCWALL', { items: [fixture.addBox([0, 0, 0], [200, 4000, 3000])] });

  expect(importFixture(fixture).getCubicMetres('wall')).toBeCloseTo((5 + 4) * 3 * 0.2, 4);
});

test('rebuilds a floor with a hole', () => {
  const fixture = new IfcFixture();
  const slab = fixture.addProduct('IFCSLAB', {
    items: [fixture.addBox([0, 0, -200], [5000, 4000, 0])],
  });
  fixture.addOpening(slab, fixture.addBox([1000, 1000, -300], [2000, 2000, 100]));

  expect(importFixture(fixture).getCubicMetres('floor')).toBeCloseTo((20 - 1) * 0.2, 4);
});

test.each([
  ['column', [300, 400, 3000]],
  ['beam', [3000, 300, 400]],
] as const)('rebuilds a rectangular %s', (category, size) => {
  const fixture = new IfcFixture();
  fixture.addProduct(`IFC${category.toUpperCase()}`, { items: [fixture.addBox([0, 0, 0], size)] });

  expect(importFixture(fixture).getCubicMetres(category)).toBeCloseTo(0.3 * 0.4 * 3, 4);
});

test('encloses a room with separators where it has no wall', () => {
  const fixture = new IfcFixture();
  fixture.addWall();
  fixture.addProduct('IFCSPACE', {
    items: [fixture.addBox([0, 200, 0], [5000, 4200, 3000])],
    attributes: "'Hall',$,$,$",
  });

  const { model, listElements } = importFixture(fixture);

  expect(listElements('roomSeparator')).toHaveLength(3);
  expect(findRoomEnclosure(model, listElements('room')[0].id)?.area).toBeCloseTo(20e6, -2);
});

test('adds no separator around a column in a room', () => {
  const fixture = new IfcFixture();
  fixture.addProduct('IFCCOLUMN', { items: [fixture.addBox([0, 0, 0], [300, 300, 3000])] });
  const outline = [
    [300, 0],
    [4000, 0],
    [4000, 4000],
    [0, 4000],
    [0, 300],
    [300, 300],
  ];
  fixture.addProduct('IFCSPACE', {
    items: [fixture.addPrism(outline, 0, 3000)],
    attributes: "'Hall',$,$,$",
  });

  expect(importFixture(fixture).listElements('roomSeparator')).toHaveLength(4);
});

test('gives the round side of a room one arc as its separator', () => {
  const fixture = new IfcFixture();
  const angles = Array.from({ length: 31 }, (_, index) => (index * Math.PI) / 60);
  const outline = [
    [0, 0],
    ...angles.map(angle => [4000 * Math.cos(angle), 4000 * Math.sin(angle)]),
  ];
  fixture.addProduct('IFCSPACE', {
    items: [fixture.addPrism(outline, 0, 3000)],
    attributes: "'Hall',$,$,$",
  });

  expect(importFixture(fixture).listElements('roomSeparator')).toHaveLength(3);
});

test('omits the clearance of a product', () => {
  const fixture = new IfcFixture();
  const clearance = fixture.addRepresentation('Clearance', [
    fixture.addBox([0, 0, 0], [2000, 2000, 2000]),
  ]);
  fixture.addProduct('IFCFURNITURE', {
    items: [fixture.addBox([0, 0, 0], [1000, 1000, 1000])],
    otherRepresentations: [clearance],
  });

  expect(importFixture(fixture).getCubicMetres('mesh')).toBeCloseTo(1, 4);
});

test('reports a product without a shape', () => {
  const fixture = new IfcFixture();
  fixture.addProduct('IFCFURNITURE', { items: [] });

  expect(importFixture(fixture).report.rows).toMatchObject([
    { ifcClass: 'IfcFurniture', outcome: 'unread', reason: 'noGeometry', count: 1 },
  ]);
});

test('keeps the values of a property set', () => {
  const fixture = new IfcFixture();
  fixture.addPropertySet(fixture.addWall(), 'Common', {
    FireRating: "IFCLABEL('60')",
    IsExternal: 'IFCBOOLEAN(.F.)',
    Ratio: 'IFCREAL(0.5)',
  });

  const { model, listElements } = importFixture(fixture);

  expect(readPropertySets(model, listElements('wall')[0].ifc!)).toEqual([
    {
      name: 'Common',
      properties: Object.entries({ FireRating: '60', IsExternal: false, Ratio: 0.5 }),
    },
  ]);
});

test('moves a distant model to the origin', () => {
  const fixture = new IfcFixture({ storeyOrigin: [6e9, 0, 0] });
  fixture.addWall();

  const { model, listElements } = importFixture(fixture);

  const { minX } = getElementGeometry(model, listElements('wall')[0].id).bounds;
  expect(model.getProject().originOffset?.x).toBeCloseTo(6e9 - minX);
});

test('aligns a distant reference with the project of the same site', () => {
  const [first, second] = [6e9, 6e9 + 20_000].map(x => new IfcFixture({ storeyOrigin: [x, 0, 0] }));
  [first, second].forEach(fixture => fixture.addWall());
  const { model, listElements } = importFixture(first);
  const { minX } = getElementGeometry(model, listElements('wall')[0].id).bounds;

  const { entries } = importIfcReference(readSource(second), {
    records: model,
    fileName: 'second.ifc',
    createId: createSequentialId,
  });

  expect(entries.filter(({ table }) => table === 'elements')).toMatchObject([
    { record: { pinned: true, point: { x: expect.closeTo(minX + 20_000 + 2500) } } },
  ]);
});
