import type { Command, Id } from '#features/model/domain';
import { findArc, offsetCurve, projectOntoCurve } from '#shared/domain/geometry';
import { insertCopy } from '../copy/insertCopy';
import { createModifyError } from '../modifyErrors';
import { getCurveRecord, type CurvePick } from './getCurveRecord';

/** `point` is on the side that the record moves to. */
interface OffsetInput extends CurvePick {
  readonly distance: number;
  /** A copy does not include what the record hosts. */
  readonly isCopy: boolean;
}

/** Moves or copies a record parallel to itself, and returns the id of the result. */
export function offsetRecord({ id, point, distance, isCopy }: OffsetInput): Command<Id> {
  return transaction => {
    const { curve, replaceCurve, updateCurve } = getCurveRecord(transaction, { id, point });
    const leftOffset = projectOntoCurve(curve, point).leftOffset < 0 ? -distance : distance;
    const arc = findArc(curve);
    if (arc && Math.sign(arc.sweepAngle) * leftOffset >= arc.radius) {
      throw createModifyError(
        'offsetTooLarge',
        `distance must be less than the radius ${arc.radius}, received ${distance}`,
        { radius: { lengthMm: arc.radius } },
      );
    }
    const parallelCurve = offsetCurve(curve, leftOffset);
    if (isCopy) {
      return insertCopy(transaction, replaceCurve(parallelCurve), transaction.createId()).id;
    }
    updateCurve(parallelCurve);
    return id;
  };
}
