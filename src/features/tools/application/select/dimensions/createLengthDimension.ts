import { editRecords } from '#features/editor/application';
import { getBaseLineCurve, getWallLayout, type LineElement } from '#features/elements/domain';
import type { Beam, CurtainWall, Wall } from '#features/model/domain';
import {
  addScaled2,
  getCurveLength,
  getCurvePoint,
  getCurveTangent,
  projectOntoCurve,
  scale2,
  sliceCurve,
} from '#shared/domain/geometry';
import { DIMENSION_OFFSET, getFaceOffset, validateTypedLength } from '../../../domain';
import type { DimensionContext, EndArrow, TemporaryDimension } from '../../../domain';

/** In screen points, from the end of the dimension line. */
const ARROW_DISTANCE = 10;

/** A typed length moves the end that is closer to the focus point. */
export function createLengthDimension(
  { model, mmPerPoint, focusPoint }: DimensionContext,
  element: Wall | CurtainWall | Beam | LineElement,
): TemporaryDimension {
  const curve = getBaseLineCurve(element);
  const length = getCurveLength(curve);
  // A wall's flip handle is on its exterior, so the dimension is on its interior.
  const side = element.category === 'wall' && element.flip ? 1 : -1;
  const faceOffset =
    element.category === 'wall' ? getFaceOffset(getWallLayout(element, model), side) : 0;
  const leftOffset = faceOffset + side * DIMENSION_OFFSET * mmPerPoint;
  const isStartMoving = projectOntoCurve(curve, focusPoint).distanceAlong < length / 2;

  function createArrow(isStart: boolean): EndArrow {
    const distanceAlong = isStart ? 0 : length;
    const axis = scale2(getCurveTangent(curve, distanceAlong), isStart ? -1 : 1);
    const lineEnd = getCurvePoint(curve, distanceAlong, leftOffset);
    return {
      point: addScaled2(lineEnd, axis, ARROW_DISTANCE * mmPerPoint),
      axis,
      isMoving: isStart === isStartMoving,
    };
  }

  return {
    key: 'length',
    kind: 'length',
    labelKey: 'tools:values.length',
    value: length,
    position: getCurvePoint(curve, length / 2, leftOffset),
    dimension: curve.bulge ? undefined : { ...curve, leftOffset },
    endArrows: [createArrow(true), createArrow(false)],
    applyValue: newLength => {
      validateTypedLength(Math.max(0, newLength));
      const start = isStartMoving ? length - newLength : 0;
      const newCurve = sliceCurve(curve, start, start + newLength);
      return editRecords([element.id], (draft, _record, definition) =>
        definition?.setCurve?.(draft, newCurve, curve),
      );
    },
  };
}
