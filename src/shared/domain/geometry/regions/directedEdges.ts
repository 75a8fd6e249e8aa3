import { groupBy } from '../../collections';

/** Two edges meet where their vertices are identical by `===`. */
export interface DirectedEdge<Vertex = unknown> {
  readonly start: Vertex;
  readonly end: Vertex;
}

/** Removes edges without length, and pairs of edges that join two vertices in both directions. */
export function cancelOppositeEdges<Edge extends DirectedEdge>(edges: readonly Edge[]): Edge[] {
  const edgesByStart = groupBy(edges, edge => edge.start);
  const remainingEdges = new Set(edges);
  remainingEdges.forEach(edge => {
    const opposite = edgesByStart
      .get(edge.end)
      ?.find(other => other.end === edge.start && remainingEdges.has(other));
    if (opposite) {
      remainingEdges.delete(edge);
      remainingEdges.delete(opposite);
    }
  });
  return Array.from(remainingEdges);
}

/** Links edges into loops. `selectNext` decides where several unused edges leave one vertex. */
export function linkEdges<Edge extends DirectedEdge>(
  edges: readonly Edge[],
  selectNext: (candidates: Edge[], previous: Edge) => Edge = candidates => candidates[0],
): Edge[][] {
  const edgesByStart = groupBy(edges, edge => edge.start);
  const unusedEdges = new Set(edges);
  const loops: Edge[][] = [];
  unusedEdges.forEach(first => {
    const loop: Edge[] = [];
    let edge = first;
    do {
      loop.push(edge);
      unusedEdges.delete(edge);
      const candidates = (edgesByStart.get(edge.end) ?? []).filter(
        other => other === first || unusedEdges.has(other),
      );
      edge = candidates.length > 1 ? selectNext(candidates, edge) : (candidates[0] ?? first);
    } while (edge !== first);
    loops.push(loop);
  });
  return loops;
}
