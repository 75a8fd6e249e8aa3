import { getFamilyType, type Column, type RecordReader } from '#features/model/domain';
import { convertToRadians, createUnitVector } from '#shared/domain/geometry';
import type { Frame3, Ring } from '#shared/domain/geometry';
import { getVerticalExtent, type VerticalExtent } from '../../verticalExtent';
import { convertToPlanRing, createPlanFrame } from '../planFrame';
import { readProfile, type Profile } from '../profile/readProfile';

export interface ColumnLayout extends VerticalExtent {
  readonly profile: Profile;
  /** The axes of the profile, at elevation 0. */
  readonly frame: Frame3;
  /** The outer ring of the profile in plan. */
  readonly outline: Ring;
}

export function getColumnLayout(column: Column, records: RecordReader): ColumnLayout {
  const profile = readProfile(getFamilyType(records, column.typeId), records);
  const frame = createPlanFrame(column.point, createUnitVector(convertToRadians(column.rotation)));
  return {
    ...getVerticalExtent(column, records),
    profile,
    frame,
    outline: convertToPlanRing(frame, profile.region[0]),
  };
}
