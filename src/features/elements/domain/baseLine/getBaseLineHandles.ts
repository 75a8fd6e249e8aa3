import type { Handle } from '#features/model/domain';
import { calculateBulge, getCurveMidpoint } from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve, type BaseLineRecord } from './baseLineCurve';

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
      position: { ...getCurveMidpoint(curve), z },
      moveTo: (draft, position) =>
        setBaseLineCurve(draft, {
          ...curve,
          bulge: calculateBulge(curve.start, position, curve.end),
        }),
    },
  ];
}
