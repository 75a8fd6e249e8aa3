import { produce } from 'immer';
import { findDefinition } from '#features/model/domain';
import type {
  Id,
  ModelRecord,
  RecordDefinition,
  RecordEntry,
  Transaction,
} from '#features/model/domain';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { editRecords } from '../editRecords';
import { createModifyError } from '../modifyErrors';

/** A record that has a curve, and a point on or near that curve. */
export interface CurvePick {
  readonly id: Id;
  readonly point: Point2;
}

interface CurveRecord {
  readonly record: ModelRecord;
  readonly definition: RecordDefinition<ModelRecord>;
  readonly curve: Curve;
  /** Returns the record with another curve, without writing it. */
  replaceCurve(curve: Curve): RecordEntry;
  /** Writes another curve and lets joined neighbours follow. */
  updateCurve(curve: Curve): void;
}

/** Throws a `RuleError` unless the record lies along a line or an arc. */
export function getCurveRecord(transaction: Transaction, { id, point }: CurvePick): CurveRecord {
  const entry = transaction.model.locateRecord(id);
  const definition = entry && findDefinition(transaction.definitions, entry);
  const previous = entry && definition?.getCurve?.(entry.record, point);
  if (!definition || !previous) {
    throw createModifyError('curveRequired', `record "${id}" has no curve`);
  }
  return {
    record: entry.record,
    definition,
    curve: previous,
    replaceCurve: curve =>
      produce(entry, draft => {
        definition.setCurve?.(draft.record, curve, previous);
      }),
    updateCurve: curve =>
      editRecords([id], draft => definition.setCurve?.(draft, curve, previous))(transaction),
  };
}
