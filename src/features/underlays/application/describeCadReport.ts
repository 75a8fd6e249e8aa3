import { groupBy } from '#shared/domain/collections';
import type { Translate } from '#shared/domain/display-list';
import type { CadReport } from '../domain';

const FLAG_FIELDS = ['isDamaged', 'isPaperSpace'] as const;
const COUNT_FIELDS = ['denseHatchCount', 'outlierCount', 'paperSpaceEntityCount'] as const;

/** Returns the report as sentences in the user's words. It is empty if nothing was lost. */
export function describeCadReport(report: CadReport, translate: Translate): string[] {
  const lines = FLAG_FIELDS.filter(name => report[name]).map(field =>
    translate(`cadFiles:report.${field}`),
  );
  groupBy(report.skipped, row => row.reason).forEach((rows, reason) => {
    const entities = rows.map(({ entityType, count }) => `${entityType} (${count})`).join(', ');
    lines.push(translate(`cadFiles:report.skipped.${reason}`, { entities }));
  });
  if (report.externalReferences.length > 0) {
    const names = report.externalReferences.join(', ');
    lines.push(translate('cadFiles:report.externalReferences', { names }));
  }
  for (const field of COUNT_FIELDS.filter(name => report[name] > 0)) {
    lines.push(translate(`cadFiles:report.${field}`, { total: report[field] }));
  }
  return lines;
}
