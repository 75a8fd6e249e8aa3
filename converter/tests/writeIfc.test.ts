import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addDoor,
  addRoom,
  addSlabInEnclosure,
  addWindow,
  listElements,
} from '#test/builders/elements';
import { addMeshElement } from '#test/builders/meshes';
import { addOptionSet, createRenovation, demolishElement } from '#test/builders/renovations';
import { addCurtainWall } from '#test/builders/structure';
import { addWall, addWallRectangle, createEditorWithWall, getVolumeM3 } from '#test/builders/walls';
import { getCurtainLayout, getElementGeometry } from '#features/elements/domain';
import { getLatestPhaseId, getPhaseStatus } from '#features/model/domain';
import { exportText, importFixture, listLines, readSource } from './importFixture';

function reopenExport(editor) {
  return importFixture(exportText(editor)).editor;
}

function listWallValues(editor, propertyName) {
  return readSource(exportText(editor))
    .products.flatMap(product => product.propertySets)
    .filter(set => set.name === 'Pset_WallCommon')
    .map(set => Object.fromEntries(set.properties)[propertyName])
    .sort();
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

describe('writeIfc', () => {
  it('reports progress after the wall, its opening and its door', () => {
    const onProgress = jest.fn();

    exportText(createWallWithDoor(), {}, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });
});

describe('the IFC file', () => {
  it.each(['IFCOPENINGELEMENT', 'IFCRELVOIDSELEMENT', 'IFCRELFILLSELEMENT'])(
    'has one %s for a door',
    entityName => {
      expect(listLines(exportText(createWallWithDoor()), entityName)).toHaveLength(1);
    },
  );

  it('extends an opening by 10 mm through a skin that rounding has left under it', () => {
    const { editor, wallId } = createEditorWithWall();
    addDoor(editor, wallId, 2500, { height: 2100, sillHeight: 0.001 });

    expect(listLines(exportText(editor), 'IFCEXTRUDEDAREASOLID').join()).toContain(',2110.)');
  });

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
    const statuses = listWallValues(createExtension(), 'Status');

    expect(statuses.join(' ')).toBe('DEMOLISH EXISTING EXISTING EXISTING NEW NEW NEW');
  });

  it('marks a wall as external unless both of its sides are enclosed', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [0, 0], [8000, 4000]);
    addWall(editor, [4000, 0], [4000, 4000]);

    expect(listWallValues(editor, 'IsExternal')).toEqual([false, true, true, true, true]);
  });

  it('marks a wall with 200 mm of structure as load-bearing', () => {
    expect(listWallValues(createEditorWithWall().editor, 'LoadBearing')).toEqual([true]);
  });

  it.each([
    [{ isHandFlipped: false, isFacingFlipped: false }, 'SINGLE_SWING_LEFT'],
    [{ isHandFlipped: true, isFacingFlipped: false }, 'SINGLE_SWING_RIGHT'],
    [{ isHandFlipped: false, isFacingFlipped: true }, 'SINGLE_SWING_RIGHT'],
  ])('gives a door with %j the operation %s', (flips, expected) => {
    const { editor, wallId } = createEditorWithWall();
    addDoor(editor, wallId, 2500, flips);

    expect(listLines(exportText(editor), 'IFCDOORTYPE')[0]).toContain(`.${expected}.`);
  });

  it('has an IfcDoor for the door panel of a curtain wall', () => {
    const editor = createTestEditor();
    const id = addCurtainWall(editor, [0, 0], [3000, 0]);
    const [{ position }] = getCurtainLayout(editor.model, id).cells;
    updateRecord(editor, 'elements', editor.model.getRecord('elements', id), {
      panelOverrides: [{ ...position, panelTypeId: 'panel-door' }],
    });

    expect(listLines(exportText(editor), 'IFCDOOR')).toHaveLength(1);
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
    const [{ id }] = listElements(reopened.model, 'wall');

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

      const [wall] = listElements(reopenExport(reopenExport(editor)).model, 'wall');

      expect(wall.ifc.name).toBe(name);
    },
  );

  it.each([0.4, -0.4])('has an editable arc wall with a bulge of %d', bulge => {
    const { editor, wallId } = createEditorWithWall({ bulge });
    addWindow(editor, wallId, 2500);

    const [wall] = listElements(reopenExport(editor).model, 'wall');

    expect(wall.bulge).toBeCloseTo(bulge);
  });

  it('has the fire rating and comments of a door', () => {
    const editor = createWallWithDoor();
    const params = { fireRating: 'EI 30', comments: 'Self-closing' };
    updateRecord(editor, 'elements', listElements(editor.model, 'door')[0], { params });

    expect(listElements(reopenExport(editor).model, 'door')[0].params).toEqual(params);
  });

  it('has the phases of existing, demolished and new walls', () => {
    const reopened = reopenExport(createExtension());

    const { model } = reopened;
    const statuses = listElements(reopened.model, 'wall').map(wall =>
      getPhaseStatus(model, wall, getLatestPhaseId(model)),
    );
    expect(statuses.sort().join(' ')).toBe('demolished existing existing existing new new new');
  });

  it('has the grid lines of a grid with one direction', () => {
    const editor = createTestEditor();
    for (const [name, x] of Object.entries({ A: 0, B: 6000 })) {
      const line = { start: { x, y: 0 }, end: { x, y: 9000 } };
      updateRecord(editor, 'grids', { id: name, name, bubbles: 'both', pinned: false }, line);
    }

    const grids = reopenExport(editor).model.listRecords('grids');

    expect(grids.map(({ name }) => name).sort()).toEqual(['A', 'B']);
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
