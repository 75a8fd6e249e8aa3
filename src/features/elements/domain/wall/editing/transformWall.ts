import type { Draft } from 'immer';
import type { CurtainWall, ModelTransform, Wall } from '#features/model/domain';
import { isReflection, transformCurve } from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve } from '../../baseLine';
import { raiseBase, raiseTop } from '../../verticalExtent';
import { transformProfile } from '../profile/profileEdits';

/** A reflection exchanges left and right, so the flip keeps the exterior on the outside. */
export function transformWall(
  draft: Draft<Wall | CurtainWall>,
  { plan, offsetZ }: ModelTransform,
): void {
  setBaseLineCurve(draft, transformCurve(plan, getBaseLineCurve(draft)));
  draft.flip = draft.flip !== isReflection(plan);
  if (draft.category === 'wall' && draft.endSkews && isReflection(plan)) {
    draft.endSkews = [-draft.endSkews[0], -draft.endSkews[1]];
  }
  if (draft.category === 'wall') {
    transformProfile(draft, plan);
  }
  raiseBase(draft, offsetZ);
  raiseTop(draft, offsetZ);
}
