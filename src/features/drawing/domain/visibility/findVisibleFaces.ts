import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ProjectedElement } from '../projection/projectElement';
import { createPartition } from './Cell';
import { insertElements } from './insertElements';
import { traceBorders } from './traceBorders';
import type { VisibleFace } from './VisibleFace';

/** Removes hidden surfaces within `bounds`. */
export function* findVisibleFaces(
  elements: readonly ProjectedElement[],
  bounds: Bounds2,
  maximumDepth = Infinity,
): Job<VisibleFace[]> {
  const partition = createPartition(bounds);
  yield* insertElements(partition, elements, maximumDepth);
  return yield* traceBorders(partition);
}
