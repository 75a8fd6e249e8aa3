import { Skia } from '@shopify/react-native-skia';
import { createDisplayList, createPolygon, resolvePrintColour } from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { measureText } from '#shared/domain/text';
import {
  createTestDisplayList,
  createTestGroup,
  createTestRectangle,
  createTestText,
} from '#test/builders/displayLists';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { createRasterizer, loadFont, recordPicture } from '../infrastructure';
import { GroupPictureCache } from '../infrastructure/GroupPictureCache';
import { rasterizePicture } from '../infrastructure/rasterizePicture';

/** Returns one string per row of 1 m pixels, with `#` for a dark pixel. */
async function rasterizeRows(primitives) {
  const { assetStore } = createFakeServices();
  const rasterizer = await createRasterizer(Skia, assetStore, createTestDisplayList(primitives));
  const bounds = { minX: 0, minY: 0, maxX: 3000, maxY: 3000 };
  const png = completeJob(rasterizer(bounds, { width: 3, height: 3 }));
  const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png)).readPixels();
  const symbols = Array.from({ length: 9 }, (_, index) => (pixels[index * 4] < 128 ? '#' : '.'));
  return symbols.join('').match(/.../g);
}

describe('createRasterizer', () => {
  it('draws view y upwards', async () => {
    expect(await rasterizeRows([createTestRectangle(2000, 1000)])).toEqual(['...', '...', '##.']);
  });

  it('leaves an inner ring unfilled, whatever its direction', async () => {
    const rings = [
      getBoundsCorners({ minX: 0, minY: 0, maxX: 3000, maxY: 3000 }),
      getBoundsCorners({ minX: 1000, minY: 1000, maxX: 2000, maxY: 2000 }),
    ];

    const rows = await rasterizeRows([createPolygon(rings, { fill: { colour: 'ink' } })]);

    expect(rows).toEqual(['###', '#.#', '###']);
  });

  it('reads only the fonts that the text needs', async () => {
    const { assetStore } = createFakeServices();
    const readBytes = jest.spyOn(assetStore, 'readBytes');

    await createRasterizer(Skia, assetStore, createTestDisplayList(createTestText('Kuchyně')));

    expect(readBytes.mock.calls).toEqual([['fonts/Inter-Regular.ttf']]);
  });
});

describe('loadFont', () => {
  it.each([
    ['Inter-Regular', 'Příliš žluťoučký 900x2100 m²'],
    ['Inter-SemiBold', 'Größe 12\'-3 1/2"'],
    ['NotoSansSC-Regular', '厨房，ｱ'],
  ])('gives %s the advance widths of the generated table', async (fontName, text) => {
    const font = await loadFont(Skia, createFakeServices().assetStore, fontName);

    expect(font.getTextWidth(text) / font.getSize()).toBeCloseTo(measureText(text, fontName), 2);
  });
});

describe('GroupPictureCache', () => {
  const groups = ['#111111', '#222222'].map(colour =>
    createTestGroup([createTestRectangle(10, 10, { fill: { colour } })]),
  );

  function createCache() {
    const resolveColour = jest.fn(resolvePrintColour);
    const cache = new GroupPictureCache({ skia: Skia, resolveColour });
    const recordGroups = shownGroups =>
      completeJob(cache.recordDisplayList(createDisplayList(shownGroups, 100), 20));
    const listPaintedColours = () => resolveColour.mock.calls.map(([colour]) => colour);
    return { cache, recordGroups, listPaintedColours };
  }

  it('records an unchanged group once', () => {
    const { recordGroups, listPaintedColours } = createCache();

    recordGroups([groups[0]]);
    recordGroups(groups);

    expect(listPaintedColours()).toEqual(['#111111', '#222222']);
  });

  it('releases a group that leaves the display list', () => {
    const { recordGroups, listPaintedColours } = createCache();

    [[groups[0]], [], [groups[0]]].forEach(recordGroups);

    expect(listPaintedColours()).toEqual(['#111111', '#111111']);
  });

  it('returns a picture that outlives the cache', () => {
    const { cache, recordGroups } = createCache();
    const picture = recordGroups(groups);
    const surface = Skia.Surface.Make(1, 1);

    cache.dispose();
    surface.getCanvas().drawPicture(picture);

    expect([...surface.makeImageSnapshot().readPixels()]).toEqual([0x22, 0x22, 0x22, 0xff]);
  });
});

describe('rasterizePicture', () => {
  it('keeps the content where it was, and the rest transparent', () => {
    const rectangle = { x: 0, y: 0, width: 1000, height: 1000 };
    const picture = recordPicture(Skia, canvas => canvas.drawRect(rectangle, Skia.Paint()));
    const bounds = { minX: -500, minY: -300, maxX: 2000, maxY: 2000 };
    const surface = Skia.Surface.Make(2, 2);

    surface.getCanvas().scale(1 / 1000, 1 / 1000);
    surface.getCanvas().drawPicture(rasterizePicture({ skia: Skia }, picture, bounds, 20));

    const alphas = surface
      .makeImageSnapshot()
      .readPixels()
      .filter((_, index) => index % 4 === 3);
    expect([...alphas]).toEqual([255, 0, 0, 0]);
  });
});
