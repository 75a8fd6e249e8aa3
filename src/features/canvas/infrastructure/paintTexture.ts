import type { BlendMode, SkCanvas, SkImage, SkPath, TileMode } from '@shopify/react-native-skia';
import type { TexturePaint } from '#shared/domain/display-list';
import type { SkiaApi } from './SkiaApi';
import { LINEAR_FILTER, LINEAR_MIPMAP } from './skiaImages';

const REPEAT_TILING: TileMode.Repeat = 1;
const MODULATE_BLEND: BlendMode.Modulate = 13;

interface TexturedPath {
  readonly path: SkPath;
  readonly texture: TexturePaint;
  readonly image: SkImage;
  readonly opacity?: number;
}

export function paintTexture(
  skia: SkiaApi,
  canvas: SkCanvas,
  { path, texture: { matrix, tint }, image, opacity = 1 }: TexturedPath,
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
  const paint = skia.Paint();
  paint.setShader(shader);
  paint.setColorFilter(tintFilter);
  paint.setAlphaf(opacity);
  canvas.drawPath(path, paint);
  [paint, shader, tintFilter, pixelMatrix].forEach(object => object?.dispose());
}
