import { Skia } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';
import { createRasterizer, createTextureEmbeddingJob } from '#features/canvas';
import { drawView } from '#features/drawing/domain';
import { createWall } from '#features/elements/application';
import { writeSvg } from '#features/export/domain';
import { setMaterialImage, setTextureWidth, updateMaterial } from '#features/materials/application';
import { createCameraView, createSectionView } from '#features/views/domain';
import { PAINT_ORDER } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createStripeImage, decodeTestImage } from '#test/builders/images';
import { createFakeServices } from '#test/fakes/createFakeServices';

const { assetStore } = createFakeServices();
const VIEW_FIELDS = { id: 'view', name: 'View', phaseId: 'phase-new' };
const ELEVATION = createSectionView({
  ...VIEW_FIELDS,
  kind: 'elevation',
  sectionLine: [
    { x: -9000, y: -5000 },
    { x: 9000, y: -5000 },
  ],
});

/** The wall's face is twice as far away as the picture plane, so it appears at half its size. */
const PERSPECTIVE = {
  ...createCameraView({
    ...VIEW_FIELDS,
    kind: 'camera',
    camera: {
      eye: { x: 0, y: -10_100, z: 1000 },
      target: { x: 0, y: -5100, z: 1000 },
      fov: 60,
      projection: 'perspective',
    },
  }),
  isFramingAutomatic: false,
};

/** Draws two striped walls. The first has its face at y = -100, from x = -1000 to 5000. */
function drawStripedWalls(view, imageWidth, fields = {}) {
  const editor = createTestEditor();
  const image = {
    base64Chunks: [fromByteArray(createStripeImage())],
    aspectRatio: 1,
    averageColour: '#808080',
  };
  const wall = { levelId: 'level-1', typeId: 'wall-200' };
  [
    createWall({
      ...wall,
      baseLine: [
        { x: -1000, y: 0 },
        { x: 5000, y: 0 },
      ],
    }),
    createWall({
      ...wall,
      baseLine: [
        { x: -5000, y: 900 },
        { x: -2000, y: 2000 },
      ],
    }),
    setMaterialImage('concrete', image),
    setTextureWidth('concrete', imageWidth),
    updateMaterial('concrete', fields),
  ].forEach(command => expect(editor.runTransaction(command).isSuccess).toBe(true));
  return completeJob(
    drawView(editor.model, { ...view, style: 'realistic' }, createTestTextContext()),
  );
}

/** Returns the RGB values of a row of unshaded 100 mm pixels, from view x = 0 to 1600. */
async function rasterizeRow(displayList) {
  const groups = displayList.groups.filter(group => group.paintOrder === PAINT_ORDER.surfaceFill);
  const rasterizer = await createRasterizer(Skia, assetStore, { ...displayList, groups });
  const bounds = { minX: 0, minY: 500, maxX: 1600, maxY: 510 };
  const pixels = decodeTestImage(
    completeJob(rasterizer(bounds, { width: 160, height: 1 })),
  ).readPixels();
  return Array.from({ length: 16 }, (_value, index) => [
    ...pixels.slice(index * 40 + 20, index * 40 + 23),
  ]);
}

async function readStripes(displayList) {
  return (await rasterizeRow(displayList)).map(([red]) => (red < 128 ? '#' : '.')).join('');
}

async function embedTextures(displayList) {
  return completeJob(await createTextureEmbeddingJob(Skia, assetStore, displayList));
}

describe('a rasterised texture', () => {
  it('repeats at its true width in an elevation', async () => {
    expect(await readStripes(drawStripedWalls(ELEVATION, 800))).toBe('####....####....');
  });

  it('repeats at half its width at twice the focal distance', async () => {
    expect(await readStripes(drawStripedWalls(PERSPECTIVE, 800))).toBe('##..##..##..##..');
  });

  it('is reversed by a rotation of 180°', async () => {
    const displayList = drawStripedWalls(ELEVATION, 800, { textureRotation: 180 });

    expect(await readStripes(displayList)).toBe('....####....####');
  });

  it('has the tint where the image is white', async () => {
    const row = await rasterizeRow(drawStripedWalls(ELEVATION, 800, { tint: '#804020' }));

    expect(row[5]).toEqual([0x80, 0x40, 0x20]);
  });
});

describe('a texture in a vector file', () => {
  it('is embedded once for all faces', async () => {
    const svg = completeJob(
      writeSvg(await embedTextures(drawStripedWalls(ELEVATION, 800)), 'South'),
    );

    expect(svg.match(/<pattern /g).length).toBeGreaterThan(1);
    expect(svg.match(/data:image\/png/g)).toHaveLength(1);
  });

  it('repeats every 8 paper mm for a width of 800 mm at 1:100', async () => {
    const svg = completeJob(
      writeSvg(await embedTextures(drawStripedWalls(ELEVATION, 800)), 'South'),
    );

    const widths = [...svg.matchAll(/<pattern \S+ width="(\d+)".*?matrix\((\S+)/g)].map(
      ([, tileWidth, factor]) => tileWidth * factor,
    );

    expect(Math.max(...widths)).toBeCloseTo(8);
  });

  it('keeps its position when a perspective is flattened', async () => {
    const displayList = await embedTextures(drawStripedWalls(PERSPECTIVE, 800));

    expect(await readStripes(displayList)).toBe('##..##..##..##..');
  });
});
