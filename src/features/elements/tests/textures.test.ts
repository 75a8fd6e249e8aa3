import { readdirSync } from 'node:fs';
import { matchPoint } from '#test/assertions/matchPoint';
import { createMaterial } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { loadTextureBytes } from '../application';
import { BUNDLED_TEXTURES, getTextureCoordinates, getTextureMapping } from '../domain';

const TEXTURE = { widthMm: 1000, heightMm: 500 };
const SOUTH = { x: 0, y: -1, z: 0 };
const EAST = { x: 1, y: 0, z: 0 };

/** Rises 3 in 4 towards the north. */
const ROOF = { x: 0, y: -0.6, z: 0.8 };

/** Returns the texture coordinates of a point on a face with `normal`. */
function mapPoint(normal, [x, y, z], materialFields = {}) {
  const face = { loops: [[0]], normal, isCurved: false };
  const part = { solid: { vertices: [{ x, y, z }], faces: [face] } };
  const mapping = getTextureMapping(part, face, createMaterial('brick', materialFields), TEXTURE);
  return getTextureCoordinates(mapping, { x, y, z });
}

describe('getTextureMapping', () => {
  it('repeats an image upright at its true size', () => {
    expect(mapPoint(SOUTH, [3000, 0, 1000])).toEqual(matchPoint(3, -2));
  });

  it('enlarges the image by the scale of the material', () => {
    expect(mapPoint(SOUTH, [3000, 0, 1000], { textureScale: 2 })).toEqual(matchPoint(1.5, -1));
  });

  it('turns the image counterclockwise', () => {
    expect(mapPoint(SOUTH, [0, 0, 2000], { textureRotation: 90 })).toEqual(matchPoint(2, 0));
  });

  it('continues a course round a corner', () => {
    const corner = [4321, 765, 1234];

    expect(mapPoint(EAST, corner).y).toBeCloseTo(mapPoint(SOUTH, corner).y);
  });

  it('lays rows along the eaves, at true size up the slope', () => {
    expect(mapPoint(ROOF, [2000, 4000, 3000])).toEqual(matchPoint(2, -5000 / 500));
  });
});

describe('textures', () => {
  it('credits exactly the bundled files', () => {
    const creditedFiles = BUNDLED_TEXTURES.filter(({ author, licence }) => author && licence).map(
      ({ name }) => `${name}.jpg`,
    );

    expect(creditedFiles.sort()).toEqual(readdirSync('assets/textures').sort());
  });

  it('loads an image that is stored in several chunks of the project', async () => {
    const editor = createTestEditor();
    commitCommand(editor, ({ putRecord }) => {
      putRecord('chunks', { id: 'first', data: Buffer.from([1, 2, 3]).toString('base64') });
      putRecord('chunks', { id: 'second', data: Buffer.from([4]).toString('base64') });
    });
    const texture = { source: 'user', image: { chunkIds: ['first', 'second'] } };

    expect(Array.from(await loadTextureBytes(texture, editor.model))).toEqual([1, 2, 3, 4]);
  });
});
