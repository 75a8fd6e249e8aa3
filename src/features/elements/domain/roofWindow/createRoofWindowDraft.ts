import type { Id, RecordReader, RoofWindow } from '#features/model/domain';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';

const DEFAULT_SIZES_MM = {
  metric: { width: 780, height: 1180 },
  imperial: { width: 30 * MM_PER_INCH, height: 46 * MM_PER_INCH },
};

/** Returns a roof window with default values, which has no final id, host or position yet. */
export function createRoofWindowDraft(records: RecordReader, levelId: Id): RoofWindow {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'roofWindow',
    hostId: 'draft',
    point: { x: 0, y: 0 },
    ...DEFAULT_SIZES_MM[getUnitSystem(records.getProject().units)],
    windowTypeId: getDefaultTypeId(records, 'window'),
  };
}
