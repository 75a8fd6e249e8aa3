import {
  getCurveLength,
  getCurvePoint,
  JOIN_TOLERANCE_MM,
  POINT_TOLERANCE_MM,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Curve, Point3 } from '#shared/domain/geometry';

/** A piece of a railing's base line with one slope. On a stair, it is the line of the nosings. */
export interface RailingSpan {
  readonly curve: Curve;
  readonly startElevation: number;
  readonly endElevation: number;
  /** Present where the railing stands on treads, which lie below its base line. */
  readonly steps?: { readonly baseElevation: number; readonly riserHeight: number };
}

export function createLevelSpan(curve: Curve, elevation: number): RailingSpan {
  return { curve, startElevation: elevation, endElevation: elevation };
}

export function getSpanPoint(
  { curve, startElevation, endElevation }: RailingSpan,
  ratio: number,
): Point3 {
  const { x, y } = getCurvePoint(curve, ratio * getCurveLength(curve));
  return { x, y, z: startElevation + ratio * (endElevation - startElevation) };
}

/** Returns the surface below the point of `span` at `elevation`. At a riser it is the lower tread. */
export function getFootElevation({ steps }: RailingSpan, elevation: number): number {
  if (!steps) {
    return elevation;
  }
  const stepCount = Math.floor(
    (elevation - POINT_TOLERANCE_MM - steps.baseElevation) / steps.riserHeight,
  );
  return steps.baseElevation + Math.max(0, stepCount) * steps.riserHeight;
}

/** Returns polylines without vertical segments. Each starts directly above the end of the previous one. */
export function listRuns(spans: readonly RailingSpan[]): Point3[][] {
  const runs: Point3[][] = [];
  spans.forEach((span, index) => {
    const points = tessellateCurve(span.curve).map((_point, step, { length }) =>
      getSpanPoint(span, step / (length - 1)),
    );
    if (index > 0 && span.startElevation - spans[index - 1].endElevation < JOIN_TOLERANCE_MM) {
      runs[runs.length - 1].push(...points.slice(1));
    } else {
      runs.push(points);
    }
  });
  return runs;
}
