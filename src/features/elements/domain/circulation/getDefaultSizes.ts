import type { RecordReader } from '#features/model/domain';
import { MM_PER_INCH } from '#shared/domain/units';

const METRIC_SIZES = {
  stairWidth: 1000,
  stairHeight: 3000,
  riser: 175,
  tread: 260,
  headroom: 2100,
  rampWidth: 1200,
  rampHeight: 450,
  railingHeight: 1000,
};

const IMPERIAL_SIZES = {
  stairWidth: 44 * MM_PER_INCH,
  stairHeight: 120 * MM_PER_INCH,
  riser: 6.75 * MM_PER_INCH,
  tread: 11 * MM_PER_INCH,
  headroom: 84 * MM_PER_INCH,
  rampWidth: 48 * MM_PER_INCH,
  rampHeight: 18 * MM_PER_INCH,
  railingHeight: 36 * MM_PER_INCH,
};

/** Returns the sizes of new elements in mm, which are round in the project's units. */
export function getDefaultSizes(records: RecordReader): typeof METRIC_SIZES {
  return records.getProject().units === 'ft-in' ? IMPERIAL_SIZES : METRIC_SIZES;
}
