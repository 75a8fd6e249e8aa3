import type { Id, Railing, RecordReader } from '#features/model/domain';
import { getDefaultSizes } from '../circulation/getDefaultSizes';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';

/** Returns a railing with default values, which has no final id, path or host yet. */
export function createRailingDraft(records: RecordReader, levelId: Id): Railing {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'railing',
    typeId: getDefaultTypeId(records, 'railing'),
    path: [],
    hostId: null,
    side: 'left',
    baseOffset: 0,
    height: getDefaultSizes(records).railingHeight,
  };
}
