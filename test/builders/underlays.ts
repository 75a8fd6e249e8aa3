import { insertCadUnderlay, insertPhotoUnderlay } from '#features/underlays/application';
import { encodeCadChunk } from '#features/underlays/domain';
import { calculateBounds2, getPathCurves, tessellatePath } from '#shared/domain/geometry';
import { commitCommand } from './createTestEditor';

const STEPS_PER_UNIT = 1000;

const createPath = vertices => vertices.map(([x, y, bulge]) => ({ x, y, bulge }));

/** Returns the closed path of a rectangle. */
export function createRectanglePath([minX, minY], [maxX, maxY]) {
  // prettier-ignore
  return [[minX, minY], [maxX, minY], [maxX, maxY], [minX, maxY], [minX, minY]];
}

export function createLinePath(startX, startY, endX, endY, bulge) {
  // prettier-ignore
  return [[startX, startY, bulge], [endX, endY]];
}

/** Each item of `layers` has `paths` of `[x, y, bulge]` vertices, `texts` and a style. */
export function createCadDrawing(layers, fields = {}) {
  const batches = layers.map(({ paths = [], texts = [], style }, layerIndex) => ({
    style: { layerIndex, colour: 'ink', dashes: [], lineWeight: null, isPattern: false, ...style },
    paths: paths.map(createPath),
    fills: [],
    texts,
  }));
  const bounds = calculateBounds2(
    batches.flatMap(({ paths }) => paths).flatMap(path => tessellatePath(getPathCurves(path))),
  );
  return {
    format: 'dxf',
    layers: layers.map(({ name = '0', visible = true }) => ({ name, visible, colour: 'ink' })),
    bounds,
    mainBounds: bounds,
    chunks: [{ bounds, data: encodeCadChunk(batches, bounds, STEPS_PER_UNIT) }],
    ...fields,
  };
}

export function addUnderlay(
  editor,
  layers,
  { mmPerUnit = 1, levelId = 'level-1', ...fields } = {},
) {
  const target = { fileName: 'Survey.dxf', levelId, mmPerUnit };
  return commitCommand(editor, insertCadUnderlay(createCadDrawing(layers, fields), target));
}

/** The photo is 20 × 10 m, and centred on the origin. */
export function addPhotoUnderlay(editor) {
  const photo = { base64Chunks: ['/9j/'], width: 2000, height: 1000 };
  const target = { fileName: 'Photo', levelId: 'level-1' };
  return commitCommand(editor, insertPhotoUnderlay(photo, target));
}

/** Returns a text DXF file. Each line is `[layer, startX, startY, endX, endY]`. */
export function createLinesDxf(lines, insertionUnits = 4) {
  // prettier-ignore
  return [
    0, 'SECTION', 2, 'HEADER', 9, '$ACADVER', 1, 'AC1015', 9, '$INSUNITS', 70, insertionUnits,
    0, 'ENDSEC', 0, 'SECTION', 2, 'ENTITIES',
    ...lines.flatMap(([layer, startX, startY, endX, endY]) => [
      0, 'LINE', 8, layer, 10, startX, 20, startY, 11, endX, 21, endY,
    ]),
    0, 'ENDSEC', 0, 'EOF', '',
  ].join('\n');
}

/** The faces of walls that are 200 thick. */
export const ROOM_PATHS = [
  createRectanglePath([0, 0], [6000, 4000]),
  createRectanglePath([200, 200], [5800, 3800]),
];
