import isEqual from 'fast-deep-equal';
import type { Draft } from 'immer';
import { getElement } from '#features/model/domain';
import type { Transaction, Wall, WallProfile } from '#features/model/domain';
import { getCurveLength, isReflection, isSamePoint2 } from '#shared/domain/geometry';
import type { SlopedPlane, Transform2 } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';

function listPlanes({ topSegments, basePlanes }: Draft<WallProfile>): Draft<SlopedPlane>[] {
  return [...topSegments.flatMap(({ planes }) => planes), ...basePlanes];
}

/** Moves the profile by `distance` towards the end of the wall. */
export function shiftProfile({ profile }: Draft<Wall>, distance: number): void {
  if (!profile) {
    return;
  }
  for (const segment of profile.topSegments) {
    segment.start += distance;
  }
  for (const plane of listPlanes(profile)) {
    plane.originZ -= plane.gradient.x * distance;
  }
}

/** Moves and rotations leave the wall's own frame as it is, but scaling and reflection do not. */
export function transformProfile({ profile }: Draft<Wall>, plan: Transform2): void {
  if (!profile) {
    return;
  }
  const scale = Math.hypot(plan.a, plan.b);
  for (const segment of profile.topSegments) {
    segment.start *= scale;
  }
  for (const { gradient } of listPlanes(profile)) {
    gradient.x /= scale;
    gradient.y *= isReflection(plan) ? -1 : 1;
  }
}

/** Keeps the profile where it was, if only the start of the wall has changed since `before`. */
export function preserveProfilePosition(transaction: Transaction, before: Wall): void {
  if (!before.profile) {
    return;
  }
  const wall = getElement(transaction.model, 'wall', before.id);
  if (isSamePoint2(before.baseLine[1], wall.baseLine[1]) && isEqual(before.profile, wall.profile)) {
    const extension =
      getCurveLength(getBaseLineCurve(wall)) - getCurveLength(getBaseLineCurve(before));
    transaction.updateRecord('elements', wall, draft => shiftProfile(draft, extension));
  }
}
