import type { BlendMode, SkCanvas, SkImage, SkPath, TileMode } from '@shopify/react-native-skia';
import type { TexturePaint } from '#shared/domain/display-list';
import type { SkiaApi } from './SkiaApi';
import { LINEAR_FILTER, LINEAR_MIPMAP } from './skiaImages';

const REPEAT_TILING: TileMode.Repeat = 1;
const MODULATE_BLEND: BlendMode.Modulate = 13;
/** Adds 1 − 2 × brightness to each channel, which keeps the hue. */
// prettier-ignore
const BRIGHTNESS_INVERSION = [
  1 / 3, -2 / 3, -2 / 3, 0, 1,
  -2 / 3, 1 / 3, -2 / 3, 0, 1,
  -2 / 3, -2 / 3, 1 / 3, 0, 1,
  0, 0, 0, 1, 0,
];

interface TexturedPath {
  readonly path: SkPath;
  readonly texture: TexturePaint;
  readonly image: SkImage;
  readonly opacity?: number;
  readonly isOnDarkPaper: boolean;
}

export function paintTexture(
  skia: SkiaApi,
  canvas: SkCanvas,
  { path, texture: { matrix, tint, isLineArt }, image, opacity = 1, isOnDarkPaper }: TexturedPath,
): void {
  // The shader's coordinates are pixels, while `matrix` maps the unit square.
  const columnDivisors = [image.width(), image.height(), 1];
  const pixelMatrix = skia.Matrix(matrix.map((value, index) => value / columnDivisors[index % 3]));
  const shader = image.makeShaderOptions(
    REPEAT_TILING,
    REPEAT_TILING,
    LINEAR_FILTER,
    LINEAR_MIPMAP,
    pixelMatrix,
  );
  const tintFilter = tint ? skia.ColorFilter.MakeBlend(skia.Color(tint), MODULATE_BLEND) : null;
  const inversionFilter =
    isLineArt && isOnDarkPaper ? skia.ColorFilter.MakeMatrix(BRIGHTNESS_INVERSION) : null;
  const paint = skia.Paint();
  paint.setShader(shader);
  paint.setColorFilter(inversionFilter ?? tintFilter);
  paint.setAlphaf(opacity);
  canvas.drawPath(path, paint);
  [paint, shader, tintFilter, inversionFilter, pixelMatrix].forEach(object => object?.dispose());
}
