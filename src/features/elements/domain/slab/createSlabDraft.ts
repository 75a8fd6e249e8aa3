import type { Id, RecordReader } from '#features/model/domain';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';
import type { Slab } from './slabGeometry';

const DEFAULT_HEIGHT_OFFSETS_MM = {
  metric: { floor: 0, ceiling: 2500 },
  imperial: { floor: 0, ceiling: 96 * MM_PER_INCH },
};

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
    heightOffset: DEFAULT_HEIGHT_OFFSETS_MM[getUnitSystem(records.getProject().units)][category],
  };
}
