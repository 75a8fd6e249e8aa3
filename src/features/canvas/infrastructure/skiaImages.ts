import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import { resolvePrintColour } from '#shared/domain/display-list';
import { createRuleErrorFactory } from '#shared/domain/errors';
import type { Size } from '../domain';
import type { SkiaApi } from './SkiaApi';

export const LINEAR_FILTER: FilterMode.Linear = 1;
export const LINEAR_MIPMAP: MipmapMode.Linear = 2;

const IMAGE_FORMATS: Record<ImageEncoding, ImageFormat> = { jpeg: 3, png: 4 };
const JPEG_QUALITY = 88;

export type ImageEncoding = 'jpeg' | 'png';

const createCanvasError = createRuleErrorFactory<'outOfMemory'>('canvas');

/** Returns undefined if `bytes` are not an image file. The caller disposes of the result. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage | undefined {
  if (bytes.length === 0) {
    return undefined;
  }
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image ?? undefined;
}

/** Returns a white CPU surface, which is not limited by the GPU's maximum texture size. */
export function createSurface(skia: SkiaApi, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw createCanvasError('outOfMemory', `Cannot allocate a ${width} × ${height} surface`);
  }
  surface.getCanvas().clear(skia.Color(resolvePrintColour('paper')));
  return surface;
}

/** Transparent pixels become white. The caller disposes of the result. */
export function resizeImage(skia: SkiaApi, image: SkImage, factor: number): SkImage {
  const width = Math.max(1, Math.round(image.width() * factor));
  const height = Math.max(1, Math.round(image.height() * factor));
  const surface = createSurface(skia, { width, height });
  const canvas = surface.getCanvas();
  canvas.scale(width / image.width(), height / image.height());
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
  const resizedImage = surface.makeImageSnapshot();
  surface.dispose();
  return resizedImage;
}

/** Like `resizeImage`, but never enlarges. */
export function limitImageSize(skia: SkiaApi, image: SkImage, maximumSidePixels: number): SkImage {
  const longestSide = Math.max(image.width(), image.height());
  return resizeImage(skia, image, Math.min(1, maximumSidePixels / longestSide));
}

/** Disposes of `image`. */
export function convertImageToFile(image: SkImage, encoding: ImageEncoding): Uint8Array {
  const format = IMAGE_FORMATS[encoding];
  const bytes =
    encoding === 'jpeg' ? image.encodeToBytes(format, JPEG_QUALITY) : image.encodeToBytes(format);
  image.dispose();
  return bytes;
}
