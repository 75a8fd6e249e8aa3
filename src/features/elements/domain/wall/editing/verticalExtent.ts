import type { Draft } from 'immer';
import type { Wall } from '#features/model/domain';

export function raiseWallTop(draft: Draft<Wall>, distance: number): void {
  if (draft.topConstraint.kind === 'level') {
    draft.topConstraint.offset += distance;
  } else {
    draft.height += distance;
  }
}

/** The top keeps its elevation. */
export function raiseWallBase(draft: Draft<Wall>, distance: number): void {
  draft.baseOffset += distance;
  if (draft.topConstraint.kind === 'height') {
    draft.height -= distance;
  }
}

export function setUnconnectedHeight(draft: Draft<Wall>, height: number): void {
  draft.topConstraint = { kind: 'height' };
  draft.height = height;
}
