import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import type { SkiaApi } from './SkiaApi';

// Skia's default bounds start at the origin, which would cull negative coordinates.
const RECORDING_BOUNDS = { x: -1e8, y: -1e8, width: 2e8, height: 2e8 };

/** The caller disposes of the result. Without `paintContent`, the picture is empty. */
export function recordPicture(skia: SkiaApi, paintContent?: (canvas: SkCanvas) => void): SkPicture {
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording(RECORDING_BOUNDS);
  paintContent?.(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
