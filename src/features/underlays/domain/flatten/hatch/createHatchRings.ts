import {
  calculateBounds2,
  getDistance2,
  isBoundsInside2,
  isPointInRing,
  transformPoints,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Point2, Ring } from '#shared/domain/geometry';
import { createUnitArc, tessellateVertices } from '../curves/arcs';
import { removeRepeatedPoints } from '../curves/flattenCurves';
import { tessellateSpline } from '../curves/tessellateSpline';
import type { HatchArcEdge, HatchEdge, HatchShape } from '../SourceShape';

/** By island style: the most rings that can be around a ring that still bounds the hatch. */
const MAXIMUM_RING_DEPTHS: Record<number, number | undefined> = { 1: 1, 2: 0 };

/** Returns the rings that bound `hatch` by the even-odd rule, in its object coordinates. */
export function createHatchRings({ loops, islandStyle }: HatchShape): Ring[] {
  const rings = loops
    .map(edges => joinEdges(edges.map(tessellateHatchEdge)))
    .filter(ring => ring.length > 2);
  const maximumDepth = MAXIMUM_RING_DEPTHS[islandStyle];
  if (maximumDepth === undefined) {
    return rings;
  }
  const bounds = rings.map(calculateBounds2);
  return rings.filter((ring, index) => {
    const outerRings = rings.filter(
      (other, otherIndex) =>
        isBoundsInside2(bounds[index], bounds[otherIndex]) &&
        !isBoundsInside2(bounds[otherIndex], bounds[index]) &&
        isPointInRing(ring[0], other),
    );
    return outerRings.length <= maximumDepth;
  });
}

function tessellateHatchEdge(edge: HatchEdge): Point2[] {
  switch (edge.kind) {
    case 'path':
      return tessellateVertices(edge.vertices);
    case 'arc':
      return tessellateArcEdge(edge);
    case 'spline':
      return tessellateSpline(edge, WORLD_FRAME);
  }
}

function tessellateArcEdge(edge: HatchArcEdge): Point2[] {
  const { x, y } = edge.majorAxis;
  const ratio = edge.isClockwise ? -edge.axisRatio : edge.axisRatio;
  const transform = { a: x, b: y, c: -y * ratio, d: x * ratio, e: edge.centre.x, f: edge.centre.y };
  const unitArc = tessellateVertices(createUnitArc(edge.startParameter, edge.endParameter));
  return transformPoints(transform, unitArc);
}

/** The edges of a loop are in order, but some writers leave each in its original direction. */
function joinEdges(allEdges: readonly Point2[][]): Ring {
  const edges = allEdges.filter(edge => edge.length > 1);
  edges.forEach((edge, index) => {
    const [start, end] = getEnds(edge);
    const isReversed =
      index === 0
        ? edges.length > 2 && getGap(start, getEnds(edges[1])) < getGap(end, getEnds(edges[1]))
        : getGap(end, edges[index - 1].slice(-1)) < getGap(start, edges[index - 1].slice(-1));
    if (isReversed) {
      edge.reverse();
    }
  });
  return removeRepeatedPoints(edges.flat());
}

function getEnds(edge: readonly Point2[]): Point2[] {
  return [edge[0], edge[edge.length - 1]];
}

function getGap(point: Point2, targets: readonly Point2[]): number {
  return Math.min(...targets.map(target => getDistance2(point, target)));
}
