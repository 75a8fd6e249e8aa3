import { findLevelAbove, getLevelElevation } from '#features/model/domain';
import type { Handle, Id, RecordReader, Wall } from '#features/model/domain';
import { roundLength, WORLD_FRAME, type Point2 } from '#shared/domain/geometry';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';

const DEFAULT_HEIGHT_MM = { metric: 3000, imperial: 120 * MM_PER_INCH };

/** An element whose top is at a height above its base, or at an offset from a level. */
export type TopRecord = Pick<Wall, 'levelId' | 'height' | 'topConstraint'> & {
  baseOffset?: number;
};

export type VerticalRecord = Required<TopRecord>;

export interface VerticalExtent {
  readonly baseElevation: number;
  readonly topElevation: number;
}

/** Returns the fields of an element that reaches from its level to the level above. */
export function createStoreyTop(
  records: RecordReader,
  levelId: Id,
): Pick<TopRecord, 'height' | 'topConstraint'> {
  const levelAbove = findLevelAbove(records, levelId);
  return levelAbove
    ? {
        height: levelAbove.elevation - getLevelElevation(records, levelId),
        topConstraint: { kind: 'level', levelId: levelAbove.id, offset: 0 },
      }
    : {
        height: DEFAULT_HEIGHT_MM[getUnitSystem(records.getProject().units)],
        topConstraint: { kind: 'height' },
      };
}

export function getVerticalExtent(
  { levelId, baseOffset = 0, height, topConstraint }: TopRecord,
  records: RecordReader,
): VerticalExtent {
  const baseElevation = roundLength(getLevelElevation(records, levelId) + baseOffset);
  const topElevation = roundLength(
    topConstraint.kind === 'level'
      ? getLevelElevation(records, topConstraint.levelId) + topConstraint.offset
      : baseElevation + height,
  );
  return { baseElevation, topElevation };
}

export function getExtentHeight(element: TopRecord, records: RecordReader): number {
  const { baseElevation, topElevation } = getVerticalExtent(element, records);
  return topElevation - baseElevation;
}

export function raiseTop(draft: TopRecord, distance: number): void {
  if (draft.topConstraint.kind === 'level') {
    draft.topConstraint.offset += distance;
  } else {
    draft.height += distance;
  }
}

/** The top keeps its elevation. */
export function raiseBase(draft: VerticalRecord, distance: number): void {
  draft.baseOffset += distance;
  if (draft.topConstraint.kind === 'height') {
    draft.height -= distance;
  }
}

export function setUnconnectedHeight(draft: TopRecord, height: number): void {
  draft.topConstraint = { kind: 'height' };
  draft.height = height;
}

/** Returns the handles `top` and `base` on the vertical line through `point`. */
export function getExtentHandles<Target extends VerticalRecord>(
  point: Point2,
  { baseElevation, topElevation }: VerticalExtent,
): Handle<Target>[] {
  return [
    {
      key: 'top',
      kind: 'edge',
      position: { ...point, z: topElevation },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, position) => raiseTop(draft, position.z - topElevation),
    },
    {
      key: 'base',
      kind: 'edge',
      position: { ...point, z: baseElevation },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, position) => raiseBase(draft, position.z - baseElevation),
    },
  ];
}
