import {
  calculateBounds2,
  hasBoundsOverlap2,
  isPointInRing,
  type Bounds2,
  type Point2,
} from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { Outline, ViewFace } from '../projection/ViewFace';
import { getCellCentre, type Cell } from './Cell';
import { findEnclosingCell } from './cellQueries';
import { compareWithLeaf, coverCell } from './coverCell';
import { linkFaceEdges, partitionEdges, type FaceEdge } from './faceEdges';
import { findEdgeChord } from './findEdgeChord';
import { insertRectangle, isAlignedRectangle } from './insertRectangle';
import { splitCell } from './splitCell';

interface Polygon extends Outline {
  readonly face: ViewFace;
  /** By index of the ring. */
  readonly ringBounds: readonly Bounds2[];
}

/** Shows `face` within `outline`, wherever it is the nearest in `cell`. `area` contains `cell`. */
export function insertFace(cell: Cell, face: ViewFace, outline: Outline, area: Bounds2): void {
  if (face.nearestDepth > cell.farthestDepth + DRAWING_TOLERANCE_MM) {
    return;
  }
  if (isAlignedRectangle(outline.rings)) {
    insertRectangle(cell, face, outline.bounds);
  } else {
    const polygon = createPolygon(face, outline, area);
    insertPolygon(cell, polygon, linkFaceEdges(polygon.rings, area));
  }
}

/** Omits the rings outside `area`, such as most of the windows of a long wall. */
function createPolygon(face: ViewFace, { rings, bounds }: Outline, area: Bounds2): Polygon {
  if (rings.length === 1) {
    return { face, bounds, rings, ringBounds: [bounds] };
  }
  const ringBounds = rings.map(calculateBounds2);
  const isInArea = (_item: unknown, index: number): boolean =>
    hasBoundsOverlap2(ringBounds[index], area);
  return { face, bounds, rings: rings.filter(isInArea), ringBounds: ringBounds.filter(isInArea) };
}

/** `edges` are the pieces of the edges of `polygon` that pass through `outerCell`. */
function insertPolygon(outerCell: Cell, polygon: Polygon, edges: FaceEdge | undefined): void {
  const { face } = polygon;
  const depth = face.nearestDepth - DRAWING_TOLERANCE_MM;
  if (depth > outerCell.farthestDepth) {
    return;
  }
  if (!edges) {
    coverIfInside(outerCell, polygon);
    return;
  }
  const cell = outerCell.split ? findEnclosingCell(outerCell, polygon.bounds) : outerCell;
  let { split } = cell;
  if (depth > cell.farthestDepth || (!split && compareWithLeaf(cell, face) === 'hidden')) {
    return;
  }
  if (!split) {
    const chord = findEdgeChord(cell, edges);
    split = chord && splitCell(cell, chord);
  }
  if (split) {
    const { leftEdges, rightEdges } = partitionEdges(edges, split.line);
    insertPolygon(split.left, polygon, leftEdges);
    insertPolygon(split.right, polygon, rightEdges);
  } else {
    coverIfInside(cell, polygon);
  }
}

/** No edge of `polygon` may pass through `cell`. */
function coverIfInside(cell: Cell, polygon: Polygon): void {
  if (isPointInPolygon(getCellCentre(cell), polygon)) {
    coverCell(cell, polygon.face);
  }
}

function isPointInPolygon(point: Point2, { rings, ringBounds }: Polygon): boolean {
  const { x, y } = point;
  let isInside = false;
  for (let index = ringBounds.length - 1; index >= 0; index--) {
    const bounds = ringBounds[index];
    if (x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY) {
      isInside = isInside !== isPointInRing(point, rings[index]);
    }
  }
  return isInside;
}
