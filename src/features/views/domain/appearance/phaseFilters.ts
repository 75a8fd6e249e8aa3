import type { GraphicOverride } from '#features/elements/domain';
import type { PhaseStatus, View } from '#features/model/domain';

/** The style of each status that a phase filter shows. */
export const PHASE_FILTER_STYLES: Record<
  View['phaseFilter'],
  Partial<Record<PhaseStatus, GraphicOverride['style']>>
> = {
  all: { new: 'normal', existing: 'existing', demolished: 'demolished', temporary: 'temporary' },
  complete: { new: 'normal', existing: 'normal' },
  new: { new: 'normal' },
  previousAndNew: { new: 'normal', existing: 'existing' },
  previousAndDemolished: { existing: 'existing', demolished: 'demolished' },
};
