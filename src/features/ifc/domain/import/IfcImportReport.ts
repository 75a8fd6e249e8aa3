import { groupBy } from '#shared/domain/collections';
import { getLength3, type Point3 } from '#shared/domain/geometry';
import type { SourceModel } from './SourceModel';

/** What became of one entity of the file. */
export interface ImportOutcome {
  readonly ifcClass: string;
  readonly outcome: 'editable' | 'mesh' | 'unread';
  readonly reason:
    | 'standardFrame'
    | 'unsupportedClass'
    | 'unsupportedShape'
    | 'shapeDiffers'
    | 'hostNotEditable'
    | 'assembly'
    | 'noGeometry'
    | null;
}

export interface IfcImportReport {
  readonly levelCount: number;
  /** The point of the file that has become the model's origin, if they differ. */
  readonly originShift: Point3 | null;
  readonly rows: readonly (ImportOutcome & { readonly count: number })[];
}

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
