import {
  getLatestPhaseId,
  type ElementBase,
  type Id,
  type RecordReader,
} from '#features/model/domain';

/** Returns the common fields of a new element, which is created in the scope of `records`. */
export function createElementBase(records: RecordReader, id: Id, levelId: Id): ElementBase {
  return {
    id,
    levelId,
    typeId: null,
    phaseCreatedId: records.scope.phaseId ?? getLatestPhaseId(records),
    phaseDemolishedId: null,
    designOptionId: records.scope.editedOptionId ?? null,
    pinned: false,
    params: {},
  };
}
