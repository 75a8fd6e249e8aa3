import {
  calculateBounds2,
  expandBounds2,
  getLoopCurves,
  getSignedArea,
  hasBoundsOverlap2,
  intersectCurves,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  POINT_TOLERANCE_MM,
  tessellateLoop,
} from '#shared/domain/geometry';
import type { PathVertex, Point2, Ring } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';

const MINIMUM_LOOP_AREA_MM2 = 100;

/** Closed loops in any orientation. A loop inside another loop is an opening. */
export type Sketch = readonly (readonly PathVertex[])[];

interface SketchFault {
  readonly code: 'sketchEmpty' | 'sketchDegenerate' | 'sketchCrossesItself';
  /** Absent for an empty sketch. */
  readonly point?: Point2;
}

/** Throws a `RuleError` whose parameters `x` and `y` are the point of the fault. */
export function validateSketch(sketch: Sketch): void {
  const fault = findSketchFault(sketch);
  if (fault) {
    throw createElementError(fault.code, `invalid sketch: ${JSON.stringify(fault)}`, {
      ...fault.point,
    });
  }
}

export function findSketchFault(sketch: Sketch): SketchFault | undefined {
  if (sketch.length === 0 || sketch.some(loop => loop.length === 0)) {
    return { code: 'sketchEmpty' };
  }
  const shortEdge = sketch
    .flatMap(getLoopCurves)
    .find(({ start, end }) => isSamePoint2(start, end, JOIN_TOLERANCE_MM - POINT_TOLERANCE_MM));
  if (shortEdge) {
    return { code: 'sketchDegenerate', point: shortEdge.start };
  }
  const rings = sketch.map(tessellateLoop);
  const crossing = findCrossing(rings);
  if (crossing) {
    return { code: 'sketchCrossesItself', point: crossing };
  }
  const flatRing = rings.find(ring => Math.abs(getSignedArea(ring)) < MINIMUM_LOOP_AREA_MM2);
  return flatRing && { code: 'sketchDegenerate', point: flatRing[0] };
}

/** Returns a point that two edges share without being consecutive. */
function findCrossing(rings: readonly Ring[]): Point2 | undefined {
  const edges = rings
    .flatMap(ring =>
      ring.map((start, index) => {
        const end = ring[(index + 1) % ring.length];
        return {
          start,
          end,
          bounds: expandBounds2(calculateBounds2([start, end]), POINT_TOLERANCE_MM),
        };
      }),
    )
    .sort((a, b) => a.bounds.minX - b.bounds.minX);

  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    for (let otherIndex = index + 1; otherIndex < edges.length; otherIndex++) {
      const other = edges[otherIndex];
      if (other.bounds.minX > edge.bounds.maxX) {
        break;
      }
      const isConsecutive = edge.end === other.start || edge.start === other.end;
      if (!isConsecutive && hasBoundsOverlap2(edge.bounds, other.bounds)) {
        const [crossing] = intersectCurves(edge, other);
        if (crossing) {
          return crossing;
        }
      }
    }
  }
  return undefined;
}
