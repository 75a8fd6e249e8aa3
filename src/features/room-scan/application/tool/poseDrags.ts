import type { Id } from '#features/model/domain';
import { snapPointer, type ToolHost, type ToolPointer } from '#features/tools/application';
import { findClosestPoint, getToleranceMm, type Snap } from '#features/tools/domain';
import {
  add2,
  addScaled2,
  createUnitVector,
  getVectorAngle,
  isSamePoint2,
  subtract2,
  transformPoints,
  type Point2,
} from '#shared/domain/geometry';
import { getPoseTransform, transformPlan } from '../../domain';
import type { ScanPlan, ScanPose } from '../../domain';
import { findDoorAlignment } from './findDoorAlignment';

/** In screen points. */
const ROTATION_HANDLE_DISTANCE = 96;

export interface SnappedPose {
  readonly pose: ScanPose;
  readonly snap?: Snap;
}

/** Returns the pose for a later position of the contact. */
export type PoseDrag = (pointer: ToolPointer) => SnappedPose;

export interface DragSubject {
  readonly host: ToolHost;
  readonly plan: ScanPlan;
  readonly levelId: Id;
  /** The points by which the scan can be held, in its own coordinates. */
  readonly corners: readonly Point2[];
}

export function getRotationHandle({ origin, rotation }: ScanPose, mmPerPoint: number): Point2 {
  return addScaled2(origin, createUnitVector(rotation), ROTATION_HANDLE_DISTANCE * mmPerPoint);
}

/**
 * A contact on the handle turns the scan, and one on a corner makes that corner the anchor.
 * Elsewhere, a drag moves the scan and a tap brings the anchor there.
 */
export function startPoseDrag(subject: DragSubject, pose: ScanPose, down: ToolPointer): PoseDrag {
  const toleranceMm = getToleranceMm('handle', down);
  if (isSamePoint2(down.point, getRotationHandle(pose, down.mmPerPoint), toleranceMm)) {
    return pointer => (pointer.isDrag ? rotatePose(subject.host, pose, pointer) : { pose });
  }
  const transform = getPoseTransform(pose);
  const positions = transformPoints(transform, subject.corners);
  const origin = findClosestPoint(positions, down.point, toleranceMm);
  const anchoredPose = origin
    ? { ...pose, origin, anchor: subject.corners[positions.indexOf(origin)] }
    : pose;
  return pointer => {
    if (pointer.isDrag) {
      const point = add2(anchoredPose.origin, subtract2(pointer.point, down.point));
      return movePose(subject, anchoredPose, { ...pointer, point });
    }
    return origin ? { pose: anchoredPose } : movePose(subject, pose, pointer);
  };
}

function rotatePose(host: ToolHost, pose: ScanPose, pointer: ToolPointer): SnappedPose {
  const snap = snapPointer(host, pointer, { anchor: pose.origin });
  return { pose: { ...pose, rotation: getVectorAngle(subtract2(snap.point, pose.origin)) }, snap };
}

function movePose(
  { host, plan, levelId }: DragSubject,
  pose: ScanPose,
  pointer: ToolPointer,
): SnappedPose {
  const movedPlan = transformPlan(plan, getPoseTransform({ ...pose, origin: pointer.point }));
  const alignment =
    host.getEnvironment().settings.snapping &&
    findDoorAlignment(host.editor.model, levelId, movedPlan, getToleranceMm('handle', pointer));
  if (alignment) {
    const origin = add2(pointer.point, subtract2(alignment.target, alignment.source));
    return {
      pose: { ...pose, origin },
      snap: { point: alignment.target, causes: [{ name: 'midpoint' }] },
    };
  }
  const snap = snapPointer(host, pointer);
  return { pose: { ...pose, origin: snap.point }, snap };
}
