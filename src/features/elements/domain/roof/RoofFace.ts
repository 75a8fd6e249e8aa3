import {
  addScaled2,
  calculateBounds2,
  calculateBounds3,
  convertToDegrees,
  cross2,
  dot2,
  expandBounds2,
  getDirection2,
  getDistance2,
  getLength2,
  getLoopCurves,
  getPlaneZ,
  getSegmentDistance,
  hasBoundsOverlap2,
  POINT_TOLERANCE_MM,
  removeCollinearPoints,
  subtract2,
  weldRegions,
} from '#shared/domain/geometry';
import type { Bounds3, Curve, Point3, Region, SlopedPlane } from '#shared/domain/geometry';

/** A planar part of the underside of a roof. */
export interface RoofFace {
  /** In plan. */
  readonly region: Region;
  readonly plane: SlopedPlane;
  /** True for a facet of a cone or a vault. */
  readonly isCurved?: boolean;
  /** For a result of `overlayFaces`: the plane that its top is offset from. Such parts meet plumb. */
  readonly topPlane?: SlopedPlane;
}

/** The part of an edge along which `neighbour` adjoins in plan. */
export interface SharedEdge extends Curve {
  readonly neighbour: RoofFace;
}

/** Edges and faces that are closer than this meet. */
export const FACE_TOLERANCE_MM = 0.5;

/** The sine of 0.6°. */
const SHARED_EDGE_MAXIMUM_SINE = 0.01;

export function listFaceVertices({ region, plane }: RoofFace): Point3[] {
  return region[0].map(point => ({ x: point.x, y: point.y, z: getPlaneZ(plane, point) }));
}

export function getFaceBounds(faces: readonly RoofFace[]): Bounds3 {
  return calculateBounds3(faces.flatMap(listFaceVertices));
}

/** In degrees. */
export function getPlaneSlope({ gradient }: SlopedPlane): number {
  return convertToDegrees(Math.atan(getLength2(gradient)));
}

/** Unites `regions`, without leaving vertices where they met. */
export function mergeRegions(regions: readonly Region[]): Region[] {
  return simplifyRegions(weldRegions(regions), 2 * POINT_TOLERANCE_MM);
}

/** Removes the vertices, spikes and rings that are within `tolerance` of a straight line. */
export function simplifyRegions(regions: readonly Region[], tolerance: number): Region[] {
  return regions
    .map(region => region.map(ring => removeCollinearPoints(ring, tolerance)))
    .filter(([outerRing]) => outerRing.length > 2)
    .map(region => region.filter(ring => ring.length > 2));
}

/** Returns a function that finds the faces on the right of an edge. */
export function createSharedEdgeFinder(faces: readonly RoofFace[]): (edge: Curve) => SharedEdge[] {
  const entries = faces.map(neighbour => ({
    neighbour,
    edges: neighbour.region.flatMap(getLoopCurves),
    bounds: expandBounds2(calculateBounds2(neighbour.region[0]), FACE_TOLERANCE_MM),
  }));
  return edge => {
    const edgeBounds = calculateBounds2([edge.start, edge.end]);
    return entries
      .filter(({ bounds }) => hasBoundsOverlap2(bounds, edgeBounds))
      .flatMap(({ neighbour, edges }) =>
        edges
          .flatMap(other => findOppositeOverlap(edge, other) ?? [])
          .map(overlap => ({ ...overlap, neighbour })),
      );
  };
}

function findOppositeOverlap(edge: Curve, other: Curve): Curve | undefined {
  const direction = getDirection2(edge.start, edge.end);
  const sine = cross2(direction, getDirection2(other.start, other.end));
  const startDistance = Math.max(0, dot2(direction, subtract2(other.end, edge.start)));
  const endDistance = Math.min(
    getDistance2(edge.start, edge.end),
    dot2(direction, subtract2(other.start, edge.start)),
  );
  if (
    Math.abs(sine) > SHARED_EDGE_MAXIMUM_SINE ||
    endDistance - startDistance < FACE_TOLERANCE_MM
  ) {
    return undefined;
  }
  const start = addScaled2(edge.start, direction, startDistance);
  const end = addScaled2(edge.start, direction, endDistance);
  const isOnOther = [start, end].every(
    point => getSegmentDistance(point, other.start, other.end) < FACE_TOLERANCE_MM,
  );
  return isOnOther ? { start, end } : undefined;
}
