import {
  calculateBounds3,
  COPLANAR_MINIMUM_COSINE,
  dot3,
  expandBounds3,
} from '#shared/domain/geometry';
import type { Bounds3, Face } from '#shared/domain/geometry';
import { createCandidateSearch } from './createCandidateSearch';
import { isContinuousSurface, type SolidEdge } from './listSharpEdges';

/** Edges closer than this coincide. */
export const EDGE_TOLERANCE_MM = 0.1;

export interface SolidOutline {
  /** Expanded by `EDGE_TOLERANCE_MM`. */
  readonly bounds: Bounds3;
  readonly edges: readonly SolidEdge[];
}

/** The interval of `edge`, as fractions of its length, along which `otherEdge` runs. */
export interface EdgeOverlap {
  readonly edge: SolidEdge;
  readonly from: number;
  readonly to: number;
  readonly otherEdge: SolidEdge;
  /** True if a face of `edge` continues into the other solid, or if that solid covers both faces. */
  readonly hasContinuousFace: boolean;
}

/** Finds where the edges of `outline` coincide with those of `other`. */
export function findEdgeOverlaps(outline: SolidOutline, other: SolidOutline): EdgeOverlap[] {
  const overlaps: EdgeOverlap[] = [];
  const nearEdges = selectEdgesInBounds(other.edges, outline.bounds);
  if (nearEdges.length === 0) {
    return overlaps;
  }
  const listCandidates = createCandidateSearch(nearEdges, ({ start, end }) =>
    expandBounds3(calculateBounds3([start, end]), EDGE_TOLERANCE_MM),
  );
  selectEdgesInBounds(outline.edges, other.bounds).forEach(edge =>
    collectOverlaps(edge, listCandidates(edge), overlaps),
  );
  return overlaps;
}

/** Rejects most of `otherEdges` without a function call. */
function collectOverlaps(
  edge: SolidEdge,
  otherEdges: readonly SolidEdge[],
  overlaps: EdgeOverlap[],
): void {
  const { x: startX, y: startY, z: startZ } = edge.start;
  const { end } = edge;
  const length = Math.hypot(end.x - startX, end.y - startY, end.z - startZ);
  const axisX = (end.x - startX) / length;
  const axisY = (end.y - startY) / length;
  const axisZ = (end.z - startZ) / length;
  const maximumSquaredDistance = EDGE_TOLERANCE_MM * EDGE_TOLERANCE_MM;
  for (const otherEdge of otherEdges) {
    const otherStart = otherEdge.start;
    const x = otherStart.x - startX;
    const y = otherStart.y - startY;
    const z = otherStart.z - startZ;
    const offset = x * axisX + y * axisY + z * axisZ;
    const isOnLine = x * x + y * y + z * z - offset * offset < maximumSquaredDistance;
    if (!isOnLine) {
      continue;
    }
    const otherEnd = otherEdge.end;
    const deltaX = otherEnd.x - otherStart.x;
    const deltaY = otherEnd.y - otherStart.y;
    const deltaZ = otherEnd.z - otherStart.z;
    const advance = deltaX * axisX + deltaY * axisY + deltaZ * axisZ;
    const squaredLength = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    const isParallel = squaredLength - advance * advance <= maximumSquaredDistance;
    const from = (advance > 0 ? offset : offset + advance) / length;
    const to = (advance > 0 ? offset + advance : offset) / length;
    if (isParallel && from < to && from < 1 && to > 0) {
      overlaps.push({
        edge,
        from: Math.max(0, from),
        to: Math.min(1, to),
        otherEdge,
        hasContinuousFace: hasContinuousFace(edge, otherEdge, advance > 0),
      });
    }
  }
}

function hasContinuousFace(edge: SolidEdge, other: SolidEdge, isSameDirection: boolean): boolean {
  const leftNeighbour = isSameDirection ? other.rightFace : other.leftFace;
  const rightNeighbour = isSameDirection ? other.leftFace : other.rightFace;
  return (
    isContinuousSurface(edge.leftFace, leftNeighbour) ||
    isContinuousSurface(edge.rightFace, rightNeighbour) ||
    (isOpposite(edge.leftFace, leftNeighbour) && isOpposite(edge.rightFace, rightNeighbour))
  );
}

function isOpposite(a: Face, b: Face): boolean {
  return dot3(a.normal, b.normal) < -COPLANAR_MINIMUM_COSINE;
}

export function selectEdgesInBounds(edges: readonly SolidEdge[], bounds: Bounds3): SolidEdge[] {
  const { minX, minY, minZ, maxX, maxY, maxZ } = bounds;
  const selectedEdges: SolidEdge[] = [];
  const edgeCount = edges.length;
  for (let index = 0; index < edgeCount; index++) {
    const { start, end } = edges[index];
    if (
      (start.x >= minX || end.x >= minX) &&
      (start.x <= maxX || end.x <= maxX) &&
      (start.y >= minY || end.y >= minY) &&
      (start.y <= maxY || end.y <= maxY) &&
      (start.z >= minZ || end.z >= minZ) &&
      (start.z <= maxZ || end.z <= maxZ)
    ) {
      selectedEdges.push(edges[index]);
    }
  }
  return selectedEdges;
}
