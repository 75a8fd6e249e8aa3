import { findArc, getCurvePoint, type Curve } from './curve';

/** Returns the part of `curve` between two distances from its start, which may lie beyond its ends. */
export function sliceCurve(curve: Curve, startDistance: number, endDistance: number): Curve {
  const arc = findArc(curve);
  return {
    start: getCurvePoint(curve, startDistance),
    end: getCurvePoint(curve, endDistance),
    bulge: arc
      ? Math.tan((Math.sign(arc.sweepAngle) * (endDistance - startDistance)) / arc.radius / 4)
      : curve.bulge,
  };
}
