import { createComponent } from '#features/elements/application';
import { convertComponent, getElementGeometry, sumSolidVolumes } from '#features/elements/domain';
import {
  commitCommand,
  createSequentialId,
  createTestEditor,
} from '#test/builders/createTestEditor';
import { IDENTITY_MATRIX, WEDGE_MESH } from '#test/builders/meshes';
import { addImportedFamilies, deleteType, duplicateType } from '../application';
import { addLibraryFamily } from '#test/builders/components';

function convertWedge(fields = {}) {
  const part = {
    mesh: WEDGE_MESH,
    matrix: IDENTITY_MATRIX,
    colour: '#AA5500',
    opacity: 1,
    ...fields,
  };
  return convertComponent(
    { name: 'Wedge', className: 'IfcFurniture', parts: [part] },
    createSequentialId,
  );
}

function importWedge(editor = createTestEditor()) {
  const [type] = commitCommand(editor, addImportedFamilies([convertWedge()]));
  return { editor, type };
}

function placeWedge(fields) {
  const { editor, type } = importWedge();
  const id = commitCommand(
    editor,
    createComponent({ levelId: 'level-1', typeId: type.id, point: { x: 2000, y: 500 }, ...fields }),
  );
  return getElementGeometry(editor.model, id).solids;
}

describe('an imported family', () => {
  it('is placed about its centre without being mirrored', () => {
    const [{ solid }] = placeWedge();

    const corners = solid.vertices.filter(({ z }) => z === 0).map(({ x, y }) => `${x},${y}`);
    expect(corners.sort()).toEqual(['0,0', '0,1000', '4000,0']);
  });

  it('is scaled to the size of a component', () => {
    expect(sumSolidVolumes(placeWedge({ width: 1000 }))).toBeCloseTo((1000 * 1000 * 2000) / 2);
  });

  it('gets another name and the same material in a second import', () => {
    const { editor } = importWedge();
    const materialCount = editor.model.listRecords('materials').length;

    const { type } = importWedge(editor);

    expect(type.name).not.toBe('Wedge');
    expect(editor.model.listRecords('materials')).toHaveLength(materialCount);
  });

  it('keeps its meshes until its last type is deleted', () => {
    const { editor, type } = importWedge();
    addLibraryFamily(editor, 'desk');
    const typeIds = [type.id, commitCommand(editor, duplicateType(type.id))];

    const chunkCounts = typeIds.map(id => {
      commitCommand(editor, deleteType(id));
      return editor.model.listRecords('chunks').length;
    });

    expect(chunkCounts).toEqual([1, 0]);
  });

  it('is not made from a product that has no part', () => {
    const component = { name: 'Wedge', className: 'IfcFurniture', parts: [] };

    expect(convertComponent(component, createSequentialId)).toBeUndefined();
  });

  it('is not made from a product that is 80 m long', () => {
    expect(convertWedge({ matrix: [20, ...IDENTITY_MATRIX.slice(1)] })).toBeUndefined();
  });
});
