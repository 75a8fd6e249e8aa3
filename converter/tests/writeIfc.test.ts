import { buildIfcExportData, importIfcModel } from '#features/ifc/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import {
  commitCommand,
  createSequentialId,
  createTestEditor,
} from '#test/builders/createTestEditor';
import { addDoor, addRoom, addSlabInEnclosure, addWindow } from '#test/builders/elements';
import { addMeshElement } from '#test/builders/meshes';
import { addOptionSet, createRenovation, demolishElement } from '#test/builders/renovations';
import { addWall, addWallRectangle, createEditorWithWall, getVolumeM3 } from '#test/builders/walls';
import { getElementGeometry } from '#features/elements/domain';
import { createMetricEditor } from '../../dev/samples/createMetricEditor';
import { readIfcModel } from '../ifc/read/readIfcModel';
import { writeIfc } from '../ifc/writeIfc';
import { loadIfcApi } from '../loadIfcApi';

let api;
let template;

beforeAll(async () => {
  api = await loadIfcApi();
  template = createMetricEditor('Reopened').model.getDocument();
});

function exportText({ model }, scope = {}) {
  const job = buildIfcExportData(model, { phaseId: null, designOptionIds: [], ...scope });
  return writeIfc(api, JSON.parse(JSON.stringify(completeJob(job))));
}

function reopenExport(editor) {
  const source = readIfcModel(api, new TextEncoder().encode(exportText(editor)), () => {});
  const options = { template, definitions: RECORD_DEFINITIONS, createId: createSequentialId };
  return createTestEditor(importIfcModel(source, options).document);
}

function listLines(text, entityName) {
  return text.split('\n').filter(line => line.includes(`=${entityName}(`));
}

function listElements({ model }, category) {
  return model.listRecords('elements').filter(element => element.category === category);
}

function updateRecord(editor, table, record, changes) {
  commitCommand(editor, transaction => transaction.putRecord(table, { ...record, ...changes }));
}

function createWallWithDoor() {
  const { editor, wallId } = createEditorWithWall({
    levelId: 'level-2',
    height: 3000,
    topConstraint: { kind: 'height' },
  });
  addDoor(editor, wallId, 2500, { width: 900, height: 2100 });
  return editor;
}

/** Four existing walls, of which one is demolished, and three new walls. */
function createExtension() {
  const { editor, existing } = createRenovation();
  demolishElement(editor, addWallRectangle(existing, [0, 0], [4000, 4000])[1]);
  addWall(editor, [4000, 0], [8000, 0]);
  addWall(editor, [8000, 0], [8000, 4000]);
  addWall(editor, [8000, 4000], [4000, 4000]);
  return editor;
}

describe('the IFC file', () => {
  it.each(['IFCOPENINGELEMENT', 'IFCRELVOIDSELEMENT', 'IFCRELFILLSELEMENT'])(
    'has one %s for a door',
    entityName => {
      expect(listLines(exportText(createWallWithDoor()), entityName)).toHaveLength(1);
    },
  );

  it('has one connection for each corner', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [0, 0], [4000, 3000]);

    expect(listLines(exportText(editor), 'IFCRELCONNECTSPATHELEMENTS')).toHaveLength(4);
  });

  it("keeps a wall's GlobalId after an edit", () => {
    const { editor, wallId } = createEditorWithWall();
    const getGlobalId = () => /IFCWALL\('(.{22})'/.exec(exportText(editor))[1];
    const expectedId = getGlobalId();

    addWindow(editor, wallId, 2000);

    expect(getGlobalId()).toBe(expectedId);
  });

  it('omits a demolished wall from the completed state', () => {
    const text = exportText(createExtension(), { phaseId: 'phase-new' });

    expect(listLines(text, 'IFCWALL')).toHaveLength(6);
  });

  it('gives each wall of all phases its status', () => {
    const bytes = new TextEncoder().encode(exportText(createExtension()));

    const statuses = readIfcModel(api, bytes, () => {})
      .products.flatMap(product => product.propertySets)
      .filter(set => set.name === 'Pset_WallCommon')
      .map(set => set.properties.Status);

    expect(statuses.sort().join(' ')).toBe('DEMOLISH EXISTING EXISTING EXISTING NEW NEW NEW');
  });

  it('has only the chosen design option', () => {
    const editor = createTestEditor();
    const [primary, secondary] = addOptionSet(editor);
    addWall(primary.editor, [0, 0], [4000, 0]);
    addWallRectangle(secondary.editor, [0, 0], [4000, 3000]);

    const text = exportText(editor, { designOptionIds: [secondary.id] });

    expect(listLines(text, 'IFCWALL')).toHaveLength(4);
  });

  it('keeps the class, GlobalId and properties of an imported mesh', () => {
    const editor = createTestEditor();
    addMeshElement(editor, {
      representedCategory: 'component',
      propertySets: [{ name: 'Acoustics', properties: [['Rating', 'Rw 52']] }],
    });

    const text = exportText(editor);

    expect(text).toContain("IFCWALL('2O2Fr$t4X7Zf8NOew3FLOH',$,'Wedge'");
    expect(text).toContain("IFCPROPERTYSINGLEVALUE('Rating',$,IFCLABEL('Rw 52'),$)");
  });

  it('associates no material with the mesh of a room', () => {
    const editor = createTestEditor();
    const room = editor.model.getRecord(
      'elements',
      addMeshElement(editor, { representedCategory: 'room' }),
    );
    updateRecord(editor, 'elements', room, { ifc: { ...room.ifc, className: 'IfcSpace' } });

    expect(listLines(exportText(editor), 'IFCRELASSOCIATESMATERIAL')).toEqual([]);
  });

  it('has a repeated imported GlobalId only once', () => {
    const editor = createTestEditor();
    addMeshElement(editor);
    addMeshElement(editor);

    expect(exportText(editor).match(/2O2Fr\$t4X7Zf8NOew3FLOH/g)).toHaveLength(1);
  });

  it("places the site at an import's far origin", () => {
    const { editor } = createEditorWithWall();
    const originOffset = { x: 412345678, y: 5612345678, z: 0 };
    updateRecord(editor, 'project', editor.model.getProject(), { originOffset });

    expect(exportText(editor)).toContain('IFCCARTESIANPOINT((412345678.,5612345678.,0.))');
  });
});

describe('a reopened export', () => {
  it('has the volume and elevation of a wall with a door', () => {
    const reopened = reopenExport(createWallWithDoor());
    const [{ id }] = listElements(reopened, 'wall');

    expect(getVolumeM3(reopened.model, [id])).toBeCloseTo(0.2 * (5 * 3 - 0.9 * 2.1), 4);
    expect(getElementGeometry(reopened.model, id).bounds).toMatchObject({
      minZ: expect.closeTo(3000),
      maxZ: expect.closeTo(6000),
    });
  });

  it.each(["Stěna d'angle 墙", 'A\\B (1E5) 𠮷'])(
    'keeps the name %s after two round trips',
    name => {
      const { editor } = createEditorWithWall();
      updateRecord(editor, 'elementTypes', editor.model.getRecord('elementTypes', 'wall-200'), {
        name,
      });

      const [wall] = listElements(reopenExport(reopenExport(editor)), 'wall');

      expect(wall.ifc.name).toBe(name);
    },
  );

  it.each([0.4, -0.4])('has an editable arc wall with a bulge of %d', bulge => {
    const { editor, wallId } = createEditorWithWall({ bulge });
    addWindow(editor, wallId, 2500);

    const [wall] = listElements(reopenExport(editor), 'wall');

    expect(wall.bulge).toBeCloseTo(bulge);
  });

  it('has editable walls, doors, windows, floors and rooms', () => {
    const editor = createTestEditor();
    const [southId, eastId] = addWallRectangle(editor, [0, 0], [5000, 4000], {
      typeId: 'wall-cavity',
    });
    addDoor(editor, southId, 2000);
    addWindow(editor, eastId, 2000);
    addSlabInEnclosure(editor, [2000, 2000]);
    addRoom(editor, [2000, 2000]);

    const elements = reopenExport(editor).model.listRecords('elements');

    expect(
      elements
        .map(element => element.category)
        .sort()
        .join(' '),
    ).toBe('door floor room wall wall wall wall window');
  });
});
