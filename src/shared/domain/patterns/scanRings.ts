import type { Ring, Transform2 } from '../geometry';

/** Receives the lines from `startY` to before `endY`, each between the two edges. */
type BandVisitor = (left: ScanEdge, right: ScanEdge, startY: number, endY: number) => void;

/** The edge `x = originX + slope * y`, which crosses the lines from `startY` to before `endY`. */
export interface ScanEdge {
  readonly startY: number;
  readonly endY: number;
  readonly originX: number;
  readonly slope: number;
}

/**
 * Calls `visitBand` for the intervals of the lines of integer y that are inside `rings` by the
 * even-odd rule, after `transform`. The edges of `rings` must not cross each other.
 */
export function scanRings(
  rings: readonly Ring[],
  transform: Transform2,
  visitBand: BandVisitor,
): void {
  const edges = listScanEdges(rings, transform).sort((a, b) => a.startY - b.startY);
  const edgeCount = edges.length;
  // The edges from `startIndex` to before `endIndex` cross the current band.
  let startIndex = 0;
  let endIndex = 0;
  let startY = edges[0]?.startY;
  // Each iteration handles a band of lines that cross the same edges in the same order.
  while (startIndex < edgeCount) {
    while (endIndex < edgeCount && edges[endIndex].startY === startY) {
      endIndex++;
    }
    let endY = endIndex < edgeCount ? edges[endIndex].startY : Infinity;
    for (let index = startIndex; index < endIndex; index++) {
      const edgeEndY = edges[index].endY;
      endY = edgeEndY < endY ? edgeEndY : endY;
    }
    sortEdges(edges, startIndex, endIndex, (startY + endY - 1) / 2);
    for (let index = startIndex + 1; index < endIndex; index += 2) {
      visitBand(edges[index - 1], edges[index], startY, endY);
    }
    startIndex = removeEndedEdges(edges, startIndex, endIndex, endY);
    startY = endY;
  }
}

function listScanEdges(rings: readonly Ring[], { a, b, c, d, e, f }: Transform2): ScanEdge[] {
  const edges: ScanEdge[] = [];
  for (const ring of rings) {
    const last = ring[ring.length - 1];
    let previousX = a * last.x + c * last.y + e;
    let previousY = b * last.x + d * last.y + f;
    let previousLineY = Math.ceil(previousY);
    for (const point of ring) {
      const x = a * point.x + c * point.y + e;
      const y = b * point.x + d * point.y + f;
      const lineY = Math.ceil(y);
      if (lineY > previousLineY || lineY < previousLineY) {
        const slope = (x - previousX) / (y - previousY);
        edges[edges.length] = {
          startY: lineY < previousLineY ? lineY : previousLineY,
          endY: lineY < previousLineY ? previousLineY : lineY,
          originX: previousX - slope * previousY,
          slope,
        };
      }
      previousX = x;
      previousY = y;
      previousLineY = lineY;
    }
  }
  return edges;
}

/** Moves the edges that continue beyond `y` to the end of the range, and returns their start. */
function removeEndedEdges(
  edges: ScanEdge[],
  startIndex: number,
  endIndex: number,
  y: number,
): number {
  let keptIndex = endIndex;
  for (let index = endIndex - 1; index >= startIndex; index--) {
    const edge = edges[index];
    if (edge.endY > y) {
      edges[--keptIndex] = edge;
    }
  }
  return keptIndex;
}

/** An insertion sort by x at `y`, since the order changes little from one band to the next. */
function sortEdges(edges: ScanEdge[], startIndex: number, endIndex: number, y: number): void {
  for (let nextIndex = startIndex + 1; nextIndex < endIndex; nextIndex++) {
    const edge = edges[nextIndex];
    const x = edge.originX + edge.slope * y;
    for (let index = nextIndex; index > startIndex; index--) {
      const previous = edges[index - 1];
      if (previous.originX + previous.slope * y <= x) {
        break;
      }
      edges[index] = previous;
      edges[index - 1] = edge;
    }
  }
}
