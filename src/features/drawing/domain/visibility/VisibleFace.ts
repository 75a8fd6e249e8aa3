import { groupRings, type Region } from '#shared/domain/geometry';
import { chainSegments, type Segment } from '../chainSegments';
import type { ViewFace } from '../projection/ViewFace';

/** The visible part of a face. */
export interface VisibleFace {
  readonly face: ViewFace;
  /** In the list of visible faces. */
  readonly index: number;
  /** They form closed rings with the visible part on their left. */
  readonly borders: Border[];
}

/** Borders that meet share the object of their common point. */
export interface Border extends Segment {
  /** What is visible on the right. */
  readonly neighbour: VisibleFace | undefined;
  /** True on the perimeter of the examined area, beyond which nothing is known. */
  readonly isOnPerimeter: boolean;
}

export function getVisibleRegions({ borders }: VisibleFace): Region[] {
  return groupRings(chainSegments(borders).rings);
}
