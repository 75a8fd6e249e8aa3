import type { Ring } from '#shared/domain/geometry';
import { chainSegments } from '../chainSegments';
import type { Border, VisibleFace } from './VisibleFace';

/** Returns the rings around the union of faces of one partition. Outer rings are counterclockwise. */
export function traceOutline(visibleFaces: readonly VisibleFace[]): Ring[] {
  const members = new Set<VisibleFace | undefined>(visibleFaces);
  const outline: Border[] = [];
  visibleFaces.forEach(({ borders }) =>
    borders.forEach(border => {
      if (!members.has(border.neighbour)) {
        outline.push(border);
      }
    }),
  );
  return chainSegments(outline).rings;
}
