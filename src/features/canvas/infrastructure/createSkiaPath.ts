import type { FillType, SkPath } from '@shopify/react-native-skia';
import type { PathPrimitive } from '#shared/domain/display-list';
import type { SkiaApi } from './SkiaApi';

const EVEN_ODD_FILL: FillType.EvenOdd = 1;

/** The caller disposes of the result. */
export function createSkiaPath(skia: SkiaApi, { contours, isClosed }: PathPrimitive): SkPath {
  const builder = skia.PathBuilder.Make().setFillType(EVEN_ODD_FILL);
  for (const contour of contours) {
    if (contour.length > 1) {
      builder.addPoly(contour.slice(), isClosed);
    }
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}
