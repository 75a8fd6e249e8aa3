import FlatQueue from 'flatqueue';
import { hasBoundsOverlap2, type Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ProjectedElement, ProjectedSolid } from '../projection/projectElement';
import { isCutFace, type ViewFace } from '../projection/ViewFace';
import { createRootCell, type Cell } from './Cell';
import { findEnclosingCell, isOccluded } from './cellQueries';
import { listFaceEdges } from './faceEdges';
import { insertFace } from './insertFace';
import { insertRectangle, isAlignedRectangle } from './insertRectangle';
import { isBehindCell } from './isBehindCell';
import { traceBorders } from './traceBorders';
import type { VisibleFace } from './VisibleFace';

const ENTRIES_PER_STEP = 12;
const QUEUE_GROWTH_PER_STEP = 150;

/** At equal depths larger items come first, so that the lines of smaller ones divide few cells. */
const SIZE_WEIGHT = 1e-5;

interface QueueEntry {
  readonly item: ProjectedElement | ProjectedSolid | ViewFace;
  /** A cell that encloses the item, so that its search need not start at the root. */
  readonly cell: Cell;
}

interface Search {
  readonly bounds: Bounds2;
  readonly maximumDepth: number;
  readonly queue: FlatQueue<QueueEntry>;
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
  const root = createRootCell(bounds);
  const search: Search = { bounds, maximumDepth, queue: new FlatQueue() };
  elements.forEach(item => enqueueEntry(search, { item, cell: root }, item.bounds.nearestDepth));
  while (search.queue.length > 0) {
    processEntries(search);
    yield;
  }
  return yield* traceBorders(root);
}

function enqueueEntry(search: Search, entry: QueueEntry, depth: number): void {
  const { bounds } = entry.item;
  if (depth <= search.maximumDepth && hasBoundsOverlap2(bounds, search.bounds)) {
    const size = bounds.maxX - bounds.minX + (bounds.maxY - bounds.minY);
    search.queue.push(entry, depth - size * SIZE_WEIGHT);
  }
}

function processEntries(search: Search): void {
  const maximumLength = search.queue.length + QUEUE_GROWTH_PER_STEP;
  for (let count = 0; count < ENTRIES_PER_STEP && search.queue.length < maximumLength; count++) {
    const entry = search.queue.pop();
    if (!entry) {
      return;
    }
    const { item } = entry;
    const cell = findEnclosingCell(entry.cell, item.bounds);
    if ('rings' in item) {
      insertViewFace(search, item, cell);
    } else if (!isOccluded(cell, item.bounds)) {
      enqueueChildren(search, item, cell);
    }
  }
}

function insertViewFace(search: Search, face: ViewFace, cell: Cell): void {
  if (isBehindCell(face, cell)) {
    return;
  }
  if (isAlignedRectangle(face)) {
    insertRectangle(cell, face);
  } else {
    insertFace(cell, face, listFaceEdges(face, search.bounds));
  }
}

function enqueueChildren(
  search: Search,
  parent: ProjectedElement | ProjectedSolid,
  cell: Cell,
): void {
  if ('getSolids' in parent) {
    parent
      .getSolids()
      .forEach(item => enqueueEntry(search, { item, cell }, item.bounds.nearestDepth));
  } else {
    parent
      .getProjection()
      .faces.forEach(item => enqueueEntry(search, { item, cell }, getQueueDepth(item)));
  }
}

/** A cut is inserted at once, since nothing can be in front of it. */
function getQueueDepth(face: ViewFace): number {
  return isCutFace(face) ? -Infinity : face.nearestDepth;
}
