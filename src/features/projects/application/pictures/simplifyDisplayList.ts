import { groupBy, sumBy } from '#shared/domain/collections';
import { createDisplayGroup, createDisplayList } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, PathPrimitive } from '#shared/domain/display-list';
import { calculateBounds2, type Point2 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';

/** A dropped fill leaves a hole, so a line counts as this fraction of a fill of its size. */
const LINE_WEIGHT = 1 / 16;

const CONTOURS_PER_STEP = 2000;

interface WeightedContour {
  readonly points: readonly Point2[];
  readonly path: PathPrimitive;
  readonly paintOrder: number;
  readonly paintKey: string;
  readonly weight: number;
}

/**
 * Drops text, and the smallest contours until at most `maximumPointCount` points remain. Contours
 * of equal paint become one path, because each path is a native view when it is displayed.
 */
export function* simplifyDisplayList(
  { groups, scale }: DisplayList,
  maximumPointCount: number,
): Job<DisplayList> {
  let contours: WeightedContour[] = [];
  yield* runInBatches(groups, group => collectContours(group, contours), 1);
  for (let minimumWeight = 1; countPoints(contours) > maximumPointCount; minimumWeight *= 1.5) {
    contours = yield* filterContours(contours, minimumWeight);
  }
  const mergedGroups = Array.from(
    groupBy(contours, contour => contour.paintKey).values(),
    members => {
      const path = { ...members[0].path, contours: members.map(({ points }) => points) };
      return createDisplayGroup(members[0].paintOrder, [path], scale);
    },
  );
  return createDisplayList(mergedGroups, scale);
}

function collectContours(
  { primitives, paintOrder }: DisplayGroup,
  contours: WeightedContour[],
): void {
  const groupKey = contours.length;
  for (const path of primitives.filter(primitive => primitive.kind === 'path')) {
    // Fills of different groups can overlap, and the even-odd rule would leave that area empty.
    const fillKey = path.fill && [path.fill, groupKey];
    const paintKey = JSON.stringify([paintOrder, path.isClosed, fillKey, path.stroke]);
    for (const points of path.contours) {
      const { minX, minY, maxX, maxY } = calculateBounds2(points);
      const weight = Math.hypot(maxX - minX, maxY - minY) * (path.fill ? 1 : LINE_WEIGHT);
      contours.push({ points, path, paintOrder, paintKey, weight });
    }
  }
}

function* filterContours(
  contours: readonly WeightedContour[],
  minimumWeight: number,
): Job<WeightedContour[]> {
  const keptContours: WeightedContour[] = [];
  yield* runInBatches(
    contours,
    contour => {
      if (contour.weight >= minimumWeight) {
        keptContours.push(contour);
      }
    },
    CONTOURS_PER_STEP,
  );
  return keptContours;
}

function countPoints(contours: readonly WeightedContour[]): number {
  return sumBy(contours, ({ points }) => points.length);
}
