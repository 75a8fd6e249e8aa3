import { Skia } from '@shopify/react-native-skia';
import { convertImageToFile, decodeImage, limitImageSize } from '#features/canvas';
import { encodeBase64Chunks } from '#features/canvas/domain';
import type { Job } from '#shared/domain/job';
import type { PlanPhoto } from '../application';
import { createUnderlayError } from '../domain';

/** About 185 dots per inch on an A3 sheet, which keeps its dimensions legible. */
export const MAXIMUM_PHOTO_SIDE_PIXELS = 3072;

/** Skia applies the EXIF orientation as it decodes, so the result needs none. PDF would ignore it. */
export function* createPlanPhoto(fileBytes: Uint8Array): Job<PlanPhoto> {
  const original = decodeImage(Skia, fileBytes);
  if (!original) {
    throw createUnderlayError(
      'notAnImage',
      `fileBytes of length ${fileBytes.length} are not an image`,
    );
  }
  const image = limitImageSize(Skia, original, MAXIMUM_PHOTO_SIDE_PIXELS);
  original.dispose();
  const size = { width: image.width(), height: image.height() };
  yield 0.5;
  return { ...size, base64Chunks: yield* encodeBase64Chunks(convertImageToFile(image, 'jpeg')) };
}
