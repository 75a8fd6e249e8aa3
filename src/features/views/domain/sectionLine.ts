import type { Draft } from 'immer';
import type { SectionView } from '#features/model/domain';
import {
  calculateBounds2,
  convertToLocalPoint,
  convertToWorldPoint,
  dot2,
  getBoundsCorners,
  getDirection2,
  getLeftNormal,
  isReflection,
  transformPoint,
  transformPoints,
} from '#shared/domain/geometry';
import type { Point2, Transform2, Vector2 } from '#shared/domain/geometry';
import { getSectionFrame } from './getViewFrame';

type SectionLine = SectionView['sectionLine'];

export function getViewDirection([start, end]: SectionLine): Vector2 {
  return getLeftNormal(getDirection2(start, end));
}

/** Returns the view x coordinates of the line's ends. */
export function getSectionRange([start, end]: SectionLine): { minX: number; maxX: number } {
  const direction = getDirection2(start, end);
  return { minX: dot2(direction, start), maxX: dot2(direction, end) };
}

/** Returns a horizontal ground line at elevation 0 that is as long as `sectionLine`. */
export function createGroundLine(sectionLine: SectionLine): Point2[] {
  const { minX, maxX } = getSectionRange(sectionLine);
  return [minX, maxX].map(x => ({ x, y: 0 }));
}

/** Transforms the section line together with the crop box and the ground line. */
export function transformSection(draft: Draft<SectionView>, plan: Transform2, offsetZ = 0): void {
  const previousFrame = getSectionFrame(draft);
  const [start, end] = transformPoints(plan, draft.sectionLine);
  draft.sectionLine = isReflection(plan) ? [end, start] : [start, end];
  const frame = getSectionFrame(draft);

  function transformViewPoint({ x, y }: Point2): Point2 {
    const planPoint = transformPoint(plan, convertToWorldPoint(previousFrame, { x, y, z: 0 }));
    return { x: convertToLocalPoint(frame, { ...planPoint, z: 0 }).x, y: y + offsetZ };
  }

  const groundLine = draft.groundLine.map(transformViewPoint);
  draft.groundLine = isReflection(plan) ? groundLine.reverse() : groundLine;
  draft.cropBox &&= calculateBounds2(getBoundsCorners(draft.cropBox).map(transformViewPoint));
}
