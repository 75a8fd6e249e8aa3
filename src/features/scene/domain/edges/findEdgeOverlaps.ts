import type { ElementSolid } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { calculateBounds3, dot3, expandBounds3, type Bounds3 } from '#shared/domain/geometry';
import { createCandidateSearch } from './createCandidateSearch';
import { isContinuousSurface, type SolidEdge } from './listSharpEdges';

/** Edges closer than this coincide. */
export const EDGE_TOLERANCE_MM = 0.1;

export interface SolidOutline {
  readonly elementId: Id;
  readonly part: ElementSolid;
  /** Expanded by `EDGE_TOLERANCE_MM`. */
  readonly bounds: Bounds3;
  readonly edges: readonly SolidEdge[];
}

/** The interval of `edge`, as fractions of its length, along which another solid's edge runs. */
export interface EdgeOverlap {
  readonly edge: SolidEdge;
  readonly from: number;
  readonly to: number;
  readonly otherElementId: Id;
  readonly otherInteriorAngle: number;
  /** True if a face of `edge` continues into the other solid. */
  readonly hasContinuousFace: boolean;
}

export function hasSameOverlaps(a: readonly EdgeOverlap[], b: readonly EdgeOverlap[]): boolean {
  return a.length === b.length && a.every((overlap, index) => isSameOverlap(overlap, b[index]));
}

function isSameOverlap(a: EdgeOverlap, b: EdgeOverlap): boolean {
  return (
    a.edge === b.edge &&
    a.from === b.from &&
    a.to === b.to &&
    a.otherElementId === b.otherElementId &&
    a.otherInteriorAngle === b.otherInteriorAngle &&
    a.hasContinuousFace === b.hasContinuousFace
  );
}

/** Finds where edges of two solids coincide. It rejects most pairs without a function call. */
export function findEdgeOverlaps(outline: SolidOutline, other: SolidOutline): EdgeOverlap[] {
  const overlaps: EdgeOverlap[] = [];
  const nearEdges = selectEdgesInBounds(other.edges, outline.bounds);
  if (nearEdges.length === 0) {
    return overlaps;
  }
  const listCandidates = createCandidateSearch(nearEdges, ({ start, end }) =>
    expandBounds3(calculateBounds3([start, end]), EDGE_TOLERANCE_MM),
  );
  const maximumSquaredDistance = EDGE_TOLERANCE_MM * EDGE_TOLERANCE_MM;
  selectEdgesInBounds(outline.edges, other.bounds).forEach(edge => {
    const { x: startX, y: startY, z: startZ } = edge.start;
    const { x: axisX, y: axisY, z: axisZ } = edge.direction;
    const otherEdges = listCandidates(edge);
    const otherCount = otherEdges.length;
    for (let index = 0; index < otherCount; index++) {
      const point = otherEdges[index].start;
      const x = point.x - startX;
      const y = point.y - startY;
      const z = point.z - startZ;
      const along = x * axisX + y * axisY + z * axisZ;
      const isOnLine = x * x + y * y + z * z - along * along < maximumSquaredDistance;
      const overlap = isOnLine && findOverlap(edge, otherEdges[index], along, other.elementId);
      if (overlap) {
        overlaps.push(overlap);
      }
    }
  });
  return overlaps;
}

function selectEdgesInBounds(edges: readonly SolidEdge[], bounds: Bounds3): SolidEdge[] {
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

/** `other` starts on the line of `edge`, `startOffset` mm from the start of `edge`. */
function findOverlap(
  edge: SolidEdge,
  other: SolidEdge,
  startOffset: number,
  otherElementId: Id,
): EdgeOverlap | undefined {
  const along = dot3(edge.direction, other.direction) * other.length;
  if (other.length * other.length - along * along > EDGE_TOLERANCE_MM * EDGE_TOLERANCE_MM) {
    return undefined;
  }
  const from = Math.max(0, Math.min(startOffset, startOffset + along) / edge.length);
  const to = Math.min(1, Math.max(startOffset, startOffset + along) / edge.length);
  if (from >= to) {
    return undefined;
  }
  const hasContinuousFace =
    isContinuousSurface(edge.leftFace, along > 0 ? other.rightFace : other.leftFace) ||
    isContinuousSurface(edge.rightFace, along > 0 ? other.leftFace : other.rightFace);
  return {
    edge,
    from,
    to,
    otherElementId,
    otherInteriorAngle: other.interiorAngle,
    hasContinuousFace,
  };
}
