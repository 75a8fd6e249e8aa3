import type { IfcImportReport } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { getLength3 } from '#shared/domain/geometry';
import type { ProductIndex } from './ProductIndex';
import type { SourceModel } from './SourceModel';

/** What became of one entity of the file. */
export type ImportOutcome = Omit<IfcImportReport['rows'][number], 'count'>;

export function createImportReport(
  { origin, products, hasUnreadableText }: SourceModel,
  levelCount: number,
  outcomes: readonly ImportOutcome[],
): IfcImportReport {
  const missingParts = products
    .filter(product => product.isIncomplete)
    .map(({ ifcClass }): ImportOutcome => ({
      ifcClass,
      outcome: 'unread',
      reason: 'incompleteShape',
    }));
  const groups = groupBy(
    outcomes.concat(missingParts),
    row => `${row.ifcClass} ${row.category} ${row.outcome} ${row.reason}`,
  );
  const rows = Array.from(groups.values(), group => ({ ...group[0], count: group.length }));
  return {
    levelCount,
    originShift: getLength3(origin) > 0 ? origin : null,
    ...(hasUnreadableText && { hasUnreadableText }),
    rows: rows.sort((a, b) => b.count - a.count),
  };
}

export function listMergedPartOutcomes({ mergedParts }: ProductIndex): ImportOutcome[] {
  return mergedParts.map(({ ifcClass }) => ({ ifcClass, outcome: 'mesh', reason: 'partOfShape' }));
}
