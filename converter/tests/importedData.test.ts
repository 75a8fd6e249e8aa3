import { deleteRecords } from '#features/editor/application';
import { readPropertySets } from '#features/elements/domain';
import {
  addReference,
  formatPropertyValue,
  removePartialReference,
} from '#features/ifc/application';
import { importIfcReference } from '#features/ifc/domain';
import { getLatestPhaseId, getPhaseStatus } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import {
  commitCommand,
  createSequentialId,
  createTestEditor,
} from '#test/builders/createTestEditor';
import { createEnglishText } from '../../dev/cli/englishText';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture, listLines, readSource } from './importFixture';

function importProperty(value: string, otherUnits: string[] = []) {
  const fixture = new IfcFixture({ unitFactor: 304.8, otherUnits });
  fixture.addPropertySet(fixture.addWall(), 'Data', { Value: value });
  return importFixture(fixture);
}

describe('a property of a file in feet', () => {
  it.each([
    ['IFCPOSITIVELENGTHMEASURE(10.)', [], '3048 mm'],
    ['IFCAREAMEASURE(25000.)', ['IFCSIUNIT(*,.AREAUNIT.,.CENTI.,.SQUARE_METRE.)'], '2.50 m²'],
    ['IFCMASSMEASURE(1500.)', ['IFCSIUNIT(*,.MASSUNIT.,$,.GRAM.)'], '1.5 kg'],
    ['IFCTHERMODYNAMICTEMPERATUREMEASURE(293.15)', [], '20 °C'],
    ['IFCINTEGER(10)', [], '10'],
  ])('with the value %s and the units %j is shown as %s', (value, units, expected) => {
    const { model, listElements } = importProperty(value, units);
    const { text, format } = createEnglishText('mm');

    const [{ properties }] = readPropertySets(model, listElements('wall')[0].ifc);

    expect(formatPropertyValue(properties[0], text.translate, format)).toBe(expected);
  });

  it('is exported in millimetres, with its type', () => {
    expect(exportText(importProperty('IFCLENGTHMEASURE(10.)'))).toContain('IFCLENGTHMEASURE(3048.');
  });
});

describe('the export of an imported model', () => {
  it('keeps the GlobalId and the properties of a storey', () => {
    const fixture = new IfcFixture();
    fixture.addPropertySet(fixture.storey, 'Access', { EntranceLevel: 'IFCBOOLEAN(.T.)' });

    expect(readSource(exportText(importFixture(fixture))).containers).toContainEqual(
      expect.objectContaining({
        globalId: fixture.getGlobalId(fixture.storey),
        propertySets: [{ name: 'Access', properties: [['EntranceLevel', true]] }],
      }),
    );
  });

  it('keeps the GlobalId of a type', () => {
    const fixture = new IfcFixture();
    const type = fixture.addRooted('IFCWALLTYPE', "'Brick',$,$,$,$,$,$,.STANDARD.");
    fixture.addRooted('IFCRELDEFINESBYTYPE', `$,$,(${fixture.addWall()}),${type}`);

    const [line] = listLines(exportText(importFixture(fixture)), 'IFCWALLTYPE');

    expect(line).toContain(fixture.getGlobalId(type));
  });

  it('keeps the GlobalIds of two equal types', () => {
    const fixture = new IfcFixture();
    const typeGuids = [0, 3000].map(y => {
      const type = fixture.addRooted('IFCWALLTYPE', "'Brick',$,$,$,$,$,$,.STANDARD.");
      const items = [fixture.addBox([0, y, 0], [5000, y + 200, 3000])];
      const wall = fixture.addProduct('IFCWALL', { items });
      fixture.addRooted('IFCRELDEFINESBYTYPE', `$,$,(${wall}),${type}`);
      return fixture.getGlobalId(type);
    });

    const { products } = readSource(exportText(importFixture(fixture)));

    expect(products.flatMap(product => product.typeGlobalId ?? []).sort()).toEqual(typeGuids);
  });

  it('gives a generic flow terminal the class of its type', () => {
    const fixture = new IfcFixture();
    const type = fixture.addRooted('IFCSANITARYTERMINALTYPE', "'Basin',$,$,$,$,$,$,.SINK.");
    const items = [fixture.addBox([0, 0, 700], [600, 400, 900])];
    const terminal = fixture.addProduct('IFCFLOWTERMINAL', { items, attributes: '$' });
    fixture.addRooted('IFCRELDEFINESBYTYPE', `$,$,(${terminal}),${type}`);

    expect(readSource(exportText(importFixture(fixture))).products).toContainEqual(
      expect.objectContaining({
        ifcClass: 'IfcSanitaryTerminal',
        typeGlobalId: fixture.getGlobalId(type),
      }),
    );
  });

  it('keeps the name of a material that the template also has', () => {
    const fixture = new IfcFixture();
    const material = fixture.addEntity("IFCMATERIAL('Concrete',$,$)");
    fixture.addRooted('IFCRELASSOCIATESMATERIAL', `$,$,(${fixture.addWall()}),${material}`);

    expect(exportText(importFixture(fixture))).toContain("IFCMATERIAL('Concrete',");
  });

  it('keeps the layer set of a mesh', () => {
    const fixture = new IfcFixture();
    const items = [fixture.addBox([0, 0, 3000], [5000, 4000, 3200])];
    const roof = fixture.addProduct('IFCROOF', { items });
    const material = fixture.addEntity("IFCMATERIAL('Cork',$,$)");
    const layer = fixture.addEntity(`IFCMATERIALLAYER(${material},200.,$,$,$,$,$)`);
    const layerSet = fixture.addEntity(`IFCMATERIALLAYERSET((${layer}),$,$)`);
    fixture.addRooted('IFCRELASSOCIATESMATERIAL', `$,$,(${roof}),${layerSet}`);

    const { products } = readSource(exportText(importFixture(fixture)));

    expect(products.flatMap(product => product.layers)).toMatchObject([
      { materialName: 'Cork', thickness: 200 },
    ]);
  });
});

test.each([
  ['EXISTING', undefined, 'existing'],
  ['EXISTING', 'NEW', 'new'],
  ['DEMOLISH', 'EXISTING', 'demolished'],
  ['NEW', 'EXISTING', 'new'],
])(
  'in a wall with the status %s, a door with the status %s is %s',
  (wallStatus, doorStatus, expected) => {
    const fixture = new IfcFixture();
    const wall = fixture.addWall();
    const door = fixture.addDoor(1000, wall);
    fixture.addPropertySet(wall, 'Pset_WallCommon', { Status: `IFCLABEL('${wallStatus}')` });
    fixture.addPropertySet(door, 'Pset_DoorCommon', {
      Status: doorStatus ? `IFCLABEL('${doorStatus}')` : '$',
    });

    const { model, listElements } = importFixture(fixture);

    expect(getPhaseStatus(model, listElements('door')[0], getLatestPhaseId(model))).toBe(expected);
  },
);

test('deleting the last user of a mesh deletes its data', () => {
  const fixture = new IfcFixture();
  fixture.addDoor(0);
  const { editor, model, listElements } = importFixture(fixture);

  commitCommand(editor, deleteRecords([listElements('mesh')[0].id]));

  expect(model.listRecords('chunks')).toEqual([]);
});

describe('a reference of 60 walls', () => {
  function readReference() {
    const fixture = new IfcFixture();
    Array.from({ length: 60 }).forEach(() => fixture.addWall());
    const editor = createTestEditor();
    const options = { records: editor.model, fileName: 'walls.ifc', createId: createSequentialId };
    return { editor, entries: importIfcReference(readSource(fixture), options).entries };
  }

  function listInsertedEntries({ model }, entries) {
    return entries.filter(({ record }) => model.locateRecord(record.id));
  }

  it('is one undo step', () => {
    const { editor, entries } = readReference();
    completeJob(addReference(editor, entries));
    expect(editor.model.listRecords('elements')).toHaveLength(60);

    editor.undo();

    expect(listInsertedEntries(editor, entries)).toEqual([]);
  });

  it('leaves no record if it is cancelled after its first step', () => {
    const { editor, entries } = readReference();
    addReference(editor, entries).next();
    expect(editor.model.listRecords('imports')).toHaveLength(1);

    removePartialReference(editor, entries);

    expect(listInsertedEntries(editor, entries)).toEqual([]);
  });
});
