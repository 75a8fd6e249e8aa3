import { getBuiltCurves, getWalkwayLayout } from '#features/elements/domain';
import type { Railing, Walkway } from '#features/model/domain';
import {
  convertCurvesToPath,
  createTranslation,
  getPathCurves,
  getSignedLoopArea,
  isClosedPath,
  sliceCurve,
  subtract2,
  transformCurve,
} from '#shared/domain/geometry';
import type { Curve } from '#shared/domain/geometry';
import { DIMENSION_OFFSET, measureDimension, validateTypedLength } from '../../../domain';
import type { DimensionContext, TemporaryDimension } from '../../../domain';

/** Returns the length of each straight leg of an open path, on the outside of its turns. */
export function listLegDimensions(
  { model, mmPerPoint }: DimensionContext,
  element: Walkway | Railing,
): TemporaryDimension[] {
  const isRailing = element.category === 'railing';
  const curves = isRailing
    ? getPathCurves(element.path)
    : getBuiltCurves(element, getWalkwayLayout(element, model));
  const side = getSignedLoopArea(element.path) < 0 ? 1 : -1;
  const leftOffset = side * ((isRailing ? 0 : element.width / 2) + DIMENSION_OFFSET * mmPerPoint);
  const dimensions = curves.map((curve, index): TemporaryDimension => ({
    ...measureDimension(curve, leftOffset),
    key: `leg:${index}`,
    labelKey: 'tools:values.length',
    applyValue: length => {
      validateTypedLength(Math.max(0, length));
      const path = convertCurvesToPath(resizeLeg(curves, index, length));
      return transaction => transaction.putRecord('elements', { ...element, path });
    },
  }));
  // The length of a stair's last flight follows from its risers.
  const editableCount = element.category === 'stair' ? curves.length - 1 : curves.length;
  return isClosedPath(element.path)
    ? []
    : dimensions.filter((_dimension, index) => index < editableCount && !curves[index].bulge);
}

/** The later legs move with the end of the leg. */
function resizeLeg(curves: readonly Curve[], index: number, length: number): Curve[] {
  const leg = sliceCurve(curves[index], 0, length);
  const translation = createTranslation(subtract2(leg.end, curves[index].end));
  return [
    ...curves.slice(0, index),
    leg,
    ...curves.slice(index + 1).map(curve => transformCurve(translation, curve)),
  ];
}
