import { getLatestPhaseId } from '#features/model/domain';
import type { Id, RecordReader, View } from '#features/model/domain';
import { getDefaultScale } from './viewScales';

/** Returns the common fields of a new view, which shows the phase of `records`. */
export function createViewBase(
  records: RecordReader,
  id: Id,
): Pick<View, 'id' | 'phaseId' | 'scale'> {
  return {
    id,
    phaseId: records.scope.phaseId ?? getLatestPhaseId(records),
    scale: getDefaultScale(records),
  };
}
