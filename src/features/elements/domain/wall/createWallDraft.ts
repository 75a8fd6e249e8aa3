import type { Id, RecordReader, Wall } from '#features/model/domain';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';
import { createStoreyTop } from '../verticalExtent';

/** Returns a wall with default values, which has neither its final id nor its base line yet. */
export function createWallDraft(records: RecordReader, levelId: Id): Wall {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'wall',
    typeId: getDefaultTypeId(records, 'wall'),
    baseLine: [
      { x: 0, y: 0 },
      { x: 0, y: 0 },
    ],
    baseOffset: 0,
    ...createStoreyTop(records, levelId),
    flip: false,
    locationLine: 'center',
    isRoomBounding: true,
    joinTypes: ['automatic', 'automatic'],
  };
}
