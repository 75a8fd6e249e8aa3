import type { Draft } from 'immer';
import type {
  ExtrusionRoof,
  ModelTransform,
  RecordReader,
  ReferencePlane,
  Transaction,
  TransformContext,
} from '#features/model/domain';
import {
  convertToDegrees,
  cross2,
  dot2,
  getCurveLength,
  getCurvePoint,
  getCurveTangent,
  getVectorAngle,
  isReflection,
  projectOntoCurve,
  scale2,
  transformCurve,
} from '#shared/domain/geometry';
import type { Curve } from '#shared/domain/geometry';
import { getProfileAxis } from './extrusionGeometry';

/** The sine of 0.006°. */
const PARALLEL_SINE = 1e-4;

function isParallel(a: Curve, b: Curve): boolean {
  return Math.abs(cross2(getCurveTangent(a, 0), getCurveTangent(b, 0))) < PARALLEL_SINE;
}

/** Returns the reference planes that are parallel to `axis`, the nearest first. */
export function listWorkPlanes(records: RecordReader, axis: Curve): ReferencePlane[] {
  const getDistance = (plane: ReferencePlane): number =>
    Math.abs(projectOntoCurve(axis, plane.start).leftOffset);
  return records
    .listRecords('referencePlanes')
    .filter(plane => isParallel(plane, axis))
    .sort((a, b) => getDistance(a) - getDistance(b));
}

/** Returns the fields that relate the roof to the parallel `plane` without moving it. */
export function getWorkPlaneFields(
  roof: ExtrusionRoof,
  plane: ReferencePlane,
): Pick<ExtrusionRoof, 'workPlaneId' | 'origin' | 'start' | 'end'> {
  const axis = getProfileAxis(roof);
  const { leftOffset } = projectOntoCurve(axis, plane.start);
  return {
    workPlaneId: plane.id,
    origin: getCurvePoint(axis, 0, leftOffset),
    start: roof.start - leftOffset,
    end: roof.end - leftOffset,
  };
}

/** Keeps the profile on its work plane. The roof stays where it is when the plane is deleted. */
export function followWorkPlane(roof: ExtrusionRoof, transaction: Transaction): void {
  const plane =
    roof.workPlaneId && transaction.model.findRecord('referencePlanes', roof.workPlaneId);
  transaction.updateRecord('elements', roof, draft => {
    if (!plane) {
      draft.workPlaneId = null;
      return;
    }
    const axis = getProfileAxis(roof);
    draft.origin = getCurvePoint(plane, projectOntoCurve(plane, roof.origin).distanceAlong);
    if (!isParallel(plane, axis)) {
      const direction = getCurveTangent(plane, 0);
      const sign = dot2(direction, getCurveTangent(axis, 0)) < 0 ? -1 : 1;
      draft.rotation = convertToDegrees(getVectorAngle(scale2(direction, sign)));
    }
  });
}

/** A roof that is turned without its work plane no longer follows that plane. */
export function transformExtrusionRoof(
  draft: Draft<ExtrusionRoof>,
  { plan, offsetZ }: ModelTransform,
  { model, transformedIds }: TransformContext,
): void {
  const axis = transformCurve(plan, getProfileAxis(draft));
  const factor = getCurveLength(axis);
  const depthFactor = isReflection(plan) ? -factor : factor;
  const baseY = Math.min(...draft.profile.map(vertex => vertex.y));
  draft.origin = axis.start;
  draft.rotation = convertToDegrees(getVectorAngle(getCurveTangent(axis, 0)));
  draft.start *= depthFactor;
  draft.end *= depthFactor;
  draft.profile.forEach(vertex => {
    vertex.x *= factor;
    vertex.y = baseY + (vertex.y - baseY) * factor + offsetZ;
  });
  if (draft.workPlaneId && !transformedIds.has(draft.workPlaneId)) {
    const plane = model.getRecord('referencePlanes', draft.workPlaneId);
    Object.assign(
      draft,
      isParallel(plane, axis) ? getWorkPlaneFields(draft, plane) : { workPlaneId: null },
    );
  }
}
