import { getMinimumBy } from '#shared/domain/collections';
import { interpolate2, type Ring } from '#shared/domain/geometry';
import { closePath } from '../curves/arcs';
import { countVertices, createPathFigure, type Figure } from '../Figure';

/** This many vertices of the greatest encoded length still fit into a chunk record. */
export const CHUNK_VERTEX_COUNT = 4000;

/** A cut must leave at most this share of the vertices on each side. */
const MAXIMUM_PART_SHARE = 0.8;

type Axis = 'x' | 'y';

/** Splits `figure` into figures that each fit into one chunk. */
export function splitFigure(figure: Figure): Figure[] {
  const vertexCount = countVertices(figure);
  if (vertexCount <= CHUNK_VERTEX_COUNT || figure.kind === 'text') {
    return [figure];
  }
  if (figure.kind === 'path') {
    const middleIndex = Math.floor(vertexCount / 2);
    const halves = [figure.vertices.slice(0, middleIndex + 1), figure.vertices.slice(middleIndex)];
    return halves.map(createPathFigure).flatMap(splitFigure);
  }
  const cuts = [cutFill(figure.rings, 'x'), cutFill(figure.rings, 'y')];
  const halves = getMinimumBy(cuts, countLargestPart);
  // If most edges cross both cuts, cutting would not end, so only the outline is kept.
  const parts =
    countLargestPart(halves) <= vertexCount * MAXIMUM_PART_SHARE
      ? halves
      : figure.rings.map(ring => createPathFigure(closePath(ring)));
  return parts.filter(part => countVertices(part) > 0).flatMap(splitFigure);
}

function countLargestPart(parts: readonly Figure[]): number {
  return Math.max(...parts.map(countVertices));
}

/** Cuts at the median of the vertices along `axis`. */
function cutFill(rings: readonly Ring[], axis: Axis): Figure[] {
  const values = Float64Array.from(rings.flat(), point => point[axis]).sort();
  const median = values[Math.floor(values.length / 2)];
  return [true, false].map(isLowSide => ({
    kind: 'fill',
    rings: rings
      .map(ring => clipRing(ring, axis, median, isLowSide))
      .filter(ring => ring.length > 2),
  }));
}

/** The Sutherland-Hodgman algorithm for one half-plane. */
function clipRing(ring: Ring, axis: Axis, limit: number, isLowSide: boolean): Ring {
  return ring.flatMap((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const isStartLow = start[axis] < limit;
    const isEndLow = end[axis] < limit;
    const points = isStartLow === isLowSide ? [start] : [];
    if (isStartLow !== isEndLow) {
      points.push(interpolate2(start, end, (limit - start[axis]) / (end[axis] - start[axis])));
    }
    return points;
  });
}
