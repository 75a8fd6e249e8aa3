import { createComponent } from '#features/elements/application';
import { convertComponent } from '#features/elements/domain';
import { addImportedFamilies } from '#features/families/application';
import {
  commitCommand,
  createSequentialId,
  createTestEditor,
} from '#test/builders/createTestEditor';
import { readIfcComponents } from '../ifc/read/readIfcComponents';
import { loadIfcApi } from '../loadIfcApi';
import { IfcFixture } from './IfcFixture';
import { exportText, readSource } from './importFixture';

/** Imports a manufacturer's desk type, places it, and returns the desk of the export. */
async function exportPlacedDesk() {
  const fixture = new IfcFixture();
  const origin = fixture.addEntity('IFCCARTESIANPOINT((0.,0.,0.))');
  const axes = fixture.addEntity(`IFCAXIS2PLACEMENT3D(${origin},$,$)`);
  const body = fixture.addRepresentation('Body', [fixture.addBox([0, 0, 0], [1600, 800, 740])]);
  const map = fixture.addEntity(`IFCREPRESENTATIONMAP(${axes},${body})`);
  const property = fixture.addEntity("IFCPROPERTYSINGLEVALUE('Article',$,IFCLABEL('D-160'),$)");
  const set = fixture.addRooted('IFCPROPERTYSET', `'Catalogue',$,(${property})`);
  const sourceType = fixture.addRooted(
    'IFCFURNITURETYPE',
    `'Oak',$,$,(${set}),(${map}),$,$,.NOTDEFINED.,.DESK.`,
  );
  const [component] = readIfcComponents(await loadIfcApi(), fixture.getBytes());
  const editor = createTestEditor();
  const [type] = commitCommand(
    editor,
    addImportedFamilies([convertComponent(component, createSequentialId)]),
  );
  commitCommand(
    editor,
    createComponent({ levelId: 'level-1', typeId: type.id, point: { x: 0, y: 0 } }),
  );
  const { products } = readSource(exportText(editor));
  const desk = products.find(({ ifcClass }) => ifcClass === 'IfcFurniture');
  return { desk, typeGlobalId: fixture.getGlobalId(sourceType) };
}

describe('the export of an imported component', () => {
  it('has the properties of its source', async () => {
    const { desk } = await exportPlacedDesk();

    expect(desk.propertySets).toContainEqual({
      name: 'Catalogue',
      properties: [['Article', 'D-160']],
    });
  });

  it('has the type of its source', async () => {
    const { desk, typeGlobalId } = await exportPlacedDesk();

    expect(desk).toMatchObject({ typeName: 'Oak', predefinedType: 'DESK', typeGlobalId });
  });
});
