import type { FootprintRoof } from '#features/model/domain';
import {
  getLoopCurves,
  getSignedLoopArea,
  isPointInRing,
  reverseCurve,
  tessellateLoop,
} from '#shared/domain/geometry';
import type { Curve } from '#shared/domain/geometry';
import type { Sketch } from '../../sketch/validateSketch';

export type Footprint = Pick<
  FootprintRoof,
  'boundary' | 'slopes' | 'overhangs' | 'shouldTrimEaves'
>;

export interface FootprintEdge extends Curve {
  /** In degrees; null for a gable. */
  readonly slope: number | null;
  readonly overhang: number;
}

/** Returns the edges of each loop, in the order and direction of the boundary. */
export function getFootprintEdges({ boundary, slopes, overhangs }: Footprint): FootprintEdge[][] {
  return boundary.map((loop, loopIndex) =>
    getLoopCurves(loop).map((curve, index) => ({
      ...curve,
      slope: slopes[loopIndex][index],
      overhang: overhangs[loopIndex][index],
    })),
  );
}

/** Returns the distinct overhangs of the sloped edges. */
export function listEaveOverhangs(footprint: Footprint): number[] {
  const eaves = getFootprintEdges(footprint)
    .flat()
    .filter(edge => edge.slope !== null);
  return Array.from(new Set(eaves.map(eave => eave.overhang)));
}

/** Returns 1 if the sketched area is on the left of the loop, and -1 if it is on the right. */
export function getInteriorSign(boundary: Sketch, loopIndex: number): 1 | -1 {
  const loop = boundary[loopIndex];
  const depth = boundary.filter(
    other => other !== loop && isPointInRing(loop[0], tessellateLoop(other)),
  ).length;
  const isCounterclockwise = getSignedLoopArea(loop) > 0;
  return isCounterclockwise === (depth % 2 === 0) ? 1 : -1;
}

/** Returns the edges of each loop, directed so that the roof is on their left. */
export function getOrientedEdges(footprint: Footprint): FootprintEdge[][] {
  return getFootprintEdges(footprint).map((edges, loopIndex) =>
    getInteriorSign(footprint.boundary, loopIndex) > 0
      ? edges
      : edges.map(edge => ({ ...edge, ...reverseCurve(edge) })).reverse(),
  );
}
