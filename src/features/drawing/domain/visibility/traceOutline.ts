import type { Ring } from '#shared/domain/geometry';
import { chainSegments } from '../chainSegments';
import type { VisibleFace } from './VisibleFace';

/** Returns the rings around the union of faces of one partition. Outer rings are counterclockwise. */
export function traceOutline(visibleFaces: readonly VisibleFace[]): Ring[] {
  const members = new Set<VisibleFace | undefined>(visibleFaces);
  const outline = visibleFaces.flatMap(({ borders }) =>
    borders.filter(({ neighbour }) => !members.has(neighbour)),
  );
  return chainSegments(outline).rings;
}
