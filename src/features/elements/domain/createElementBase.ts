import { listPhases, type ElementBase, type Id, type RecordReader } from '#features/model/domain';

/** Returns the common fields of a new element, which is created in the latest phase. */
export function createElementBase(records: RecordReader, id: Id, levelId: Id): ElementBase {
  const phases = listPhases(records);
  return {
    id,
    levelId,
    typeId: null,
    phaseCreatedId: phases[phases.length - 1].id,
    phaseDemolishedId: null,
    designOptionId: null,
    pinned: false,
    params: {},
  };
}
