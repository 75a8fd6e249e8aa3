import type { Handle } from '#features/model/domain';
import {
  calculateBulge,
  findArc,
  getCurveMidpoint,
  interpolate2,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve, type BaseLineRecord } from './baseLineCurve';

/** The middle of a straight line is where it is dragged sideways, so the handle that bends it is here. */
const BULGE_HANDLE_RATIO = 0.25;

export function getBulgeHandlePoint(curve: Curve): Point2 {
  return findArc(curve)
    ? getCurveMidpoint(curve)
    : interpolate2(curve.start, curve.end, BULGE_HANDLE_RATIO);
}

/** Returns the handles `start`, `end` and `bulge`, at elevation `z`. */
export function getBaseLineHandles<Target extends BaseLineRecord>(
  record: Target,
  z: number,
): Handle<Target>[] {
  const curve = getBaseLineCurve(record);
  return [
    {
      key: 'start',
      kind: 'point',
      position: { ...curve.start, z },
      moveTo: (draft, start) => setBaseLineCurve(draft, { ...curve, start }),
    },
    {
      key: 'end',
      kind: 'point',
      position: { ...curve.end, z },
      moveTo: (draft, end) => setBaseLineCurve(draft, { ...curve, end }),
    },
    {
      key: 'bulge',
      kind: 'bulge',
      position: { ...getBulgeHandlePoint(curve), z },
      moveTo: (draft, position) =>
        setBaseLineCurve(draft, {
          ...curve,
          bulge: calculateBulge(curve.start, position, curve.end),
        }),
    },
  ];
}
