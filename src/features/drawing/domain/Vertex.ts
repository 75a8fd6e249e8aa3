import type { Point2 } from '#shared/domain/geometry';

/** A point whose object is shared by all the segments that meet at it. */
export interface Vertex extends Point2 {
  /** While `chainSegments` runs: a stack of the segments that start here and are in no chain yet. */
  outgoingLink: Link | undefined;
  /** While `chainSegments` runs: the count of the segments that end here and are in no chain yet. */
  incomingCount: number;
  /** The coincident vertex that `traceBorders` uses instead of this one. */
  replacement: Vertex | undefined;
}

interface Link {
  readonly end: Vertex;
  readonly nextLink: Link | undefined;
}

export function createVertex(x: number, y: number): Vertex {
  return { x, y, outgoingLink: undefined, incomingCount: 0, replacement: undefined };
}
