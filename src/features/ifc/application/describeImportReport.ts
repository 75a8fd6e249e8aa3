import { groupBy, sumBy } from '#shared/domain/collections';
import type { Translate } from '#shared/domain/display-list';
import { formatLengthWithSymbol, type UnitFormat } from '#shared/domain/units';
import type { IfcImportReport } from '#features/model/domain';

type ReportRow = IfcImportReport['rows'][number];

const OUTCOMES = ['editable', 'mesh', 'unread'] as const;

export interface ReportSection {
  readonly outcome: ReportRow['outcome'];
  readonly title: string;
  readonly count: number;
  /** One for each reason. */
  readonly groups: readonly { readonly reason?: string; readonly classCounts: string }[];
}

interface ReportDescription {
  readonly sections: readonly ReportSection[];
  readonly notes: readonly string[];
}

/** Returns the report in the user's words, without empty sections. */
export function describeImportReport(
  { rows, levelCount, originShift }: IfcImportReport,
  translate: Translate,
  format: UnitFormat,
): ReportDescription {
  const notes: string[] = [];
  if (rows.length === 0) {
    notes.push(translate('ifcFiles:report.noElements'));
  }
  if (levelCount > 0) {
    notes.push(translate('ifcFiles:report.levels', { count: levelCount }));
  }
  if (originShift) {
    const [x, y, z] = [originShift.x, originShift.y, originShift.z].map(length =>
      formatLengthWithSymbol(length, format),
    );
    notes.push(translate('ifcFiles:report.originShift', { x, y, z }));
  }
  const sections = OUTCOMES.map(outcome => describeOutcome(outcome, rows, translate));
  return { notes, sections: sections.filter(({ count }) => count > 0) };
}

function describeOutcome(
  outcome: ReportRow['outcome'],
  allRows: readonly ReportRow[],
  translate: Translate,
): ReportSection {
  const rows = allRows.filter(row => row.outcome === outcome).sort((a, b) => b.count - a.count);
  const rowsByReason = groupBy(rows, row => row.reason);
  return {
    outcome,
    title: translate(`ifcFiles:report.outcomes.${outcome}`),
    count: sumBy(rows, row => row.count),
    groups: Array.from(rowsByReason, ([reason, group]) => ({
      reason: reason ? translate(`ifcFiles:report.reasons.${reason}`) : undefined,
      classCounts: group.map(({ ifcClass, count }) => `${ifcClass} (${count})`).join(', '),
    })),
  };
}
