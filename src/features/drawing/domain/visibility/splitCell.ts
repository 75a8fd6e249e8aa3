import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { createVertex, type Vertex } from '../Vertex';
import { getCellCentre, type Cell, type CellEdge, type Split } from './Cell';
import type { Line } from './Line';

/** The part of a line within a leaf. */
export interface Chord {
  readonly line: Line;
  /** Where the perimeter leaves the left of `line`: within `startEdge`, or at its end. */
  readonly start: Vertex;
  readonly startEdge: CellEdge;
  /** Where it leaves the right. */
  readonly end: Vertex;
  readonly endEdge: CellEdge;
}

/** Returns undefined if the part of `leaf` on one side of `line` is thinner than the tolerance. */
export function findChord(leaf: Cell, line: Line): Chord | undefined {
  const { normalX, normalY, offset } = line;
  const firstEdge = leaf.edge;
  let startEdge: CellEdge | undefined;
  let endEdge: CellEdge | undefined;
  let startRatio = 1;
  let endRatio = 1;
  let edge = firstEdge;
  let distance = normalX * edge.start.x + normalY * edge.start.y + offset;
  do {
    const { next } = edge;
    const { x, y } = next.start;
    const nextDistance = normalX * x + normalY * y + offset;
    if (distance > DRAWING_TOLERANCE_MM && nextDistance <= DRAWING_TOLERANCE_MM) {
      startEdge = edge;
      startRatio = nextDistance < -DRAWING_TOLERANCE_MM ? distance / (distance - nextDistance) : 1;
    } else if (distance < -DRAWING_TOLERANCE_MM && nextDistance >= -DRAWING_TOLERANCE_MM) {
      endEdge = edge;
      endRatio = nextDistance > DRAWING_TOLERANCE_MM ? distance / (distance - nextDistance) : 1;
    }
    edge = next;
    distance = nextDistance;
  } while (edge !== firstEdge);

  if (!startEdge || !endEdge) {
    return undefined;
  }
  const start = getEdgeVertex(startEdge, startRatio);
  return { line, start, startEdge, end: getEdgeVertex(endEdge, endRatio), endEdge };
}

function getEdgeVertex({ start, next }: CellEdge, ratio: number): Vertex {
  const end = next.start;
  const { x, y } = start;
  return ratio === 1 ? end : createVertex(x + (end.x - x) * ratio, y + (end.y - y) * ratio);
}

/** Divides `leaf` along a result of `findChord`. Both parts keep its face. */
export function splitCell(leaf: Cell, { line, start, startEdge, end, endEdge }: Chord): Split {
  const centre = getCellCentre(leaf);
  const firstRightEdge = divideEdge(startEdge, start);
  const firstLeftEdge = divideEdge(endEdge, end);
  const { face } = startEdge;
  startEdge.next = { start, face, nextOnLine: undefined, next: firstLeftEdge };
  endEdge.next = { start: end, face, nextOnLine: undefined, next: firstRightEdge };
  const { farthestDepth } = leaf;
  leaf.split = {
    line,
    left: { edge: startEdge.next, parent: leaf, farthestDepth, split: undefined },
    right: { edge: endEdge.next, parent: leaf, farthestDepth, split: undefined },
    centre,
  };
  return leaf.split;
}

/** Makes `edge` end at `vertex`, and returns the edge that starts there. */
function divideEdge(edge: CellEdge, vertex: Vertex): CellEdge {
  const { face, nextOnLine, next } = edge;
  if (next.start === vertex) {
    return next;
  }
  const remainder = { start: vertex, face, nextOnLine, next };
  edge.nextOnLine = remainder;
  edge.next = remainder;
  return remainder;
}
