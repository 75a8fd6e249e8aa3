import { getElementDefinition } from '#features/elements/domain';
import { groupBy, sumBy } from '#shared/domain/collections';
import type { Translate } from '#shared/domain/display-list';
import { formatLengthWithSymbol, type UnitFormat } from '#shared/domain/units';
import type { IfcImportReport } from '#features/model/domain';

type ReportRow = IfcImportReport['rows'][number];

const OUTCOMES = ['editable', 'mesh', 'unread'] as const;

export interface ReportLine {
  /** The category, or the IFC class of what has none. */
  readonly label: string;
  /** Empty if `label` is the class. */
  readonly classNames: string;
  readonly count: number;
}

export interface ReportSection {
  readonly outcome: ReportRow['outcome'];
  readonly title: string;
  readonly count: number;
  /** One for each reason. */
  readonly groups: readonly { readonly reason?: string; readonly lines: readonly ReportLine[] }[];
}

interface ReportDescription {
  readonly sections: readonly ReportSection[];
  readonly notes: readonly string[];
}

/** Returns the report in the user's words, without empty sections. */
export function describeImportReport(
  { rows, levelCount, originShift, hasUnreadableText }: IfcImportReport,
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
    const isVertical = originShift.x === 0 && originShift.y === 0;
    notes.push(
      translate(`ifcFiles:report.${isVertical ? 'heightShift' : 'originShift'}`, { x, y, z }),
    );
  }
  if (hasUnreadableText) {
    notes.push(translate('ifcFiles:report.unreadableText'));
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
      lines: describeRows(group, translate),
    })),
  };
}

/** An unknown class is a component only if it has become one. */
function findCategory({ category, outcome, reason }: ReportRow): ReportRow['category'] {
  const hasElement = outcome !== 'unread' && reason !== 'assembly';
  return category !== 'component' || hasElement ? category : undefined;
}

function describeRows(rows: readonly ReportRow[], translate: Translate): ReportLine[] {
  const groups = groupBy(rows, row => findCategory(row) ?? row.ifcClass);
  return Array.from(groups.values(), group => {
    const count = sumBy(group, row => row.count);
    const category = findCategory(group[0]);
    const classNames = group
      .map(row => (group.length > 1 ? `${row.ifcClass} (${row.count})` : row.ifcClass))
      .join(', ');
    return category
      ? { label: translate(getElementDefinition(category).labelKey, { count }), classNames, count }
      : { label: classNames, classNames: '', count };
  }).sort((a, b) => b.count - a.count);
}
