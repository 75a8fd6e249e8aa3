import type { HostedElement, Id, RecordReader } from '#features/model/domain';
import { createElementBase } from '../createElementBase';
import { readFillingType } from '../filling/readFillingType';
import { getDefaultTypeId } from '../getDefaultTypeId';

const DEFAULT_OPENING_SIZE = { width: 1000, height: 2100, sillHeight: 0 };

/** Returns an element with default values, which has neither its final id nor its host yet. */
export function createHostedDraft(
  records: RecordReader,
  category: HostedElement['category'],
  levelId: Id,
  requestedTypeId?: Id | null,
): HostedElement {
  const fields = {
    ...createElementBase(records, 'draft', levelId),
    hostWallId: '',
    offsetAlong: 0,
  };
  if (category === 'opening') {
    return { ...fields, ...DEFAULT_OPENING_SIZE, category };
  }
  const typeId = requestedTypeId ?? getDefaultTypeId(records, category);
  const { width, height, sillHeight } = readFillingType(records, typeId);
  return {
    ...fields,
    category,
    typeId,
    width,
    height,
    sillHeight,
    isHandFlipped: false,
    isFacingFlipped: false,
    mark: '',
  };
}
