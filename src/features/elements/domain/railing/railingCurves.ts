import type { Railing } from '#features/model/domain';
import {
  convertCurvesToPath,
  findNearestCurve,
  getPathCurves,
  isClosedPath,
  isSamePoint2,
  offsetPath,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { createCirculationError } from '../circulation/circulationErrors';

/** Returns the leg nearest to `point`. Without `point`, only a railing of one leg has a curve. */
export function findRailingCurve({ path }: Railing, point?: Point2): Curve | undefined {
  const curves = getPathCurves(path);
  if (!point) {
    return curves.length === 1 ? curves[0] : undefined;
  }
  return findNearestCurve(curves, point);
}

/**
 * Replaces the leg `previous`. The legs beyond an end that moves are dropped, as a trim or a split
 * requires. If both ends move, `curve` is an offset, and the whole path follows it.
 */
export function setRailingCurve(draft: Railing, curve: Curve, previous: Curve): void {
  const curves = getPathCurves(draft.path);
  const index = curves.findIndex(
    ({ start, end }) => isSamePoint2(start, previous.start) && isSamePoint2(end, previous.end),
  );
  const isStartKept = isSamePoint2(curve.start, previous.start);
  const isEndKept = isSamePoint2(curve.end, previous.end);
  // A trim between two legs of one railing can drop the second leg with the first edit.
  if (index < 0) {
    throw createCirculationError(
      'legsNotTrimmable',
      `previous is not a leg of railing "${draft.id}"`,
    );
  }
  draft.path = convertCurvesToPath(
    isStartKept || isEndKept
      ? [
          ...(isStartKept ? curves.slice(0, index) : []),
          curve,
          ...(isEndKept ? curves.slice(index + 1) : []),
        ]
      : offsetPath(
          curves,
          projectOntoCurve(previous, curve.start).leftOffset,
          isClosedPath(draft.path),
        ),
  );
}
