import { crc32 } from 'node:zlib';
import { Skia } from '@shopify/react-native-skia';
import { createRasterizer } from '#features/canvas';
import { writePng } from '#features/export/domain';
import { completeJob } from '#shared/domain/job';
import { createTestDisplayList, createTestRectangle } from '#test/builders/displayLists';
import { createFakeServices } from '#test/fakes/createFakeServices';

/** The page size includes the margins of 10 mm. */
async function writePage(widthInches, heightInches, dotsPerInch) {
  const [width, height] = [widthInches, heightInches].map(inches => (inches * 25.4 - 20) * 100);
  const displayList = createTestDisplayList([createTestRectangle(width, height)]);
  const rasterizer = await createRasterizer(Skia, createFakeServices().assetStore, displayList);
  return Buffer.from(completeJob(writePng(displayList, dotsPerInch, rasterizer)));
}

describe('writePng', () => {
  it('writes a 4 × 2 inch page at 150 dpi as 600 × 300 pixels', async () => {
    const png = new Uint8Array(await writePage(4, 2, 150));

    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));

    expect([image.width(), image.height()]).toEqual([600, 300]);
  });

  it('records 254 dpi as 10,000 pixels per metre in a valid chunk', async () => {
    const png = await writePage(4, 2, 254);

    const chunk = png.subarray(png.indexOf('pHYs'));

    expect(chunk.readUInt32BE(4)).toBe(10_000);
    expect(chunk.readUInt32BE(13)).toBe(crc32(chunk.subarray(0, 13)));
  });

  it('defaults to 150 dpi for a page that is too wide at 300 dpi', async () => {
    const png = new Uint8Array(await writePage(60, 1, undefined));

    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));

    expect(image.width()).toBe(60 * 150);
  });

  it.each([
    [12, 12],
    [30, 1],
  ])('refuses a %d × %d inch page at 600 dpi', async (widthInches, heightInches) => {
    await expect(writePage(widthInches, heightInches, 600)).rejects.toMatchObject({
      code: 'imageTooLarge',
    });
  });
});
