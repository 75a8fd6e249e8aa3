import type { GraphicOverride } from '#features/elements/domain';
import { getPhaseStatus, type RecordReader, type View } from '#features/model/domain';
import { createOverride } from './graphicOverrides';
import { PHASE_FILTER_STYLES } from './phaseFilters';

const STATUSES = ['existing', 'demolished', 'temporary', 'new'] as const;

export interface PhaseLegendEntry {
  readonly status: (typeof STATUSES)[number];
  readonly override: GraphicOverride | undefined;
}

/** Returns the statuses of the project's elements that `view` shows, or none if they all look normal. */
export function listPhaseLegend(records: RecordReader, view: View): PhaseLegendEntry[] {
  const usedStatuses = new Set(
    records.listRecords('elements').map(element => getPhaseStatus(records, element, view.phaseId)),
  );
  const entries = STATUSES.filter(status => usedStatuses.has(status)).flatMap(status => {
    const style = PHASE_FILTER_STYLES[view.phaseFilter][status];
    return style ? { status, override: createOverride(style, null) } : [];
  });
  return entries.some(({ override }) => override) ? entries : [];
}
