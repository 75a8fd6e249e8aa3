import { MM_PER_INCH, type LengthUnit } from '#shared/domain/units';
import { MINIMUM_LENGTH_STEP } from '../screenTolerances';

const METRIC_STEPS_MM = [5, 10, 50, 100, 200, 500, 1000, 5000];
const IMPERIAL_STEPS_MM = [0.25, 0.5, 1, 2, 6, 12, 60, 120].map(inches => inches * MM_PER_INCH);

/** Returns the step in mm, or 0 at a zoom where the pointer itself resolves a millimetre. */
export function getLengthStep(mmPerPoint: number, units: LengthUnit): number {
  if (mmPerPoint <= 1) {
    return 0;
  }
  const steps = units === 'ft-in' ? IMPERIAL_STEPS_MM : METRIC_STEPS_MM;
  return steps.find(step => step >= MINIMUM_LENGTH_STEP * mmPerPoint) ?? steps[steps.length - 1];
}
