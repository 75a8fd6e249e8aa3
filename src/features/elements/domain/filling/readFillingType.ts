import { getFamilyType, type FamilyType, type Id, type RecordReader } from '#features/model/domain';
import { getFillingStyle, type FillingStyle } from './fillingFamilies';

/** The values of a door or window type, completed with the defaults of its family. */
export interface FillingTypeValues {
  readonly style: FillingStyle;
  readonly width: number;
  readonly height: number;
  readonly sillHeight: number;
  readonly frameWidth: number;
  readonly frameDepth: number;
}

export function readFillingType(records: RecordReader, typeId: Id): FillingTypeValues {
  return resolveFillingType(getFamilyType(records, typeId), records);
}

/** `type` need not be in `records`, but its family must be. */
export function resolveFillingType(type: FamilyType, records: RecordReader): FillingTypeValues {
  const family = records.getRecord('families', type.familyId);
  const getLength = (name: string): number => {
    const value =
      type.params[name] ?? family.parameters.find(parameter => parameter.name === name)?.default;
    return typeof value === 'number' ? value : 0;
  };
  return {
    style: getFillingStyle(family),
    width: getLength('width'),
    height: getLength('height'),
    sillHeight: getLength('sillHeight'),
    frameWidth: getLength('frameWidth'),
    frameDepth: getLength('frameDepth'),
  };
}
