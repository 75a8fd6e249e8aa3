import type { FillType, SkPath } from '@shopify/react-native-skia';
import type { PathPrimitive } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';
import type { SkiaApi } from './SkiaApi';

const EVEN_ODD_FILL: FillType.EvenOdd = 1;
const CONTOUR_BATCH_SIZE = 200;

/** The caller disposes of the result. One primitive can hold every hatch line of a facade. */
export function* createSkiaPath(skia: SkiaApi, { contours, isClosed }: PathPrimitive): Job<SkPath> {
  const builder = skia.PathBuilder.Make().setFillType(EVEN_ODD_FILL);
  yield* runInBatches(
    contours,
    contour => contour.length > 1 && builder.addPoly(contour.slice(), isClosed),
    CONTOUR_BATCH_SIZE,
  );
  const path = builder.detach();
  builder.dispose();
  return path;
}
