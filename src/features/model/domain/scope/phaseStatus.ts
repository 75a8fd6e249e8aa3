import type { RecordReader } from '../document';
import type { ElementBase, Id } from '../schema';

type Lifetime = Pick<ElementBase, 'phaseCreatedId' | 'phaseDemolishedId'>;

/** `past` was demolished in an earlier phase, and `future` is created in a later one. */
export type PhaseStatus = 'past' | 'demolished' | 'existing' | 'temporary' | 'new' | 'future';

/** Null stands for "never", which follows every phase. */
export function getPhaseOrder(records: RecordReader, phaseId: Id | null): number {
  return phaseId === null ? Infinity : records.getRecord('phases', phaseId).order;
}

export function getPhaseStatus(
  records: RecordReader,
  { phaseCreatedId, phaseDemolishedId }: Lifetime,
  phaseId: Id,
): PhaseStatus {
  if (phaseCreatedId === phaseId) {
    return phaseDemolishedId === phaseId ? 'temporary' : 'new';
  }
  if (phaseDemolishedId === phaseId) {
    return 'demolished';
  }
  const order = getPhaseOrder(records, phaseId);
  if (getPhaseOrder(records, phaseCreatedId) > order) {
    return 'future';
  }
  return getPhaseOrder(records, phaseDemolishedId) < order ? 'past' : 'existing';
}
