import type { Ring } from '../geometry';

type SpanVisitor = (y: number, startX: number, endX: number) => void;

/** The edge `x = originX + slope * y`, which crosses the lines from `startY` to before `endY`. */
interface ScanEdge {
  readonly startY: number;
  readonly endY: number;
  readonly originX: number;
  readonly slope: number;
}

/**
 * Calls `visitSpan` for each interval of a line of integer y that is inside `rings` by the even-odd
 * rule. The edges of `rings` must not cross each other.
 */
export function scanRings(rings: readonly Ring[], visitSpan: SpanVisitor): void {
  const edges = listScanEdges(rings).sort((a, b) => a.startY - b.startY);
  let activeEdges: ScanEdge[] = [];
  let nextIndex = 0;
  let startY = edges[0]?.startY ?? Infinity;
  // Each iteration handles a band of lines that cross the same edges in the same order.
  while (startY < Infinity) {
    while (nextIndex < edges.length && edges[nextIndex].startY === startY) {
      activeEdges.push(edges[nextIndex++]);
    }
    const endY = activeEdges.reduce(
      (y, edge) => (edge.endY < y ? edge.endY : y),
      edges[nextIndex]?.startY ?? Infinity,
    );
    scanBand(activeEdges, startY, endY, visitSpan);
    activeEdges = activeEdges.filter(edge => edge.endY > endY);
    startY = endY;
  }
}

function listScanEdges(rings: readonly Ring[]): ScanEdge[] {
  const edges: ScanEdge[] = [];
  rings.forEach(ring => {
    for (let index = 0; index < ring.length; index++) {
      const a = ring[index];
      const b = ring[(index + 1) % ring.length];
      const startY = Math.ceil(a.y < b.y ? a.y : b.y);
      const endY = Math.ceil(a.y < b.y ? b.y : a.y);
      if (startY < endY) {
        const slope = (b.x - a.x) / (b.y - a.y);
        edges.push({ startY, endY, originX: a.x - slope * a.y, slope });
      }
    }
  });
  return edges;
}

function scanBand(edges: ScanEdge[], startY: number, endY: number, visitSpan: SpanVisitor): void {
  sortEdges(edges, (startY + endY - 1) / 2);
  for (let index = 1; index < edges.length; index += 2) {
    const left = edges[index - 1];
    const right = edges[index];
    for (let y = startY; y < endY; y++) {
      visitSpan(y, left.originX + left.slope * y, right.originX + right.slope * y);
    }
  }
}

/** An insertion sort by x at `y`, since the order changes little from one band to the next. */
function sortEdges(edges: ScanEdge[], y: number): void {
  for (let sortedCount = 1; sortedCount < edges.length; sortedCount++) {
    const edge = edges[sortedCount];
    const x = edge.originX + edge.slope * y;
    let index = sortedCount;
    for (; index > 0 && edges[index - 1].originX + edges[index - 1].slope * y > x; index--) {
      edges[index] = edges[index - 1];
    }
    edges[index] = edge;
  }
}
