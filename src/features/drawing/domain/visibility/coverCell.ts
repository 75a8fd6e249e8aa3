import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { getPlaneDepth } from '../projection/viewCoordinates';
import type { ViewFace } from '../projection/ViewFace';
import { getCellCentre, setLeafFace, type Cell } from './Cell';
import { hasPrecedence } from './hasPrecedence';
import { createLine } from './Line';
import { findChord, splitCell } from './splitCell';

/** Compares the plane of `face` with the face that `leaf` shows. */
export function compareWithLeaf(leaf: Cell, face: ViewFace): 'visible' | 'hidden' | 'crossing' {
  const firstEdge = leaf.edge;
  const leafFace = firstEdge.face;
  if (!leafFace) {
    return 'visible';
  }
  const slopeX = face.slopeX - leafFace.slopeX;
  const slopeY = face.slopeY - leafFace.slopeY;
  const offset = face.offset - leafFace.offset;
  const isParallel = slopeX === 0 && slopeY === 0;
  let isNearer = false;
  let isFarther = false;
  let edge = firstEdge;
  do {
    const { x, y } = edge.start;
    const difference = slopeX * x + slopeY * y + offset;
    isNearer ||= difference < -DRAWING_TOLERANCE_MM;
    isFarther ||= difference > DRAWING_TOLERANCE_MM;
    edge = edge.next;
  } while (!isParallel && edge !== firstEdge);
  if (isNearer) {
    return isFarther ? 'crossing' : 'visible';
  }
  return !isFarther && hasPrecedence(face, leafFace) ? 'visible' : 'hidden';
}

/** Inserts a face whose outline contains the whole of `cell`. */
export function coverCell(cell: Cell, face: ViewFace): void {
  if (face.nearestDepth > cell.farthestDepth + DRAWING_TOLERANCE_MM) {
    return;
  }
  if (cell.split) {
    coverCell(cell.split.left, face);
    coverCell(cell.split.right, face);
    return;
  }
  const comparison = compareWithLeaf(cell, face);
  if (comparison === 'visible') {
    setLeafFace(cell, face);
  } else if (comparison === 'crossing' && cell.edge.face) {
    splitAtPenetration(cell, cell.edge.face, face);
  }
}

function splitAtPenetration(leaf: Cell, leafFace: ViewFace, face: ViewFace): void {
  const line = createLine(
    leafFace.slopeX - face.slopeX,
    leafFace.slopeY - face.slopeY,
    leafFace.offset - face.offset,
  );
  const chord = findChord(leaf, line);
  if (chord) {
    setLeafFace(splitCell(leaf, chord).left, face);
    return;
  }
  const centre = getCellCentre(leaf);
  if (getPlaneDepth(face, centre) < getPlaneDepth(leafFace, centre)) {
    setLeafFace(leaf, face);
  }
}
