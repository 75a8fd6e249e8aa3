import { useMemo } from 'react';
import type { CaptureStep } from '../application';
import { calculateCoverage, createScanPlan, type ScanCoverage, type ScanPlan } from '../domain';

interface Guidance {
  /** The text is `roomScan:guidance.<name>`. */
  readonly name: string;
  readonly kind: 'hint' | 'warning' | 'success';
}

export interface CaptureProgress {
  readonly plan: ScanPlan;
  readonly coverage: ScanCoverage;
  readonly guidance: Guidance;
}

export function useCaptureProgress(step: CaptureStep): CaptureProgress {
  const result = 'result' in step ? step.result : undefined;
  const plan = useMemo(() => createScanPlan(result ?? { items: [], sections: [] }), [result]);
  const coverage = useMemo(() => calculateCoverage(plan), [plan]);
  return { plan, coverage, guidance: selectGuidance(step, coverage) };
}

function selectGuidance(step: CaptureStep, { isSufficient, openEnds }: ScanCoverage): Guidance {
  if (step.name !== 'scanning') {
    return { name: step.name === 'finishing' ? 'finishing' : 'ready', kind: 'hint' };
  }
  if (step.instruction !== 'normal') {
    return { name: step.instruction, kind: 'warning' };
  }
  if (isSufficient && openEnds.length === 0) {
    return { name: 'closed', kind: 'success' };
  }
  return { name: isSufficient ? 'sufficient' : 'normal', kind: 'hint' };
}
