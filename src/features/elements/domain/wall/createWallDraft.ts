import { findLevelAbove, getLevelElevation } from '#features/model/domain';
import type { Id, RecordReader, Wall } from '#features/model/domain';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';

const DEFAULT_HEIGHT_MM = 3000;

/** Returns a wall with default values, which has neither its final id nor its base line yet. */
export function createWallDraft(records: RecordReader, levelId: Id): Wall {
  const levelAbove = findLevelAbove(records, levelId);
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'wall',
    typeId: getDefaultTypeId(records, 'wall'),
    baseLine: [
      { x: 0, y: 0 },
      { x: 0, y: 0 },
    ],
    baseOffset: 0,
    height: levelAbove
      ? levelAbove.elevation - getLevelElevation(records, levelId)
      : DEFAULT_HEIGHT_MM,
    topConstraint: levelAbove
      ? { kind: 'level', levelId: levelAbove.id, offset: 0 }
      : { kind: 'height' },
    flip: false,
    locationLine: 'center',
    isRoomBounding: true,
    joinTypes: ['automatic', 'automatic'],
  };
}
