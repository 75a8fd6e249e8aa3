import { copyRecords } from '#features/editor/application';
import { MAXIMUM_CHUNK_LENGTH } from '#features/model/domain';
import { isElementVisible } from '#features/views/domain';
import { createTranslation } from '#shared/domain/geometry';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addMeshElement, WEDGE_MESH } from '#test/builders/meshes';
import { ChunkWriter, getElementGeometry, readPropertySets, sumSolidVolumes } from '../../domain';

const COMMON_SET = {
  name: 'Pset_WallCommon',
  properties: [
    ['IsExternal', true],
    ['Note', 'Two\nlines'],
    ['ThermalTransmittance', 0.24, 'IfcThermalTransmittanceMeasure'],
  ],
};

function createMesh(fields) {
  const editor = createTestEditor();
  const id = addMeshElement(editor, fields);
  return { editor, id, model: editor.model, element: editor.model.getRecord('elements', id) };
}

describe('a mesh element', () => {
  it('has the position and volume that its matrix gives the mesh', () => {
    const { model, id } = createMesh({ matrix: [0, 1, 0, -1, 0, 0, 0, 0, 2, 500, 600, 700] });

    const { bounds, solids } = getElementGeometry(model, id);

    expect(bounds).toEqual({ minX: -500, maxX: 500, minY: 600, maxY: 4600, minZ: 700, maxZ: 4700 });
    expect(sumSolidVolumes(solids)).toBeCloseTo((4000 * 1000 * 4000) / 2);
  });

  it.each([
    ['wall', false],
    ['door', true],
  ])('that represents a wall, with category %s hidden, has visibility %s', (category, expected) => {
    const { model, element } = createMesh();
    const view = { ...model.listRecords('views')[0], hiddenCategories: [category] };

    expect(isElementVisible(model, view, element)).toBe(expected);
  });

  it('gives a copy the same meshes and no GlobalId', () => {
    const { editor, model, id, element } = createMesh();
    const plan = createTranslation({ x: 9000, y: 0 });

    const [copyId] = commitCommand(editor, copyRecords([id], { plan, offsetZ: 0 }));

    expect(model.getRecord('elements', copyId)).toMatchObject({
      instances: element.instances,
      ifc: { guid: null },
    });
  });

  it.each(['[0,[0,0', '[0,[0,0,0],[[0,0,0,1,[[0,1,2]]]]]'])(
    'reports the damaged chunk %s',
    data => {
      const { editor, model, id, element } = createMesh();
      const chunk = { id: element.instances[0].chunkIds[0], data };
      commitCommand(editor, ({ putRecord }) => putRecord('chunks', chunk));

      expect(() => getElementGeometry(model, id)).toThrow('not an encoded mesh');
    },
  );
});

describe('ChunkWriter', () => {
  it('stores equal meshes and equal property sets once', () => {
    let idCount = 0;
    const writer = new ChunkWriter(() => `chunk-${++idCount}`);
    const addContent = () => [
      writer.addMesh(WEDGE_MESH).chunkIds,
      writer.addPropertySets([COMMON_SET]),
    ];

    expect(addContent()).toEqual(addContent());
  });

  it('keeps the values and types of properties', () => {
    const { model, element } = createMesh({ propertySets: [COMMON_SET] });

    expect(readPropertySets(model, element.ifc)).toEqual([COMMON_SET]);
  });

  it('splits a property set that exceeds one chunk', () => {
    const properties = ['A', 'B', 'C'].map(name => [name, name.repeat(MAXIMUM_CHUNK_LENGTH / 2)]);

    const { model, element } = createMesh({ propertySets: [{ name: 'Large', properties }] });

    expect(readPropertySets(model, element.ifc).flatMap(set => set.properties)).toEqual(properties);
  });
});
