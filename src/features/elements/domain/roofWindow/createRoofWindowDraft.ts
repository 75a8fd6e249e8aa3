import type { Id, RecordReader, RoofWindow } from '#features/model/domain';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';

/** Returns a roof window with default values, which has no final id, host or position yet. */
export function createRoofWindowDraft(records: RecordReader, levelId: Id): RoofWindow {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'roofWindow',
    hostId: 'draft',
    point: { x: 0, y: 0 },
    width: 780,
    height: 1180,
    windowTypeId: getDefaultTypeId(records, 'window'),
  };
}
