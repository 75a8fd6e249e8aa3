import FlatQueue from 'flatqueue';
import { hasBoundsOverlap2, type Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ProjectedElement, ProjectedSolid } from '../projection/projectElement';
import { isCutFace, type ViewFace } from '../projection/ViewFace';
import { createRootCell, type Cell } from './Cell';
import { listFaceEdges } from './faceEdges';
import { insertFace } from './insertFace';
import { isOccluded } from './isOccluded';
import { traceBorders } from './traceBorders';
import type { VisibleFace } from './VisibleFace';

const ITEMS_PER_STEP = 10;

type QueueItem = ProjectedElement | ProjectedSolid | ViewFace;

interface Search {
  readonly root: Cell;
  readonly bounds: Bounds2;
  readonly maximumDepth: number;
  readonly queue: FlatQueue<QueueItem>;
}

/**
 * Removes hidden surfaces within `bounds`. It works from front to back, so that hidden elements and
 * solids are rejected by their bounds and are never projected.
 */
export function* findVisibleFaces(
  elements: readonly ProjectedElement[],
  bounds: Bounds2,
  maximumDepth = Infinity,
): Job<VisibleFace[]> {
  const search: Search = {
    root: createRootCell(bounds),
    bounds,
    maximumDepth,
    queue: new FlatQueue(),
  };
  elements.forEach(element => enqueueItem(search, element, element.bounds.nearestDepth));
  while (search.queue.length > 0) {
    processItems(search);
    yield;
  }
  return yield* traceBorders(search.root);
}

function enqueueItem(search: Search, item: QueueItem, depth: number): void {
  if (depth <= search.maximumDepth && hasBoundsOverlap2(item.bounds, search.bounds)) {
    search.queue.push(item, depth);
  }
}

function processItems(search: Search): void {
  for (let count = 0; count < ITEMS_PER_STEP; count++) {
    const item = search.queue.pop();
    if (!item) {
      return;
    }
    if ('rings' in item) {
      insertFace(search.root, item, listFaceEdges(item, search.bounds));
    } else if (!isOccluded(search.root, item.bounds)) {
      enqueueChildren(search, item);
    }
  }
}

function enqueueChildren(search: Search, item: ProjectedElement | ProjectedSolid): void {
  if ('getSolids' in item) {
    item.getSolids().forEach(solid => enqueueItem(search, solid, solid.bounds.nearestDepth));
  } else {
    const { faces } = item.getProjection();
    faces.forEach(face =>
      enqueueItem(search, face, isCutFace(face) ? -Infinity : face.nearestDepth),
    );
  }
}
