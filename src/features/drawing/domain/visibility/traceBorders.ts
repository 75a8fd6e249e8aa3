import type { Point2 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { ViewFace } from '../projection/ViewFace';
import type { Cell, Split } from './Cell';
import type { VisibleFace } from './VisibleFace';

const SPLITS_PER_STEP = 150;

/** Consecutive edges of leaves that have the same face on their left. */
interface EdgeRun {
  readonly start: Point2;
  end: Point2;
  readonly face: ViewFace | undefined;
}

type VisibleFaces = Map<ViewFace, VisibleFace>;

/** Joins the leaves of `root` that show the same face. */
export function* traceBorders(root: Cell): Job<VisibleFace[]> {
  const visibleFaces: VisibleFaces = new Map();
  addPerimeterBorders(root, visibleFaces);
  const splits = collectSplits(root, []);
  yield* runInBatches(splits, split => addSplitBorders(split, visibleFaces), SPLITS_PER_STEP);
  return Array.from(visibleFaces.values());
}

function collectSplits({ split }: Cell, splits: Split[]): Split[] {
  if (split) {
    splits.push(split);
    collectSplits(split.left, splits);
    collectSplits(split.right, splits);
  }
  return splits;
}

function getVisibleFace(visibleFaces: VisibleFaces, face: ViewFace): VisibleFace {
  let visibleFace = visibleFaces.get(face);
  if (!visibleFace) {
    visibleFace = { face, index: visibleFaces.size, borders: [] };
    visibleFaces.set(face, visibleFace);
  }
  return visibleFace;
}

function addPerimeterBorders(root: Cell, visibleFaces: VisibleFaces): void {
  const runs = root.points.flatMap((_point, index) => collectRuns(root, index, []));
  runs.forEach(({ start, end, face }) => {
    if (face) {
      const border = { start, end, neighbour: undefined, isOnPerimeter: true };
      getVisibleFace(visibleFaces, face).borders.push(border);
    }
  });
}

/** Overlays the leaves on the two sides of a split. The edges on its right run backwards. */
function addSplitBorders({ line, left, right }: Split, visibleFaces: VisibleFaces): void {
  const leftRuns = collectRuns(left, left.points.length - 1, []);
  const rightRuns = collectRuns(right, right.points.length - 1, []);
  let leftIndex = 0;
  let rightIndex = rightRuns.length - 1;
  let { start } = leftRuns[0];
  while (leftIndex < leftRuns.length) {
    const { end: leftEnd, face: leftFace } = leftRuns[leftIndex];
    const { start: rightEnd, face: rightFace } = rightRuns[rightIndex];
    const rightExcess =
      line.normalY * (rightEnd.x - leftEnd.x) - line.normalX * (rightEnd.y - leftEnd.y);
    const isLeftEndingFirst =
      rightIndex === 0 || (leftIndex < leftRuns.length - 1 && rightExcess > 0);
    const end = isLeftEndingFirst ? leftEnd : rightEnd;
    if (leftFace !== rightFace) {
      addBorderPair(
        start,
        end,
        leftFace && getVisibleFace(visibleFaces, leftFace),
        rightFace && getVisibleFace(visibleFaces, rightFace),
      );
    }
    start = end;
    if (isLeftEndingFirst) {
      leftIndex++;
    } else {
      rightIndex--;
    }
  }
}

function addBorderPair(start: Point2, end: Point2, left?: VisibleFace, right?: VisibleFace): void {
  left?.borders.push({ start, end, neighbour: right, isOnPerimeter: false });
  right?.borders.push({ start: end, end: start, neighbour: left, isOnPerimeter: false });
}

/** Collects, in counterclockwise order, what the leaves of `cell` show along one of its edges. */
function collectRuns(cell: Cell, edgeIndex: number, runs: EdgeRun[]): EdgeRun[] {
  const { points, split, face } = cell;
  if (!split) {
    const end = points[edgeIndex + 1 < points.length ? edgeIndex + 1 : 0];
    const count = runs.length;
    if (count > 0 && runs[count - 1].face === face) {
      runs[count - 1].end = end;
    } else {
      runs[count] = { start: points[edgeIndex], end, face };
    }
    return runs;
  }
  const { left, right } = split;
  const leftOffset = edgeIndex - left.parentEdgeIndex;
  const rightOffset = edgeIndex - right.parentEdgeIndex;
  const leftIndex = leftOffset < 0 ? leftOffset + points.length : leftOffset;
  const rightIndex = rightOffset < 0 ? rightOffset + points.length : rightOffset;
  if (leftIndex >= left.points.length - 1) {
    return collectRuns(right, rightIndex, runs);
  }
  if (rightIndex >= right.points.length - 1) {
    return collectRuns(left, leftIndex, runs);
  }
  return left.points[leftIndex] === points[edgeIndex]
    ? collectRuns(right, rightIndex, collectRuns(left, leftIndex, runs))
    : collectRuns(left, leftIndex, collectRuns(right, rightIndex, runs));
}
