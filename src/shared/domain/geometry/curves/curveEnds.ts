import { getDistance2, type Point2 } from '../coordinates/point2';
import type { Curve } from './curve';

export const CURVE_END_NAMES = ['start', 'end'] as const;

export type CurveEndName = (typeof CURVE_END_NAMES)[number];

export function getNearestEndName({ start, end }: Curve, point: Point2): CurveEndName {
  return getDistance2(end, point) < getDistance2(start, point) ? 'end' : 'start';
}
