import { getDistance2, interpolate2 } from '#shared/domain/geometry';
import type { Cell } from './Cell';
import type { FaceEdge } from './faceEdges';
import { createPerpendicular } from './Line';
import { findChord, type Chord } from './splitCell';

/** Beyond this multiple of its length, an edge's line would divide cells that it does not touch. */
const PREFERRED_EXTENSION_RATIO = 2;

/** Up to this multiple of its length, the rounding of an edge's ends stays below the tolerance. */
const MAXIMUM_EXTENSION_RATIO = 20;

const MINIMUM_LIMITED_LENGTH_MM = 10;

/** Returns where to split `leaf` next, or undefined if `edges` only run along its perimeter. */
export function findEdgeChord(leaf: Cell, edges: FaceEdge): Chord | undefined {
  let longestEdge = edges;
  let longestEdgeChord: Chord | undefined;
  for (let edge: FaceEdge | undefined = edges; edge; edge = edge.next) {
    const isLonger = !longestEdgeChord || edge.line.edgeLength > longestEdge.line.edgeLength;
    const chord: Chord | undefined = isLonger ? findChord(leaf, edge.line) : undefined;
    if (chord) {
      longestEdge = edge;
      longestEdgeChord = chord;
    }
  }
  return longestEdgeChord && limitExtension(leaf, longestEdge, longestEdgeChord);
}

/** Returns a chord across the line of `edge` if `chord`, which runs along it, is too long. */
function limitExtension(leaf: Cell, edge: FaceEdge, chord: Chord): Chord | undefined {
  const { line } = edge;
  const length = getChordLength(chord);
  if (
    length <= PREFERRED_EXTENSION_RATIO * line.edgeLength ||
    length <= MINIMUM_LIMITED_LENGTH_MM
  ) {
    return chord;
  }

  const midpoint = interpolate2(chord.start, chord.end, 0.5);
  const { start, end } = edge;
  const innerEnd = getDistance2(start, midpoint) < getDistance2(end, midpoint) ? start : end;
  const endChord = findChord(leaf, createPerpendicular(line, innerEnd));
  const shorterChord = endChord && getChordLength(endChord) < length ? endChord : chord;
  return getChordLength(shorterChord) <= MAXIMUM_EXTENSION_RATIO * line.edgeLength
    ? shorterChord
    : findChord(leaf, createPerpendicular(line, midpoint));
}

function getChordLength({ start, end }: Chord): number {
  return getDistance2(start, end);
}
