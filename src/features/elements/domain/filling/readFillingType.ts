import { getFamilyType, type FamilyType, type Id, type RecordReader } from '#features/model/domain';
import { getTypeNumber } from '../family';
import { getFillingStyle, type FillingStyle } from './fillingFamilies';

/** The values of a door or window type, completed with the defaults of its family. */
export interface FillingTypeValues {
  readonly style: FillingStyle;
  readonly width: number;
  readonly height: number;
  readonly sillHeight: number;
  readonly frameWidth: number;
  readonly frameDepth: number;
  readonly verticalBarCount: number;
  readonly horizontalBarCount: number;
}

export const MAXIMUM_GLAZING_BAR_COUNT = 8;

export function readFillingType(records: RecordReader, typeId: Id): FillingTypeValues {
  return resolveFillingType(getFamilyType(records, typeId), records);
}

/** `type` need not be in `records`, but its family must be. */
export function resolveFillingType(type: FamilyType, records: RecordReader): FillingTypeValues {
  const family = records.getRecord('families', type.familyId);
  const getValue = (name: string): number => getTypeNumber(type, records, name);
  // Only a damaged file has more bars.
  const getBarCount = (name: string): number => Math.min(getValue(name), MAXIMUM_GLAZING_BAR_COUNT);
  return {
    style: getFillingStyle(family),
    width: getValue('width'),
    height: getValue('height'),
    sillHeight: getValue('sillHeight'),
    frameWidth: getValue('frameWidth'),
    frameDepth: getValue('frameDepth'),
    verticalBarCount: getBarCount('verticalBarCount'),
    horizontalBarCount: getBarCount('horizontalBarCount'),
  };
}
