import { createModelError, type NumberParameter } from '#features/model/domain';
import {
  convertToDegrees,
  convertToRadians,
  createRotation,
  createScaling,
  getCurveLength,
  getVectorAngle,
  normalizeAngle,
  subtract2,
  transformCurve,
} from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve, type BaseLineRecord } from './baseLineCurve';

/** Returns the counterclockwise angle of the chord from the x axis, in [0, 360) degrees. */
export function getBaseLineAngle({ baseLine: [start, end] }: BaseLineRecord): number {
  return convertToDegrees(normalizeAngle(getVectorAngle(subtract2(end, start))));
}

/** An edit keeps the start, and the sweep angle of an arc. */
export const LENGTH_PARAMETER: NumberParameter<BaseLineRecord> = {
  key: 'length',
  labelKey: 'elements:parameters.length',
  group: 'dimensions',
  kind: 'length',
  getValue: record => getCurveLength(getBaseLineCurve(record)),
  setValue: (draft, length) => {
    if (length < 0) {
      throw createModelError('valueOutOfRange', `length must not be negative, received ${length}`);
    }
    const curve = getBaseLineCurve(draft);
    const scaling = createScaling(curve.start, length / getCurveLength(curve));
    setBaseLineCurve(draft, transformCurve(scaling, curve));
  },
};

/** An edit rotates about the start. */
export const ANGLE_PARAMETER: NumberParameter<BaseLineRecord> = {
  key: 'angle',
  labelKey: 'elements:parameters.angle',
  group: 'dimensions',
  kind: 'angle',
  getValue: getBaseLineAngle,
  setValue: (draft, angle) => {
    const curve = getBaseLineCurve(draft);
    const rotation = createRotation(curve.start, convertToRadians(angle - getBaseLineAngle(draft)));
    setBaseLineCurve(draft, transformCurve(rotation, curve));
  },
};
