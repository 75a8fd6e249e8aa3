import type { Point2 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { Segment } from '../chainSegments';
import type { ViewFace } from '../projection/ViewFace';
import type { Cell, Split } from './Cell';
import type { Line } from './Line';
import type { VisibleFace } from './VisibleFace';

const SPLITS_PER_STEP = 150;

/** An edge of a leaf, with the leaf's face on its left. */
interface LeafEdge extends Segment {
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
  const edges = root.edgeLines.flatMap(line => collectLeafEdges(root, line, []));
  edges.forEach(({ start, end, face }) => {
    if (face) {
      const border = { start, end, neighbour: undefined, isOnPerimeter: true };
      getVisibleFace(visibleFaces, face).borders.push(border);
    }
  });
}

/** Overlays the leaves on the two sides of a split. The edges on its right run backwards. */
function addSplitBorders({ line, left, right }: Split, visibleFaces: VisibleFaces): void {
  const leftEdges = collectLeafEdges(left, line, []);
  const rightEdges = collectLeafEdges(right, line, []);
  let leftIndex = 0;
  let rightIndex = rightEdges.length - 1;
  let { start } = leftEdges[0];
  while (leftIndex < leftEdges.length) {
    const { end: leftEnd, face: leftFace } = leftEdges[leftIndex];
    const { start: rightEnd, face: rightFace } = rightEdges[rightIndex];
    const rightExcess =
      line.normalY * (rightEnd.x - leftEnd.x) - line.normalX * (rightEnd.y - leftEnd.y);
    const isLeftEndingFirst =
      rightIndex === 0 || (leftIndex < leftEdges.length - 1 && rightExcess > 0);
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

/** Collects, in counterclockwise order, the edges that the leaves of `cell` have on `line`. */
function collectLeafEdges(cell: Cell, line: Line, edges: LeafEdge[]): LeafEdge[] {
  const { points, split } = cell;
  const index = cell.edgeLines.indexOf(line);
  if (index < 0) {
    return edges;
  }
  if (!split) {
    edges.push({ start: points[index], end: points[(index + 1) % points.length], face: cell.face });
    return edges;
  }
  const { left, right } = split;
  const leftIndex = left.edgeLines.indexOf(line);
  const isLeftFirst = leftIndex >= 0 && left.points[leftIndex] === points[index];
  collectLeafEdges(isLeftFirst ? left : right, line, edges);
  return collectLeafEdges(isLeftFirst ? right : left, line, edges);
}
