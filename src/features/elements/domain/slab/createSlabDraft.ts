import type { Id, RecordReader } from '#features/model/domain';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';
import type { Slab } from './slabGeometry';

const DEFAULT_HEIGHT_OFFSETS = { floor: 0, ceiling: 2500 };

/** Returns a floor or ceiling with default values, which has no final id or boundary yet. */
export function createSlabDraft(
  records: RecordReader,
  category: Slab['category'],
  levelId: Id,
): Slab {
  return {
    ...createElementBase(records, 'draft', levelId),
    category,
    typeId: getDefaultTypeId(records, category),
    boundary: [],
    heightOffset: DEFAULT_HEIGHT_OFFSETS[category],
  };
}
