import {
  createRegion,
  getLoopCurves,
  getSignedLoopArea,
  isPointInRing,
  tessellateLoop,
  transformCurve,
} from '#shared/domain/geometry';
import type { PathVertex, Region, Ring, Transform2 } from '#shared/domain/geometry';
import type { Sketch } from './validateSketch';

interface NestedRing {
  readonly ring: Ring;
  /** An opening has an odd number of them. */
  readonly surroundingRings: readonly Ring[];
}

function nestRings(sketch: Sketch): NestedRing[] {
  const rings = sketch.map(tessellateLoop);
  return rings.map(ring => ({
    ring,
    surroundingRings: rings.filter(other => other !== ring && isPointInRing(ring[0], other)),
  }));
}

/** `sketch` must be valid. */
export function getSketchRegions(sketch: Sketch): Region[] {
  const nestedRings = nestRings(sketch);
  return nestedRings
    .filter(outer => outer.surroundingRings.length % 2 === 0)
    .map(outer => {
      const holes = nestedRings.filter(
        ({ surroundingRings }) =>
          surroundingRings.length === outer.surroundingRings.length + 1 &&
          surroundingRings.includes(outer.ring),
      );
      return createRegion(
        outer.ring,
        holes.map(hole => hole.ring),
      );
    });
}

/** Exact for arcs, and without the openings. */
export function getSketchArea(sketch: Sketch): number {
  return nestRings(sketch).reduce((area, { surroundingRings }, index) => {
    const loopArea = Math.abs(getSignedLoopArea(sketch[index]));
    return surroundingRings.length % 2 === 0 ? area + loopArea : area - loopArea;
  }, 0);
}

export function transformSketch(transform: Transform2, sketch: Sketch): PathVertex[][] {
  return sketch.map(loop =>
    getLoopCurves(loop).map(curve => {
      const { start, bulge } = transformCurve(transform, curve);
      return bulge ? { ...start, bulge } : start;
    }),
  );
}
