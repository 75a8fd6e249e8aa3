import FlatQueue from 'flatqueue';
import { createOverlapTest, type Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ProjectedElement, ProjectedSolid } from '../projection/projectElement';
import { isCutFace, type ViewFace } from '../projection/ViewFace';
import type { Cell, Partition } from './Cell';
import { findEnclosingCell, isOccluded } from './cellQueries';
import { insertFace } from './insertFace';

const ITEMS_PER_STEP = 12;
const QUEUE_GROWTH_PER_STEP = 150;

/** A solid with more front faces queues all of them, which keeps the step short. */
const MAXIMUM_UNQUEUED_FACES = 3;

/** At similar depths larger items come first, so that the lines of smaller ones divide few cells. */
const SIZE_WEIGHT = 0.02;

/** `cell` encloses the item, so that its search need not start at the root. */
type QueueEntry =
  | { readonly cell: Cell; readonly solid: ProjectedSolid; readonly face: undefined }
  | { readonly cell: Cell; readonly solid: undefined; readonly face: ViewFace };

interface Search {
  readonly partition: Partition;
  readonly isInArea: (bounds: Bounds2) => boolean;
  readonly maximumDepth: number;
  /** From front to back. One sort is several times faster than passing them through `queue`. */
  readonly elements: readonly { readonly element: ProjectedElement; readonly priority: number }[];
  nextElementIndex: number;
  readonly queue: FlatQueue<QueueEntry>;
}

/**
 * Adds the faces of `elements` from front to back, so that hidden elements and solids are rejected
 * by their bounds and are never projected.
 */
export function* insertElements(
  partition: Partition,
  elements: readonly ProjectedElement[],
  maximumDepth = Infinity,
): Job<void> {
  const isInArea = createOverlapTest(partition.bounds);
  const search: Search = {
    partition,
    isInArea,
    maximumDepth,
    elements: elements
      .filter(({ bounds }) => bounds.nearestDepth <= maximumDepth && isInArea(bounds))
      .map(element => ({
        element,
        priority: getPriority(element.bounds, element.bounds.nearestDepth),
      }))
      .sort((a, b) => a.priority - b.priority || (a.element.id < b.element.id ? -1 : 1)),
    nextElementIndex: 0,
    queue: new FlatQueue(),
  };
  while (search.nextElementIndex < search.elements.length || search.queue.length > 0) {
    processItems(search);
    yield;
  }
}

function getPriority({ minX, minY, maxX, maxY }: Bounds2, depth: number): number {
  return depth - (maxX - minX + (maxY - minY)) * SIZE_WEIGHT;
}

function processItems(search: Search): void {
  const { elements, queue } = search;
  const maximumLength = queue.length + QUEUE_GROWTH_PER_STEP;
  for (let count = 0; count < ITEMS_PER_STEP && queue.length < maximumLength; count++) {
    const next = elements[search.nextElementIndex];
    if (next && next.priority < (queue.peekValue() ?? Infinity)) {
      search.nextElementIndex++;
      addElement(search, next.element);
      continue;
    }
    const entry = queue.pop();
    if (entry?.solid) {
      addSolid(search, entry.solid, entry.cell);
    } else if (entry) {
      addFace(search, entry.face, entry.cell);
    }
  }
}

function addElement(search: Search, element: ProjectedElement): void {
  const { partition, queue, maximumDepth, isInArea } = search;
  const cell = findEnclosingCell(partition.root, element.bounds);
  if (isOccluded(cell, element.bounds, element.bounds.nearestDepth)) {
    return;
  }
  for (const solid of element.getSolids()) {
    const { bounds } = solid;
    if (bounds.nearestDepth <= maximumDepth && isInArea(bounds)) {
      queue.push({ cell, solid, face: undefined }, getPriority(bounds, bounds.nearestDepth));
    }
  }
}

function addSolid(search: Search, solid: ProjectedSolid, outerCell: Cell): void {
  const { queue, maximumDepth, isInArea } = search;
  const solidDepth = solid.bounds.nearestDepth;
  const cell = findEnclosingCell(outerCell, solid.bounds);
  if (isOccluded(cell, solid.bounds, solidDepth)) {
    return;
  }
  const { faces } = solid.getProjection();
  for (const face of faces) {
    const { bounds, nearestDepth } = face;
    if (nearestDepth > maximumDepth || !isInArea(bounds)) {
      continue;
    }
    // A cut, or the nearest face of the nearest solid, would leave the queue at once.
    if (
      faces.length <= MAXIMUM_UNQUEUED_FACES &&
      nearestDepth <= solidDepth + DRAWING_TOLERANCE_MM
    ) {
      addFace(search, face, cell);
    } else {
      const priority = isCutFace(face) ? -Infinity : getPriority(bounds, nearestDepth);
      queue.push({ cell, solid: undefined, face }, priority);
    }
  }
}

function addFace({ partition }: Search, face: ViewFace, outerCell: Cell): void {
  insertFace(findEnclosingCell(outerCell, face.bounds), face, face, partition.bounds);
}
