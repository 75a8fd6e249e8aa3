import { isPointInBounds2, type Bounds2, type Point2 } from '#shared/domain/geometry';
import { SHAPE_TOLERANCE_MM } from './isSameShape';

type PointTest = (point: Point2) => boolean;

/** A finer grid comes from curves, which rectangles cannot reproduce. */
const MAXIMUM_CELL_COUNT = 4000;

/** Where a cell is tested: off its diagonals, along which sloped edges run. */
const PROBE_FRACTIONS = { x: 0.5, y: 0.37 };

/**
 * Covers the required cells of the grid through `points` with disjoint rectangles, each as large as
 * the allowed cells permit.
 */
export function coverWithRectangles(
  points: readonly Point2[],
  isRequired: PointTest,
  isAllowed = isRequired,
): Bounds2[] {
  const xs = listDistinctValues(points.map(({ x }) => x));
  const ys = listDistinctValues(points.map(({ y }) => y));
  if (xs.length * ys.length > MAXIMUM_CELL_COUNT) {
    return [];
  }
  const [probeXs, probeYs] = [listProbes(xs, PROBE_FRACTIONS.x), listProbes(ys, PROBE_FRACTIONS.y)];
  const rectangles: Bounds2[] = [];
  const isCovered: PointTest = point => rectangles.some(other => isPointInBounds2(point, other));
  const isFree: PointTest = point => !isCovered(point) && isAllowed(point);

  function growRectangle(column: number, row: number): Bounds2 {
    const [startRow, endRow] = growRange(probeYs, row, y => isFree({ x: probeXs[column], y }));
    const [startColumn, endColumn] = growRange(probeXs, column, x =>
      probeYs.slice(startRow, endRow).every(y => isFree({ x, y })),
    );
    return { minX: xs[startColumn], maxX: xs[endColumn], minY: ys[startRow], maxY: ys[endRow] };
  }

  probeXs.forEach((x, column) =>
    probeYs.forEach((y, row) => {
      if (!isCovered({ x, y }) && isRequired({ x, y })) {
        rectangles.push(growRectangle(column, row));
      }
    }),
  );
  return rectangles;
}

export function listDistinctValues(values: number[]): number[] {
  return values
    .sort((a, b) => a - b)
    .filter((value, index) => index === 0 || value - values[index - 1] > SHAPE_TOLERANCE_MM);
}

function listProbes(values: readonly number[], fraction: number): number[] {
  return values.slice(1).map((value, index) => values[index] + (value - values[index]) * fraction);
}

/** Returns the start and the exclusive end of the run of accepted `values` around `index`. */
function growRange(
  values: readonly number[],
  index: number,
  isAccepted: (value: number) => boolean,
): [number, number] {
  let [start, end] = [index, index + 1];
  while (start > 0 && isAccepted(values[start - 1])) {
    start--;
  }
  while (end < values.length && isAccepted(values[end])) {
    end++;
  }
  return [start, end];
}
