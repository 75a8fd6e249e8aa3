import { toByteArray } from 'base64-js';
import { convertImageToFile } from '#features/canvas';
import { completeJob } from '#shared/domain/job';
import { createStripeImage, decodeTestImage } from '#test/builders/images';
import { createPlanPhoto } from '../infrastructure/createPlanPhoto';

/** An APP1 segment whose only tag is orientation 6: turn by 90° clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

describe('createPlanPhoto', () => {
  it('turns a photo upright by its EXIF orientation', () => {
    const jpeg = convertImageToFile(decodeTestImage(createStripeImage(80, 40)), 'jpeg');
    const bytes = Uint8Array.from([...jpeg.slice(0, 2), ...EXIF_SEGMENT, ...jpeg.slice(2)]);

    const { base64Chunks, width, height } = completeJob(createPlanPhoto(bytes));
    const pixels = decodeTestImage(toByteArray(base64Chunks.join(''))).readPixels();

    expect([width, height]).toEqual([40, 80]);
    // The black left half is now the top half, so it includes the top right pixel.
    expect(pixels[(width - 1) * 4]).toBeLessThan(10);
  });

  it('reduces a large photo to 3072 pixels', () => {
    const photo = completeJob(createPlanPhoto(createStripeImage(6144, 100)));

    expect(photo).toMatchObject({ width: 3072, height: 50 });
  });

  it('refuses a file that is not an image', () => {
    expect(() => completeJob(createPlanPhoto(Uint8Array.from([1, 2, 3])))).toThrow('not an image');
  });
});
