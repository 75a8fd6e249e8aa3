import { sumBy } from '../../collections';
import { findArc, getCurveLength } from '../curves/curve';
import { getLoopCurves, type PathVertex } from './path';
import { getSignedArea } from '../regions/region';

/** Exact for arcs. Positive for a counterclockwise loop. */
export function getSignedLoopArea(loop: readonly PathVertex[]): number {
  return getLoopCurves(loop).reduce((area, curve) => {
    const arc = findArc(curve);
    return arc ? area + (arc.radius ** 2 * (arc.sweepAngle - Math.sin(arc.sweepAngle))) / 2 : area;
  }, getSignedArea(loop));
}

export function getTotalLoopLength(loops: readonly (readonly PathVertex[])[]): number {
  return sumBy(loops.flatMap(getLoopCurves), getCurveLength);
}
