import { runInBatches, type Job } from '#shared/domain/job';
import type { ViewFace } from '../projection/ViewFace';
import type { Vertex } from '../Vertex';
import type { Cell, CellEdge, Partition, Split } from './Cell';
import type { Border, VisibleFace } from './VisibleFace';

const SPLITS_PER_STEP = 200;

/** Allows only for rounding, where one line meets a split from both sides. */
const COINCIDENCE_TOLERANCE_MM = 1e-6;

/** Consecutive edges with the same face on the right of a split, in the split's direction. */
interface EdgeRun {
  readonly end: Vertex;
  readonly rightFace: ViewFace | undefined;
  readonly nextRun: EdgeRun | undefined;
}

type VisibleFaces = Map<ViewFace, VisibleFace>;

/** Joins the leaves of `partition` that show the same face. */
export function* traceBorders({ root, sides }: Partition): Job<VisibleFace[]> {
  const visibleFaces: VisibleFaces = new Map();
  sides.forEach((side, index) =>
    addPerimeterBorders(side, sides[(index + 1) % sides.length].start, visibleFaces),
  );
  const splits = collectSplits(root, []);
  yield* runInBatches(splits, split => addSplitBorders(split, visibleFaces), SPLITS_PER_STEP);
  return Array.from(visibleFaces.values());
}

/** A split precedes those that end on it, so their vertices are replaced before they are used. */
function collectSplits(cell: Cell, splits: Split[]): Split[] {
  for (let { split } = cell; split; split = split.right.split) {
    splits[splits.length] = split;
    collectSplits(split.left, splits);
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

function addPerimeterBorders(side: CellEdge, sideEnd: Vertex, visibleFaces: VisibleFaces): void {
  let edge: CellEdge | undefined = side;
  while (edge) {
    const { start, face }: CellEdge = edge;
    edge = findFaceChange(edge);
    if (face) {
      const end = edge ? edge.start : sideEnd;
      const border = { start, end, neighbour: undefined, isOnPerimeter: true };
      addBorder(getVisibleFace(visibleFaces, face), border);
    }
  }
}

/** Overlays the leaves on the two sides of a split. */
function addSplitBorders({ line, left, right }: Split, visibleFaces: VisibleFaces): void {
  let leftEdge: CellEdge | undefined = left.edge;
  let rightRun: EdgeRun | undefined = reverseEdges(right.edge);
  const splitEnd = getStart(right.edge);
  let start = getStart(leftEdge);
  let nextLeftEdge = findFaceChange(leftEdge);
  while (leftEdge && rightRun) {
    const leftEnd = nextLeftEdge ? getStart(nextLeftEdge) : splitEnd;
    const { end: rightEnd, rightFace, nextRun }: EdgeRun = rightRun;
    const rightExcess =
      nextLeftEdge && nextRun
        ? line.normalY * (rightEnd.x - leftEnd.x) - line.normalX * (rightEnd.y - leftEnd.y)
        : (nextLeftEdge ? 1 : 0) - (nextRun ? 1 : 0);
    const isLeftEnding = rightExcess > -COINCIDENCE_TOLERANCE_MM;
    const isRightEnding = rightExcess < COINCIDENCE_TOLERANCE_MM;
    const end = isLeftEnding ? leftEnd : rightEnd;
    const leftFace = leftEdge.face;
    if (leftFace !== rightFace) {
      addBorderPair(
        start,
        end,
        leftFace && getVisibleFace(visibleFaces, leftFace),
        rightFace && getVisibleFace(visibleFaces, rightFace),
      );
    }
    start = end;
    if (isLeftEnding) {
      leftEdge = nextLeftEdge;
      nextLeftEdge = leftEdge && findFaceChange(leftEdge);
    }
    if (isRightEnding) {
      rightEnd.replacement = end;
      rightRun = nextRun;
    }
  }
}

function addBorderPair(start: Vertex, end: Vertex, left?: VisibleFace, right?: VisibleFace): void {
  if (left) {
    addBorder(left, { start, end, neighbour: right, isOnPerimeter: false });
  }
  if (right) {
    addBorder(right, { start: end, end: start, neighbour: left, isOnPerimeter: false });
  }
}

function addBorder({ borders }: VisibleFace, border: Border): void {
  borders[borders.length] = border;
}

function getStart({ start }: CellEdge): Vertex {
  return start.replacement ?? start;
}

/** Returns the first edge after `firstEdge` on its line that has another face. */
function findFaceChange(firstEdge: CellEdge): CellEdge | undefined {
  let edge = firstEdge.nextOnLine;
  while (edge && edge.face === firstEdge.face) {
    edge = edge.nextOnLine;
  }
  return edge;
}

function reverseEdges(firstEdge: CellEdge): EdgeRun | undefined {
  let run: EdgeRun | undefined;
  for (let edge: CellEdge | undefined = firstEdge; edge; edge = findFaceChange(edge)) {
    run = { end: getStart(edge), rightFace: edge.face, nextRun: run };
  }
  return run;
}
