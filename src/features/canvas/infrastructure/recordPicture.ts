import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import type { Bounds2 } from '#shared/domain/geometry';
import type { SkiaApi } from './SkiaApi';

// Skia's default bounds start at the origin, which would cull negative coordinates.
const RECORDING_BOUNDS = { minX: -1e8, minY: -1e8, maxX: 1e8, maxY: 1e8 };

/**
 * The caller disposes of the result. Without `paintContent`, the picture is empty. Skia skips the
 * whole picture while `bounds` are off screen.
 */
export function recordPicture(
  skia: SkiaApi,
  paintContent?: (canvas: SkCanvas) => void,
  bounds: Bounds2 = RECORDING_BOUNDS,
): SkPicture {
  const { minX, minY, maxX, maxY } = bounds;
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording({
    x: minX,
    y: minY,
    width: maxX - minX,
    height: maxY - minY,
  });
  paintContent?.(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
