import type { Ring } from '#shared/domain/geometry';
import { chainSegments } from '../chainSegments';
import type { Border, VisibleFace } from './VisibleFace';

/** Returns the rings around the union of faces of one partition. Outer rings are counterclockwise. */
export function traceOutline(visibleFaces: readonly VisibleFace[]): Ring[] {
  const borders =
    visibleFaces.length === 1 ? visibleFaces[0].borders : listOuterBorders(visibleFaces);
  return chainSegments(borders).rings;
}

function listOuterBorders(visibleFaces: readonly VisibleFace[]): Border[] {
  const members = new Set<VisibleFace | undefined>(visibleFaces);
  const outerBorders: Border[] = [];
  for (const { borders } of visibleFaces) {
    for (const border of borders) {
      if (!members.has(border.neighbour)) {
        outerBorders[outerBorders.length] = border;
      }
    }
  }
  return outerBorders;
}
