import { MAXIMUM_PROFILE_PLANE_COUNT, type WallProfile } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  clamp,
  createSlopedPlane,
  getPlaneZ,
  getSlopeFactor,
  projectOntoCurve,
  scale2,
} from '#shared/domain/geometry';
import type { Curve, Point2, Point3, SlopedPlane } from '#shared/domain/geometry';
import { SHAPE_TOLERANCE_MM, SLOPED_NORMAL_Z } from './isSameShape';
import { listWallFaces, type WallFace } from './listWallFaces';
import type { MeasuredWall } from './measureWall';

interface PlanarFace extends WallFace {
  readonly plane: SlopedPlane;
  readonly minX: number;
  readonly maxX: number;
}

/**
 * Returns the top and base of the body, with x along the measured centre line and z as the
 * elevation. Undefined if no profile gives all its slopes, as with a round hole that no opening element describes.
 */
export function measureProfile(wall: MeasuredWall): WallProfile | undefined {
  const faces = listWallFaces(wall)
    .filter(({ normal }) => Math.abs(normal.z) > SLOPED_NORMAL_Z.minimum)
    .map(addPlane)
    .filter(({ minX, maxX }) => maxX - minX > SHAPE_TOLERANCE_MM)
    .sort((a, b) => a.minX - b.minX);
  const outerFaces = faces.filter(
    face => !faces.some(other => isBeyondFace(other, face) && !isValleyBetween(face, other)),
  );
  // The faces between two solids cancel.
  const hasInnerSlope =
    wall.shape.solids.length === 1 &&
    faces.some(face => face.isSloped && !outerFaces.includes(face));
  const topSegments = groupOverlappingFaces(outerFaces.filter(({ normal }) => normal.z > 0)).map(
    group => ({
      start: group[0].minX,
      planes: listDistinctPlanes(group),
      isValley: group.some(face => group.some(other => isValleyBetween(face, other))),
    }),
  );
  const basePlanes = listDistinctPlanes(
    outerFaces.filter(({ normal, isSloped }) => isSloped && normal.z < 0),
  );
  const planeCount = basePlanes.length + sumBy(topSegments, ({ planes }) => planes.length);
  return hasInnerSlope || topSegments.length === 0 || planeCount > MAXIMUM_PROFILE_PLANE_COUNT
    ? undefined
    : { topSegments, basePlanes };
}

/** Converts a result of `measureProfile` for a wall whose base line is `curve`. Undefined if it is level. */
export function placeProfile(
  { topSegments, basePlanes }: WallProfile,
  { centreLine, shape }: MeasuredWall,
  curve: Curve,
): WallProfile | undefined {
  const [firstPlane, ...otherPlanes] = topSegments
    .flatMap(({ planes }) => planes)
    .concat(basePlanes);
  if (otherPlanes.length === 0 && 1 / getSlopeFactor(firstPlane) > SLOPED_NORMAL_Z.maximum) {
    return undefined;
  }
  const origin = { x: projectOntoCurve(centreLine, curve.start).distanceAlong, y: 0 };
  const placePlanes = (planes: readonly SlopedPlane[], elevation: number): SlopedPlane[] =>
    planes.map(plane => ({ ...plane, originZ: getPlaneZ(plane, origin) - elevation }));
  return {
    topSegments: topSegments.map(({ start, planes, isValley }) => ({
      ...(isValley && { isValley }),
      start: start - origin.x,
      planes: placePlanes(planes, shape.bounds.maxZ),
    })),
    basePlanes: placePlanes(basePlanes, shape.bounds.minZ),
  };
}

/** `point` is in elevation, on the centre line. */
export function isInsideProfile({ topSegments, basePlanes }: WallProfile, point: Point2): boolean {
  const { planes, isValley } =
    topSegments.filter(({ start }) => start < point.x).pop() ?? topSegments[0];
  const position = { x: point.x, y: 0, z: point.y };
  const depths = planes.map(plane => -getHeightAbove(plane, position));
  return (
    (isValley ? Math.max(...depths) : Math.min(...depths)) > SHAPE_TOLERANCE_MM &&
    basePlanes.every(plane => getHeightAbove(plane, position) > SHAPE_TOLERANCE_MM)
  );
}

export function isOnPlane(points: readonly Point3[], plane: SlopedPlane): boolean {
  return points.every(
    point => Math.abs(getHeightAbove(plane, point)) < SHAPE_TOLERANCE_MM * getSlopeFactor(plane),
  );
}

function getHeightAbove(plane: SlopedPlane, point: Point3): number {
  return point.z - getPlaneZ(plane, point);
}

function addPlane(face: WallFace): PlanarFace {
  const { normal, loops } = face;
  const [origin] = loops[0];
  const { minX, maxX } = calculateBounds2(loops[0]);
  const plane = createSlopedPlane(origin, origin.z, scale2(normal, -1 / normal.z));
  return { ...face, plane, minX, maxX };
}

/** Tells whether `other` reaches outside the plane of `face` anywhere along the length of `face`. */
function isBeyondFace(other: WallFace, face: PlanarFace): boolean {
  const [outline] = other.loops;
  const [minX, maxX] = [face.minX + SHAPE_TOLERANCE_MM, face.maxX - SHAPE_TOLERANCE_MM];
  return outline.some((start, index) => {
    const end = outline[(index + 1) % outline.length];
    if (Math.max(start.x, end.x) < minX || Math.min(start.x, end.x) > maxX) {
      return false;
    }
    return [
      [start, end],
      [end, start],
    ].some(([near, far]) => {
      const fraction = (clamp(near.x, minX, maxX) - near.x) / (far.x - near.x || 1);
      const height =
        (1 - fraction) * getHeightAbove(face.plane, near) +
        fraction * getHeightAbove(face.plane, far);
      return height * face.normal.z > SHAPE_TOLERANCE_MM;
    });
  });
}

function isValleyBetween(a: PlanarFace, b: PlanarFace): boolean {
  return a.normal.z > 0 && b.normal.z > 0 && isBeyondFace(a, b) && isBeyondFace(b, a);
}

/** `faces` are sorted by `minX`. */
function groupOverlappingFaces(faces: readonly PlanarFace[]): PlanarFace[][] {
  const groups: PlanarFace[][] = [];
  let groupEnd = -Infinity;
  for (const face of faces) {
    if (face.minX > groupEnd - SHAPE_TOLERANCE_MM) {
      groups.push([]);
    }
    groups[groups.length - 1].push(face);
    groupEnd = Math.max(groupEnd, face.maxX);
  }
  return groups;
}

function listDistinctPlanes(faces: readonly PlanarFace[]): SlopedPlane[] {
  const planes: SlopedPlane[] = [];
  for (const { loops, plane } of faces) {
    if (!planes.some(other => isOnPlane(loops[0], other))) {
      planes.push(plane);
    }
  }
  return planes;
}
