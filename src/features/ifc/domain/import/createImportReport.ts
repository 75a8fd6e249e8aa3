import type { IfcImportReport } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { getLength3 } from '#shared/domain/geometry';
import type { SourceModel } from './SourceModel';

/** What became of one entity of the file. */
export type ImportOutcome = Omit<IfcImportReport['rows'][number], 'count'>;

export function createImportReport(
  { origin }: SourceModel,
  levelCount: number,
  outcomes: readonly ImportOutcome[],
): IfcImportReport {
  const groups = groupBy(outcomes, row => `${row.ifcClass} ${row.outcome} ${row.reason}`);
  const rows = Array.from(groups.values(), group => ({ ...group[0], count: group.length }));
  return {
    levelCount,
    originShift: getLength3(origin) > 0 ? origin : null,
    rows: rows.sort((a, b) => b.count - a.count),
  };
}
