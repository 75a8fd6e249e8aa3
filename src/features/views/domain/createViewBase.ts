import { listPhases } from '#features/model/domain';
import type { Id, RecordReader, View } from '#features/model/domain';
import { getDefaultScale } from './viewScales';

/** Returns the common fields of a new view, which shows the latest phase. */
export function createViewBase(
  records: RecordReader,
  id: Id,
): Pick<View, 'id' | 'phaseId' | 'scale'> {
  const phases = listPhases(records);
  return { id, phaseId: phases[phases.length - 1].id, scale: getDefaultScale(records) };
}
