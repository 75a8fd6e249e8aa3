import {
  add2,
  addScaled2,
  cross2,
  dot2,
  getDirection2,
  getLeftNormal,
  getLoopCurves,
  getPlaneZ,
  getSlopeFactor,
  isSamePoint2,
  POINT_TOLERANCE_MM,
  scale2,
  subtract2,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Curve, Point2, Ring, Vector2 } from '#shared/domain/geometry';
import { createSharedEdgeFinder, FACE_TOLERANCE_MM } from '../RoofFace';
import type { RoofFace, SharedEdge } from '../RoofFace';

/** A vertex of a face's underside, and the edge that starts there. */
export interface MitredCorner {
  readonly point: Point2;
  readonly direction: Vector2;
  /** The movement of the vertex in plan per mm of the roof's thickness. */
  readonly drift: Vector2;
  /** True if no other face continues the roof beyond the edge. */
  readonly isFreeEdge?: boolean;
}

export interface MitredFace extends RoofFace {
  readonly loops: readonly (readonly MitredCorner[])[];
}

export interface MitreOptions {
  readonly thickness: number;
  /** The faces of other elements that the faces join. */
  readonly otherFaces: readonly RoofFace[];
  /** True if the free edges of `ring` are cut at right angles to the face instead of plumb. */
  isSquareCut(ring: Ring): boolean;
}

interface SideEdge extends Curve {
  readonly direction: Vector2;
  /** The movement of the edge to its left per mm of thickness. */
  readonly insetRatio: number;
  /** The face that it is mitred with. */
  readonly neighbour?: RoofFace;
}

/** Directions and gradients that differ by less are equal. */
const EPSILON = 1e-4;

/**
 * Inclines the sides of the faces, so that each layer meets the same layer of the next face also
 * where their slopes differ. If that would reverse a short edge, all sides are plumb.
 */
export function mitreFaces(faces: readonly RoofFace[], options: MitreOptions): MitredFace[] {
  const findSharedEdges = createSharedEdgeFinder([...faces, ...options.otherFaces]);
  const mitredFaces = faces.map(face => ({
    ...face,
    loops: face.region.map(ring => {
      const edges = getLoopCurves(ring).map(edge =>
        createSideEdge(face, edge, findSharedEdges(edge), options.isSquareCut(ring)),
      );
      return createCorners(insertReturns(edges));
    }),
  }));
  const isValid = mitredFaces.every(({ loops }) =>
    loops.every(loop => !hasReversedEdge(loop, options.thickness)),
  );
  return isValid ? mitredFaces : mitredFaces.map(cutSidesPlumb);
}

function createSideEdge(
  { plane, topPlane }: RoofFace,
  { start, end }: Curve,
  sharedEdges: readonly SharedEdge[],
  isSquareCut: boolean,
): SideEdge {
  const direction = getDirection2(start, end);
  const neighbour = sharedEdges.find(shared => {
    const step = subtractPlanes(shared.neighbour.plane, plane);
    return [shared.start, shared.end].every(
      point => Math.abs(getPlaneZ(step, point)) < FACE_TOLERANCE_MM,
    );
  })?.neighbour;
  if (!neighbour) {
    const insetRatio = isSquareCut ? -cross2(direction, plane.gradient) / getSlopeFactor(plane) : 0;
    return { start, end, direction, insetRatio };
  }
  const isOverlaid = topPlane !== undefined && neighbour.topPlane !== undefined;
  const gradientChange = cross2(direction, subtract2(neighbour.plane.gradient, plane.gradient));
  const excess = getSlopeFactor(plane) - getSlopeFactor(neighbour.plane);
  const insetRatio =
    !isOverlaid && Math.abs(gradientChange) > EPSILON ? excess / gradientChange : 0;
  return { start, end, direction, insetRatio, neighbour };
}

/**
 * A face that grows over its neighbour at a corner of the eaves takes a part of the neighbour's
 * free edge. That return has no length on the underside.
 */
function insertReturns(edges: readonly SideEdge[]): SideEdge[] {
  return edges.flatMap((edge, index) => {
    if (!edge.neighbour || edge.insetRatio > -EPSILON) {
      return [edge];
    }
    const neighbourEdges = edge.neighbour.region.flatMap(getLoopCurves);
    const listReturns = (point: Point2, endName: 'start' | 'end', adjacent: SideEdge): SideEdge[] =>
      neighbourEdges
        .filter(
          other => !adjacent.neighbour && isSamePoint2(other[endName], point, FACE_TOLERANCE_MM),
        )
        .map(other => getDirection2(other.start, other.end))
        .filter(direction =>
          [adjacent, edge].every(side => Math.abs(cross2(direction, side.direction)) > EPSILON),
        )
        .map(direction => ({ start: point, end: point, direction, insetRatio: 0 }));
    return [
      ...listReturns(edge.start, 'start', edges[(index + edges.length - 1) % edges.length]),
      edge,
      ...listReturns(edge.end, 'end', edges[(index + 1) % edges.length]),
    ];
  });
}

function createCorners(edges: readonly SideEdge[]): MitredCorner[] {
  return edges.map(({ start: point, direction, insetRatio, neighbour }, index) => {
    const previous = edges[(index + edges.length - 1) % edges.length];
    const sine = cross2(previous.direction, direction);
    const drift =
      Math.abs(sine) < EPSILON && Math.abs(previous.insetRatio - insetRatio) < EPSILON
        ? scale2(getLeftNormal(direction), insetRatio)
        : add2(
            scale2(direction, previous.insetRatio / sine),
            scale2(previous.direction, -insetRatio / sine),
          );
    return { point, direction, drift, isFreeEdge: !neighbour };
  });
}

/** Also true if a drift is not finite, as between collinear edges of different inclinations. */
function hasReversedEdge(loop: readonly MitredCorner[], thickness: number): boolean {
  const topRing = loop.map(({ point, drift }) => addScaled2(point, drift, thickness));
  return !getLoopCurves(topRing).every(
    ({ start, end }, index) =>
      dot2(loop[index].direction, subtract2(end, start)) > -POINT_TOLERANCE_MM,
  );
}

/** Also removes the returns, which then never have a length. */
function cutSidesPlumb(face: MitredFace): MitredFace {
  const drift = { x: 0, y: 0 };
  const loops = face.loops.map(loop =>
    loop
      .filter(
        (corner, index) => !isSamePoint2(corner.point, loop[(index + 1) % loop.length].point, 0),
      )
      .map(corner => ({ ...corner, drift })),
  );
  return { ...face, loops };
}
