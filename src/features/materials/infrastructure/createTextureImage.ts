import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { convertImageToFile, decodeImage, limitImageSize } from '#features/canvas';
import { encodeBase64Chunks } from '#features/canvas/domain';
import { formatHexColour, type HexColour } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import type { TextureImage } from '../application';
import { createMaterialError } from '../domain';

const MAXIMUM_SIDE_PIXELS = 1024;
const SAMPLE_SIDE_PIXELS = 16;
const BYTES_PER_PIXEL = 4;

/** Converts the user's image file to a JPEG of at most `MAXIMUM_SIDE_PIXELS` a side. */
export function* createTextureImage(fileBytes: Uint8Array): Job<TextureImage> {
  const original = decodeImage(Skia, fileBytes);
  if (!original) {
    throw createMaterialError(
      'notAnImage',
      `fileBytes of length ${fileBytes.length} are not an image`,
    );
  }
  const aspectRatio = original.width() / original.height();
  const image = limitImageSize(Skia, original, MAXIMUM_SIDE_PIXELS);
  original.dispose();
  yield;
  const averageColour = calculateAverageColour(image);
  const base64Chunks = yield* encodeBase64Chunks(convertImageToFile(image, 'jpeg'));
  return { base64Chunks, aspectRatio, averageColour };
}

function calculateAverageColour(image: SkImage): HexColour {
  const sample = limitImageSize(Skia, image, SAMPLE_SIDE_PIXELS);
  const size = { width: sample.width(), height: sample.height() };
  const pixels = sample.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  sample.dispose();
  const sums = [0, 0, 0, 0];
  pixels?.forEach((value, index) => {
    sums[index % BYTES_PER_PIXEL] += value;
  });
  return formatHexColour(sums.slice(0, 3).map(sum => sum / (size.width * size.height)));
}
