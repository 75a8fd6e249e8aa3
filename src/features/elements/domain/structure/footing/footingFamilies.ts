import type { Category, FamilyType, Id, RecordReader } from '#features/model/domain';
import { getBoundsCorners } from '#shared/domain/geometry';
import {
  drawTypeRegion,
  getBuilderName,
  getSlotMaterialId,
  getTypeNumber,
  validateTypeLengths,
} from '../../family';
import type { FamilyBehaviour } from '../../family';

/** The category of host that each family of footings takes. */
const FOOTING_HOST_CATEGORIES = { padFooting: 'column', stripFooting: 'wall' } as const;

export interface FootingTypeValues {
  readonly hostCategory: Category;
  /** Along the x axis of a column, or across a wall. */
  readonly width: number;
  /** Along the y axis of a column; 0 for a strip. */
  readonly length: number;
  readonly thickness: number;
  readonly materialId: Id;
}

export function readFootingType(type: FamilyType, records: RecordReader): FootingTypeValues {
  return {
    hostCategory: FOOTING_HOST_CATEGORIES[getBuilderName(type, records, FOOTING_HOST_CATEGORIES)],
    width: getTypeNumber(type, records, 'width'),
    length: getTypeNumber(type, records, 'length'),
    thickness: getTypeNumber(type, records, 'thickness'),
    materialId: getSlotMaterialId(type, 'body'),
  };
}

const SIZE_RANGE_MM = { minimum: 50, maximum: 20_000 };

export const FOOTING_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: (type, records) => {
    const { width, thickness } = readFootingType(type, records);
    const base = { minX: -width / 2, minY: -thickness, maxX: width / 2, maxY: 0 };
    const stem = { minX: -width / 8, minY: 0, maxX: width / 8, maxY: thickness };
    return [stem, base].map(bounds =>
      drawTypeRegion(type, records, 'body', [getBoundsCorners(bounds)]),
    );
  },
  listTypeSizes: (type, records) => {
    const { width, length, thickness } = readFootingType(type, records);
    return [width, length, thickness].filter(size => size > 0);
  },
  validateType: (type, records) => validateTypeLengths(type, records, SIZE_RANGE_MM),
};
