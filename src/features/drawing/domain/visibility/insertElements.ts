import FlatQueue from 'flatqueue';
import { createOverlapTest, type Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ProjectedElement, ProjectedSolid } from '../projection/projectElement';
import { isCutFace, type ViewFace } from '../projection/ViewFace';
import type { Cell, Partition } from './Cell';
import { findEnclosingCell, isOccluded } from './cellQueries';
import { insertFace } from './insertFace';

const ENTRIES_PER_STEP = 16;
const QUEUE_GROWTH_PER_STEP = 150;

/** At equal depths larger items come first, so that the lines of smaller ones divide few cells. */
const SIZE_WEIGHT = 1e-5;

type QueueItem = ProjectedElement | ProjectedSolid | ViewFace;

interface QueueEntry {
  readonly item: QueueItem;
  /** A cell that encloses the item, so that its search need not start at the root. */
  readonly cell: Cell;
}

interface Search {
  readonly area: Bounds2;
  readonly isInArea: (bounds: Bounds2) => boolean;
  readonly maximumDepth: number;
  readonly queue: FlatQueue<QueueEntry>;
}

/**
 * Adds the faces of `elements` from front to back, so that hidden elements and solids are rejected
 * by their bounds and are never projected.
 */
export function* insertElements(
  { root, bounds: area }: Partition,
  elements: readonly ProjectedElement[],
  maximumDepth = Infinity,
): Job<void> {
  const queue = new FlatQueue<QueueEntry>();
  const search: Search = { area, isInArea: createOverlapTest(area), maximumDepth, queue };
  elements.forEach(element => enqueueItem(search, element, root, element.bounds.nearestDepth));
  while (queue.length > 0) {
    processEntries(search);
    yield;
  }
}

function enqueueItem(search: Search, item: QueueItem, cell: Cell, depth: number): void {
  const { bounds } = item;
  if (depth <= search.maximumDepth && search.isInArea(bounds)) {
    const size = bounds.maxX - bounds.minX + (bounds.maxY - bounds.minY);
    search.queue.push({ item, cell }, depth - size * SIZE_WEIGHT);
  }
}

function processEntries(search: Search): void {
  const { queue } = search;
  const maximumLength = queue.length + QUEUE_GROWTH_PER_STEP;
  for (let count = 0; count < ENTRIES_PER_STEP && queue.length < maximumLength; count++) {
    const entry = queue.pop();
    if (!entry) {
      return;
    }
    const { item } = entry;
    const cell = findEnclosingCell(entry.cell, item.bounds);
    if ('rings' in item) {
      insertFace(cell, item, item, search.area);
    } else if (!isOccluded(cell, item.bounds, item.bounds.nearestDepth)) {
      enqueueChildren(search, item, cell);
    }
  }
}

function enqueueChildren(
  search: Search,
  parent: ProjectedElement | ProjectedSolid,
  cell: Cell,
): void {
  if ('getSolids' in parent) {
    for (const solid of parent.getSolids()) {
      enqueueItem(search, solid, cell, solid.bounds.nearestDepth);
    }
    return;
  }
  for (const face of parent.getProjection().faces) {
    // A cut is inserted next, since nothing can be in front of it.
    enqueueItem(search, face, cell, isCutFace(face) ? -Infinity : face.nearestDepth);
  }
}
