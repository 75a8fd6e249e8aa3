import type { Command } from '#features/model/domain';
import {
  findNearestIntersection,
  getCurveLength,
  interpolate2,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { createModifyError } from '../modifyErrors';
import { getCurveRecord, type CurvePick } from './getCurveRecord';

/** Trims or extends two records until they end in one point. Each keeps its picked part. */
export function trimToCorner(first: CurvePick, second: CurvePick): Command {
  return transaction => {
    const firstRecord = getCurveRecord(transaction, first);
    const secondRecord = getCurveRecord(transaction, second);
    const pickCentre = interpolate2(first.point, second.point, 0.5);
    const corner = getNearestIntersection(firstRecord.curve, secondRecord.curve, pickCentre);
    firstRecord.updateCurve(trimCurve(firstRecord.curve, corner, first.point));
    secondRecord.updateCurve(trimCurve(secondRecord.curve, corner, second.point));
  };
}

/** Trims or extends a record to the line or circle of `boundary`. It keeps its picked part. */
export function trimToBoundary({ id, point }: CurvePick, boundary: Curve): Command {
  return transaction => {
    const { curve, updateCurve } = getCurveRecord(transaction, { id, point });
    updateCurve(trimCurve(curve, getNearestIntersection(curve, boundary, point), point));
  };
}

function getNearestIntersection(a: Curve, b: Curve, point: Point2): Point2 {
  const intersection = findNearestIntersection(a, b, point);
  if (!intersection) {
    throw createModifyError('curvesDoNotMeet', 'the extended curves have no intersection');
  }
  return intersection;
}

function trimCurve(curve: Curve, newEnd: Point2, keptPoint: Point2): Curve {
  const length = getCurveLength(curve);
  const { distanceAlong } = projectOntoCurve(curve, newEnd);
  const isStartKept =
    distanceAlong > length - POINT_TOLERANCE_MM ||
    distanceAlong > Math.max(POINT_TOLERANCE_MM, projectOntoCurve(curve, keptPoint).distanceAlong);
  return isStartKept
    ? sliceCurve(curve, 0, distanceAlong)
    : sliceCurve(curve, distanceAlong, length);
}
