import { getSignedArea, interpolate2, isPointInRing, type Point2 } from '#shared/domain/geometry';

/** A closed polygon, as vertex indices. */
export type Loop = readonly number[];

/** Returns the outlines of the union of coplanar `loops`, by cancelling their opposite edges. */
export function mergeLoops(loops: readonly Loop[]): readonly Loop[] {
  if (loops.length === 1) {
    return loops;
  }
  const successors = new Map<number, number[]>();
  loops.forEach(loop => {
    for (let position = 0; position < loop.length; position++) {
      addEdge(successors, loop[position], loop[(position + 1) % loop.length]);
    }
  });

  const mergedLoops: Loop[] = [];
  successors.forEach((ends, start) => {
    const path = [start];
    for (let next = ends.pop(); next !== undefined; next = successors.get(next)?.pop()) {
      const position = path.indexOf(next);
      if (position >= 0) {
        mergedLoops.push(path.splice(position));
      }
      path.push(next);
    }
  });
  return mergedLoops;
}

function addEdge(successors: Map<number, number[]>, start: number, end: number): void {
  const oppositeEnds = successors.get(end);
  const oppositePosition = oppositeEnds ? oppositeEnds.indexOf(start) : -1;
  if (oppositePosition >= 0) {
    oppositeEnds?.splice(oppositePosition, 1);
    return;
  }
  const ends = successors.get(start);
  if (ends) {
    ends.push(end);
  } else {
    successors.set(start, [end]);
  }
}

/** Groups coplanar `loops` into counterclockwise outlines, each followed by its holes. */
export function nestLoops(
  loops: readonly Loop[],
  getPoint: (vertexIndex: number) => Point2,
): (readonly Loop[])[] {
  if (loops.length === 1) {
    return [loops];
  }
  const polygons = loops.map(loop => {
    const ring = loop.map(getPoint);
    return { loops: [loop], ring, area: getSignedArea(ring) };
  });
  const outlines = polygons.filter(({ area }) => area >= 0).sort((a, b) => a.area - b.area);
  polygons
    .filter(({ area }) => area < 0)
    .forEach(hole => {
      // A hole can touch its outline at a vertex, but not along an edge.
      const point = interpolate2(hole.ring[0], hole.ring[1], 0.5);
      const outline = outlines.find(({ ring }) => isPointInRing(point, ring));
      if (outline) {
        outline.loops.push(hole.loops[0]);
      } else {
        // Welding can invert a sliver. It stays, since the solid would be open without its edges.
        outlines.push(hole);
      }
    });
  return outlines.map(outline => outline.loops);
}
