import type { Column, Id, RecordReader } from '#features/model/domain';
import { createElementBase } from '../../createElementBase';
import { getDefaultTypeId } from '../../getDefaultTypeId';
import { createStoreyTop } from '../../verticalExtent';

/** Returns a column with default values, which has neither its final id nor its position yet. */
export function createColumnDraft(records: RecordReader, levelId: Id): Column {
  return {
    ...createElementBase(records, 'draft', levelId),
    ...createStoreyTop(records, levelId),
    category: 'column',
    typeId: getDefaultTypeId(records, 'column'),
    point: { x: 0, y: 0 },
    rotation: 0,
    baseOffset: 0,
    isRoomBounding: true,
  };
}
