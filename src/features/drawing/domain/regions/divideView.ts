import type { Id, ModelReader } from '#features/model/domain';
import { isPlanView, isSectionView } from '#features/views/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  getBoundsCentre2,
  INFINITE_BOUNDS,
  intersectBounds2,
  type Bounds2,
} from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { getElementReach } from '../elements/getSearchBounds';
import { projectBounds } from '../projection/viewBounds';
import { isSunlit, type ViewSetup } from '../ViewSetup';

/** A view that keeps its elements needs about 16 kB of heap for each. */
const MAXIMUM_RETAINED_ELEMENT_COUNT = 10_000;

const REGION_CAPACITY = 1200;

/** A division is useless if a half keeps more of the elements than this. */
const MAXIMUM_HALF_SHARE = 0.9;

/** Keeps a border away from round numbers, where edges lie. */
const BORDER_OFFSET_MM = 1 / 3;

interface Part {
  readonly area: Bounds2;
  readonly elementBounds: Bounds2[];
}

/**
 * Plan symbols can lie far from their elements, and the ground of a realistic camera view has the
 * shadows of all elements, so those views cannot be drawn in regions.
 */
export function shouldDivideView(setup: ViewSetup, elementCount: number): boolean {
  const { view } = setup;
  const canDivide = isSunlit(setup) ? isSectionView(view) : !isPlanView(view);
  return canDivide && elementCount > MAXIMUM_RETAINED_ELEMENT_COUNT;
}

/** Returns rectangles that cover the view's plane. Each overlaps at most `capacity` of `ids`, if possible. */
export function* divideView(
  model: ModelReader,
  { projection }: ViewSetup,
  ids: readonly Id[],
  capacity = REGION_CAPACITY,
): Job<Bounds2[]> {
  const elementBounds: Bounds2[] = [];
  yield* runInBatches(ids, id => {
    const bounds = projectBounds(projection, getElementReach(model, id));
    const croppedBounds = bounds && intersectBounds2(bounds, projection.cropBounds);
    if (croppedBounds) {
      elementBounds.push(croppedBounds);
    }
  });
  return yield* dividePart({ area: INFINITE_BOUNDS, elementBounds }, capacity);
}

/** Takes the division that crosses fewer elements, because those are built for both halves. */
function* dividePart(part: Part, capacity: number): Job<Bounds2[]> {
  const count = part.elementBounds.length;
  const divisions = count > capacity ? yield* listDivisions(part) : [];
  const halves = findMinimumBy(
    divisions.filter(division =>
      division.every(half => half.elementBounds.length <= MAXIMUM_HALF_SHARE * count),
    ),
    ([lower, upper]) => lower.elementBounds.length + upper.elementBounds.length,
  );
  return halves
    ? [...(yield* dividePart(halves[0], capacity)), ...(yield* dividePart(halves[1], capacity))]
    : [part.area];
}

/** Returns the halves of a vertical and of a horizontal division at the mean centre of the elements. */
function* listDivisions({ area, elementBounds }: Part): Job<Part[][]> {
  const sum = { x: 0, y: 0 };
  yield* runInBatches(elementBounds, bounds => {
    const centre = getBoundsCentre2(bounds);
    sum.x += centre.x;
    sum.y += centre.y;
  });
  const x = Math.round(sum.x / elementBounds.length) + BORDER_OFFSET_MM;
  const y = Math.round(sum.y / elementBounds.length) + BORDER_OFFSET_MM;
  return [
    [
      yield* createPart({ ...area, maxX: x }, elementBounds),
      yield* createPart({ ...area, minX: x }, elementBounds),
    ],
    [
      yield* createPart({ ...area, maxY: y }, elementBounds),
      yield* createPart({ ...area, minY: y }, elementBounds),
    ],
  ];
}

function* createPart(area: Bounds2, candidates: readonly Bounds2[]): Job<Part> {
  const elementBounds: Bounds2[] = [];
  yield* runInBatches(candidates, candidate => {
    const bounds = intersectBounds2(candidate, area);
    if (bounds) {
      elementBounds.push(bounds);
    }
  });
  return { area, elementBounds };
}
