import type { CurtainWall, ModelReader, Wall } from '#features/model/domain';
import { getBaseLineCurve } from '../../baseLine';
import { getVerticalExtent } from '../../verticalExtent';
import { getWallLayout, type WallLayout } from '../../wall';

/** A point this far from a face is clear of the chords that approximate an arc. */
export const SIDE_PROBE_DISTANCE_MM = 100;

export type FacadeLayout = Pick<
  WallLayout,
  'curve' | 'leftOffset' | 'centreOffset' | 'rightOffset' | 'unattachedTopElevation'
>;

/** Both faces of a curtain wall are the plane of its panels, where rooms and floors end too. */
export function getFacadeLayout(wall: Wall | CurtainWall, model: ModelReader): FacadeLayout {
  if (wall.category === 'wall') {
    return getWallLayout(wall, model);
  }
  return {
    curve: getBaseLineCurve(wall),
    leftOffset: 0,
    centreOffset: 0,
    rightOffset: 0,
    unattachedTopElevation: getVerticalExtent(wall, model).topElevation,
  };
}
