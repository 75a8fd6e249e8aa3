import { getDistance2, interpolate2 } from '#shared/domain/geometry';
import type { Cell, Split } from './Cell';
import type { FaceEdge } from './faceEdges';
import { createPerpendicular } from './Line';
import { isCrossedBy, splitCell } from './splitCell';

/** Beyond this multiple of its length, an edge's line would divide cells that it does not touch. */
const PREFERRED_EXTENSION_RATIO = 2;

/** Up to this multiple of its length, the rounding of an edge's ends stays below the tolerance. */
const MAXIMUM_EXTENSION_RATIO = 20;

const MINIMUM_LIMITED_LENGTH_MM = 10;

/** Returns the next split of a leaf, or undefined if `edges` only run along its perimeter. */
export function findEdgeSplit(cell: Cell, edges: readonly FaceEdge[]): Split | undefined {
  const edge = findLongestCrossingEdge(cell, edges);
  const split = edge && splitCell(cell, edge.line);
  if (!edge || !split) {
    return undefined;
  }
  const length = getSplitLength(split);
  if (
    length <= PREFERRED_EXTENSION_RATIO * edge.fullLength ||
    length <= MINIMUM_LIMITED_LENGTH_MM
  ) {
    return split;
  }

  const midpoint = interpolate2(split.left.points[0], split.right.points[0], 0.5);
  const { start, end } = edge;
  const innerEnd = getDistance2(start, midpoint) < getDistance2(end, midpoint) ? start : end;
  const endSplit = splitCell(cell, createPerpendicular(edge.line, innerEnd));
  const shorterSplit = endSplit && getSplitLength(endSplit) < length ? endSplit : split;
  return getSplitLength(shorterSplit) <= MAXIMUM_EXTENSION_RATIO * edge.fullLength
    ? shorterSplit
    : splitCell(cell, createPerpendicular(edge.line, midpoint));
}

function findLongestCrossingEdge(cell: Cell, edges: readonly FaceEdge[]): FaceEdge | undefined {
  let longestEdge: FaceEdge | undefined;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    if (
      (!longestEdge || edge.fullLength > longestEdge.fullLength) &&
      isCrossedBy(cell, edge.line)
    ) {
      longestEdge = edge;
    }
  }
  return longestEdge;
}

function getSplitLength({ left, right }: Split): number {
  return getDistance2(left.points[0], right.points[0]);
}
