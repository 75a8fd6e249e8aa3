import type { RecordReader } from '#features/model/domain';
import { isSectionView } from './viewQueries';

/** Returns the lowest point of the ground lines in sections and elevations, or 0 without any. */
export function getGroundElevation(records: RecordReader): number {
  const elevations = records
    .listRecords('views')
    .filter(isSectionView)
    .flatMap(view => view.groundLine.map(point => point.y));
  return elevations.length > 0 ? Math.min(...elevations) : 0;
}
