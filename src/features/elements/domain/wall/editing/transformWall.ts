import type { Draft } from 'immer';
import type { CurtainWall, ModelTransform, Wall } from '#features/model/domain';
import { isReflection, transformCurve } from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve } from '../../baseLine';
import { raiseBase, raiseTop } from '../../verticalExtent';

/** A reflection exchanges left and right, so the flip keeps the exterior on the outside. */
export function transformWall(
  draft: Draft<Wall | CurtainWall>,
  { plan, offsetZ }: ModelTransform,
): void {
  setBaseLineCurve(draft, transformCurve(plan, getBaseLineCurve(draft)));
  draft.flip = draft.flip !== isReflection(plan);
  raiseBase(draft, offsetZ);
  raiseTop(draft, offsetZ);
}
