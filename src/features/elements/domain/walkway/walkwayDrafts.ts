import { findLevelAbove } from '#features/model/domain';
import type { Id, Ramp, RecordReader, Stair } from '#features/model/domain';
import { getDefaultSizes } from '../circulation/getDefaultSizes';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';

/** Returns a stair to the level above, which has neither its final id nor its path yet. */
export function createStairDraft(records: RecordReader, levelId: Id): Stair {
  const { stairWidth, stairHeight, riser, tread } = getDefaultSizes(records);
  const levelAbove = findLevelAbove(records, levelId);
  return {
    ...createCommonFields(records, levelId),
    category: 'stair',
    typeId: getDefaultTypeId(records, 'stair'),
    topConstraint: levelAbove
      ? { kind: 'level', levelId: levelAbove.id, offset: 0 }
      : { kind: 'height' },
    height: stairHeight,
    width: stairWidth,
    riser,
    tread,
  };
}

export function createRampDraft(records: RecordReader, levelId: Id): Ramp {
  const { rampWidth, rampHeight } = getDefaultSizes(records);
  return {
    ...createCommonFields(records, levelId),
    category: 'ramp',
    typeId: getDefaultTypeId(records, 'ramp'),
    topConstraint: { kind: 'height' },
    height: rampHeight,
    width: rampWidth,
  };
}

function createCommonFields(
  records: RecordReader,
  levelId: Id,
): Omit<Ramp, 'category' | 'typeId' | 'topConstraint' | 'height' | 'width'> {
  return {
    ...createElementBase(records, 'draft', levelId),
    path: [],
    locationLine: 'centre',
    baseOffset: 0,
    hasOpening: true,
  };
}
