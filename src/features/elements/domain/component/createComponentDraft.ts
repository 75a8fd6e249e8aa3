import type { Component, Id, RecordReader } from '#features/model/domain';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';
import { readComponentType } from './readComponentType';

/** Returns a component with its type's values, which has neither its final id nor its position yet. */
export function createComponentDraft(
  records: RecordReader,
  levelId: Id,
  typeId = getDefaultTypeId(records, 'component'),
): Component {
  return {
    ...createElementBase(records, 'draft', levelId),
    ...readComponentType(records, typeId),
    category: 'component',
    typeId,
    point: { x: 0, y: 0 },
    rotation: 0,
    isMirrored: false,
  };
}
