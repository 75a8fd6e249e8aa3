import { ChunkWriter, createElementBase, createMeshElement } from '#features/elements/domain';
import { createMaterial } from '#features/materials/application';
import { convertMeshToSolid } from '#shared/domain/geometry';
import { commitCommand } from './createTestEditor';

export const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0];

/** Returns separate triangles for convex polygons of `[x, y, z]` points, as a tessellator does. */
export function triangulatePolygons(polygons) {
  const points = polygons.flatMap(polygon =>
    polygon.slice(2).flatMap((point, index) => [polygon[0], polygon[index + 1], point]),
  );
  return { positions: points.flat(), indices: points.map((_point, index) => index) };
}

/** Returns the top, the bottom and the sides of a prism over a counterclockwise convex ring. */
export function listPrismPolygons(ring, height) {
  const sides = ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length];
    return [
      [...start, 0],
      [...end, 0],
      [...end, height],
      [...start, height],
    ];
  });
  return [
    ring.map(point => [...point, height]),
    ring.map(point => [...point, 0]).reverse(),
    ...sides,
  ];
}

/** A prism 2000 high over a right triangle with legs of 4000 and 1000. */
export const WEDGE_MESH = convertMeshToSolid(
  triangulatePolygons(
    listPrismPolygons(
      [
        [0, 0],
        [4000, 0],
        [0, 1000],
      ],
      2000,
    ),
  ),
);

export function addMeshElement(
  editor,
  { mesh = WEDGE_MESH, matrix = IDENTITY_MATRIX, propertySets = [], ...fields } = {},
) {
  return commitCommand(editor, transaction => {
    const { model, createId, putRecord } = transaction;
    const writer = new ChunkWriter(createId);
    const ifc = {
      guid: '2O2Fr$t4X7Zf8NOew3FLOH',
      className: 'IfcWall',
      name: 'Wedge',
      propertySets: writer.addPropertySets(propertySets),
    };
    const materialId = createMaterial('Imported')(transaction);
    const element = createMeshElement({
      base: { ...createElementBase(model, createId(), 'level-1'), ifc },
      levelElevation: 0,
      representedCategory: 'wall',
      meshes: [{ mesh: writer.addMesh(mesh), materialId, matrix }],
      ...fields,
    });
    writer.listChunks().forEach(chunk => putRecord('chunks', chunk));
    putRecord('elements', element);
    return element.id;
  });
}

export function addReferenceImport(editor) {
  const record = {
    id: 'import-1',
    kind: 'ifc',
    fileName: 'Structure.ifc',
    levelId: 'level-1',
    layers: [],
    geometry: { chunkIds: [] },
    origin: { x: 0, y: 0 },
    rotation: 0,
    mmPerUnit: 1,
    pinned: true,
  };
  commitCommand(editor, ({ putRecord }) => putRecord('imports', record));
  return record.id;
}
