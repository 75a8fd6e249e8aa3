import type { HostedElement, Id, RecordReader } from '#features/model/domain';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';
import { createElementBase } from '../createElementBase';
import { readFillingType } from '../filling/readFillingType';
import { getDefaultTypeId } from '../getDefaultTypeId';

const DEFAULT_OPENING_SIZES_MM = {
  metric: { width: 1000, height: 2100 },
  imperial: { width: 36 * MM_PER_INCH, height: 80 * MM_PER_INCH },
};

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
    const size = DEFAULT_OPENING_SIZES_MM[getUnitSystem(records.getProject().units)];
    return { ...fields, ...size, sillHeight: 0, category };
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
