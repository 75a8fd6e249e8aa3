import type { Ring } from '../geometry';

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
 * even-odd rule. The edges of `rings` must not cross each other.
 */
export function scanRings(rings: readonly Ring[], visitBand: BandVisitor): void {
  const edges = listScanEdges(rings).sort((a, b) => a.startY - b.startY);
  const activeEdges: ScanEdge[] = [];
  let nextIndex = 0;
  let startY = edges[0]?.startY ?? Infinity;
  // Each iteration handles a band of lines that cross the same edges in the same order.
  while (startY < Infinity) {
    while (nextIndex < edges.length && edges[nextIndex].startY === startY) {
      activeEdges.push(edges[nextIndex++]);
    }
    const endY = findBandEnd(
      activeEdges,
      nextIndex < edges.length ? edges[nextIndex].startY : Infinity,
    );
    scanBand(activeEdges, startY, endY, visitBand);
    removeEndedEdges(activeEdges, endY);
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

function findBandEnd(edges: readonly ScanEdge[], maximumY: number): number {
  let bandEndY = maximumY;
  for (let index = 0; index < edges.length; index++) {
    const { endY } = edges[index];
    bandEndY = endY < bandEndY ? endY : bandEndY;
  }
  return bandEndY;
}

function removeEndedEdges(edges: ScanEdge[], y: number): void {
  let keptCount = 0;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    if (edge.endY > y) {
      edges[keptCount++] = edge;
    }
  }
  edges.length = keptCount;
}

function scanBand(edges: ScanEdge[], startY: number, endY: number, visitBand: BandVisitor): void {
  sortEdges(edges, (startY + endY - 1) / 2);
  for (let index = 1; index < edges.length; index += 2) {
    visitBand(edges[index - 1], edges[index], startY, endY);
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
