import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { getPlaneDepth } from '../projection/viewCoordinates';
import type { ViewFace } from '../projection/ViewFace';
import { getCellCentre, setCellFace, type Cell } from './Cell';
import { hasPrecedence } from './hasPrecedence';
import { isBehindCell } from './isBehindCell';
import { createLine } from './Line';
import { splitCell } from './splitCell';

/** Compares the plane of `face` with the visible face of the leaf `cell`. */
export function compareWithCell(cell: Cell, face: ViewFace): 'visible' | 'hidden' | 'crossing' {
  const { points, face: cellFace } = cell;
  if (!cellFace) {
    return 'visible';
  }
  const slopeX = face.slopeX - cellFace.slopeX;
  const slopeY = face.slopeY - cellFace.slopeY;
  const offset = face.offset - cellFace.offset;
  let isNearer = false;
  let isFarther = false;
  for (let index = 0; index < points.length; index++) {
    const difference = slopeX * points[index].x + slopeY * points[index].y + offset;
    isNearer ||= difference < -DRAWING_TOLERANCE_MM;
    isFarther ||= difference > DRAWING_TOLERANCE_MM;
  }
  if (isNearer) {
    return isFarther ? 'crossing' : 'visible';
  }
  return !isFarther && hasPrecedence(face, cellFace) ? 'visible' : 'hidden';
}

/** Inserts a face whose outline contains the whole of `cell`. */
export function coverCell(cell: Cell, face: ViewFace): void {
  if (isBehindCell(face, cell)) {
    return;
  }
  if (cell.split) {
    coverCell(cell.split.left, face);
    coverCell(cell.split.right, face);
    return;
  }
  const comparison = compareWithCell(cell, face);
  if (comparison === 'visible') {
    setCellFace(cell, face);
  } else if (comparison === 'crossing' && cell.face) {
    splitAtPenetration(cell, cell.face, face);
  }
}

function splitAtPenetration(cell: Cell, cellFace: ViewFace, face: ViewFace): void {
  const line = createLine(
    cellFace.slopeX - face.slopeX,
    cellFace.slopeY - face.slopeY,
    cellFace.offset - face.offset,
  );
  cell.split = splitCell(cell, line);
  if (cell.split) {
    setCellFace(cell.split.left, face);
    return;
  }
  const centre = getCellCentre(cell);
  if (getPlaneDepth(face, centre) < getPlaneDepth(cellFace, centre)) {
    setCellFace(cell, face);
  }
}
