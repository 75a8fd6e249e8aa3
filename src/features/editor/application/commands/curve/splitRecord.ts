import { findDefinition, type Command, type Id } from '#features/model/domain';
import {
  getCurveLength,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import { insertCopy } from '../copy/insertCopy';
import { createModifyError } from '../modifyErrors';
import { getCurveRecord, type CurvePick } from './getCurveRecord';

/** Divides a record at `point`. The first part keeps the id; returns the id of the second. */
export function splitRecord({ id, point }: CurvePick): Command<Id> {
  return transaction => {
    const { record, definition, curve, replaceCurve } = getCurveRecord(transaction, { id, point });
    const length = getCurveLength(curve);
    const { distanceAlong } = projectOntoCurve(curve, point);
    if (distanceAlong < JOIN_TOLERANCE_MM || distanceAlong > length - JOIN_TOLERANCE_MM) {
      throw createModifyError(
        'splitOutsideCurve',
        `distanceAlong must be between 0 and ${length}, received ${distanceAlong}`,
      );
    }
    const first = replaceCurve(sliceCurve(curve, 0, distanceAlong));
    transaction.putRecord(first.table, first.record);
    const second = replaceCurve(sliceCurve(curve, distanceAlong, length));
    const secondRecord = insertCopy(transaction, second, transaction.createId());
    definition.completeSplit?.(first.record, secondRecord, transaction);
    const split = { original: record, secondId: secondRecord.id };
    for (const entry of transaction.model.listDependents(id)) {
      findDefinition(transaction.definitions, entry)?.updateAfterSplit?.(
        entry.record,
        split,
        transaction,
      );
    }
    return secondRecord.id;
  };
}
