import type { Id } from '#features/model/domain';
import { hasBoundsOverlap3, type Bounds3, type Point3 } from '#shared/domain/geometry';
import type { SolidEdge } from './listSharpEdges';

/** Edges closer than this coincide. */
export const EDGE_TOLERANCE_MM = 0.1;

export interface SolidOutline {
  readonly materialId: Id;
  /** Expanded by `EDGE_TOLERANCE_MM`. */
  readonly bounds: Bounds3;
  readonly edges: readonly SolidEdge[];
}

/** The interval of `edge`, as fractions of its length, along which `otherEdge` runs too. */
export interface EdgeOverlap {
  readonly edge: SolidEdge;
  readonly otherEdge: SolidEdge;
  readonly from: number;
  readonly to: number;
  readonly isSameDirection: boolean;
}

/** Finds where edges of `outlines` coincide with edges of other solids of the same material. */
export function findEdgeOverlaps(
  outlines: readonly SolidOutline[],
  otherOutlines: readonly SolidOutline[],
): EdgeOverlap[] {
  return outlines.flatMap(outline =>
    otherOutlines
      .filter(
        other =>
          other !== outline &&
          other.materialId === outline.materialId &&
          hasBoundsOverlap3(outline.bounds, other.bounds),
      )
      .flatMap(other => findSolidOverlaps(outline, other)),
  );
}

function findSolidOverlaps(outline: SolidOutline, other: SolidOutline): EdgeOverlap[] {
  const overlaps: EdgeOverlap[] = [];
  const otherEdges = selectEdgesInBounds(other.edges, outline.bounds);
  for (const edge of selectEdgesInBounds(outline.edges, other.bounds)) {
    const locatePoint = createPointLocator(edge);
    for (let index = 0; index < otherEdges.length; index++) {
      const otherEdge = otherEdges[index];
      const start = locatePoint(otherEdge.start);
      const end = start === undefined ? undefined : locatePoint(otherEdge.end);
      if (start === undefined || end === undefined) {
        continue;
      }
      const from = Math.max(0, Math.min(start, end));
      const to = Math.min(1, Math.max(start, end));
      if (from < to) {
        overlaps.push({ edge, otherEdge, from, to, isSameDirection: start < end });
      }
    }
  }
  return overlaps;
}

function selectEdgesInBounds(edges: readonly SolidEdge[], bounds: Bounds3): SolidEdge[] {
  const { minX, minY, minZ, maxX, maxY, maxZ } = bounds;
  return edges.filter(
    ({ start, end }) =>
      (start.x >= minX || end.x >= minX) &&
      (start.x <= maxX || end.x <= maxX) &&
      (start.y >= minY || end.y >= minY) &&
      (start.y <= maxY || end.y <= maxY) &&
      (start.z >= minZ || end.z >= minZ) &&
      (start.z <= maxZ || end.z <= maxZ),
  );
}

/** The result gives a point's fraction along the edge's line, or undefined if it is off the line. */
function createPointLocator({ start, end }: SolidEdge): (point: Point3) => number | undefined {
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  const edgeZ = end.z - start.z;
  const squaredLength = edgeX * edgeX + edgeY * edgeY + edgeZ * edgeZ;
  return point => {
    const x = point.x - start.x;
    const y = point.y - start.y;
    const z = point.z - start.z;
    const fraction = (x * edgeX + y * edgeY + z * edgeZ) / squaredLength;
    const squaredDistance = x * x + y * y + z * z - fraction * fraction * squaredLength;
    return squaredDistance < EDGE_TOLERANCE_MM * EDGE_TOLERANCE_MM ? fraction : undefined;
  };
}
