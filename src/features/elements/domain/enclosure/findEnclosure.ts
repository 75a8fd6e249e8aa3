import type { Id, ModelReader } from '#features/model/domain';
import { getMaximumBy, sumBy } from '#shared/domain/collections';
import {
  addScaled2,
  fitLoopToRing,
  getSignedArea,
  getSignedLoopArea,
  getTotalLoopLength,
  isPointInRegion,
  isPointInRegions,
  isPointInRing,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  tessellateLoop,
} from '#shared/domain/geometry';
import type { PathVertex, Point2, Region, Ring } from '#shared/domain/geometry';
import { createBoundarySearch, type BoundarySearch } from './createBoundarySearch';
import { isSliver } from './isSliver';
import { castRay, listTouchingBoundaries, traceBoundary, type TraceStep } from './traceBoundary';

const EAST = { x: 1, y: 0 };
const SOUTH = { x: 0, y: -1 };
const WEST = { x: -1, y: 0 };

/** A space between the finish faces of room-bounding walls and room separators. */
export interface Enclosure {
  /** The counterclockwise outline, then a clockwise loop around each island. */
  readonly loops: PathVertex[][];
  /** `loops`, tessellated. */
  readonly region: Region;
  readonly area: number;
  /** Includes the islands. */
  readonly perimeter: number;
  /** The paths around the space and its islands, which name the element behind each edge. */
  readonly traces: readonly (readonly TraceStep[])[];
}

/**
 * Returns the space around `startPoint`, or undefined if it is open or the point is inside a wall.
 * It follows the boundary from wall to wall, so it reads nothing of the rest of the level.
 */
export function findEnclosure(
  model: ModelReader,
  levelId: Id,
  startPoint: Point2,
  { hasColumns = true } = {},
): Enclosure | undefined {
  return traceEnclosure(model, createBoundarySearch(model, levelId, hasColumns), startPoint);
}

/** `findEnclosure` for a caller that already has the search of the level. */
export function traceEnclosure(
  model: ModelReader,
  searchBoundaries: BoundarySearch,
  startPoint: Point2,
): Enclosure | undefined {
  const outline = findOutline(
    searchBoundaries,
    movePointOutsideColumn(model, searchBoundaries, startPoint),
  );
  return outline && createEnclosure([outline, ...traceIslands(searchBoundaries, outline)]);
}

/** Faster than `findEnclosure`, since it ignores columns and islands. */
export function isPointEnclosed(model: ModelReader, levelId: Id, point: Point2): boolean {
  const hasColumns = false;
  return findOutline(createBoundarySearch(model, levelId, hasColumns), point) !== undefined;
}

function findOutline(searchBoundaries: BoundarySearch, point: Point2): TraceStep[] | undefined {
  const isInsideWall = listTouchingBoundaries(searchBoundaries, [point]).some(({ regions }) =>
    isPointInRegions(point, regions),
  );
  // A free ray proves that the space is open, which saves a trace around the whole building.
  if (isInsideWall || !castRay(searchBoundaries, { point, direction: WEST })) {
    return undefined;
  }
  return traceOutline(searchBoundaries, point);
}

/** A room keeps its space when a column is placed on its point. */
function movePointOutsideColumn(
  model: ModelReader,
  searchBoundaries: BoundarySearch,
  point: Point2,
): Point2 {
  const column = listTouchingBoundaries(searchBoundaries, [point]).find(
    ({ id }) => model.getRecord('elements', id).category === 'column',
  );
  return column ? { x: column.bounds.maxX + 2 * JOIN_TOLERANCE_MM, y: point.y } : point;
}

/** Passes the islands to the east of `point` until it meets the boundary that surrounds them. */
function traceOutline(searchBoundaries: BoundarySearch, point: Point2): TraceStep[] | undefined {
  let hit = castRay(searchBoundaries, { point, direction: EAST });
  while (hit) {
    const trace = traceBoundary(searchBoundaries, { point: hit, direction: EAST });
    const ring = trace.map(step => step.point);
    if (getSignedArea(ring) > 0 && !isSliver(ring)) {
      return isPointInRing(point, ring) ? trace : undefined;
    }
    const origin = addScaled2(getEasternmostPoint([hit, ...ring]), EAST, JOIN_TOLERANCE_MM);
    hit = castRay(searchBoundaries, { point: origin, direction: EAST });
  }
  return undefined;
}

/** Visits the boundaries from east to west, so each island is entered at a point of its outside. */
function traceIslands(searchBoundaries: BoundarySearch, outline: TraceStep[]): TraceStep[][] {
  const region = [outline.map(step => step.point)];
  const tracedIds = new Set(outline.map(step => step.edge.boundary.id));
  const candidates = listTouchingBoundaries(searchBoundaries, region[0])
    .filter(({ id, edges }) => !tracedIds.has(id) && edges.length > 0)
    .map(({ id, edges }) => ({ id, point: getEasternmostPoint(edges.map(edge => edge.start)) }))
    .sort((a, b) => b.point.x - a.point.x);

  const islands: TraceStep[][] = [];
  for (const { id, point } of candidates) {
    if (tracedIds.has(id) || !isPointInRegion(point, region)) {
      continue;
    }
    const trace = traceBoundary(searchBoundaries, { point, direction: SOUTH });
    const ring = trace.map(step => step.point);
    if (getSignedArea(ring) < 0 && trace.every(step => !tracedIds.has(step.edge.boundary.id))) {
      trace.forEach(step => tracedIds.add(step.edge.boundary.id));
      islands.push(trace);
      region.push(ring);
    }
  }
  return islands;
}

function getEasternmostPoint(points: readonly Point2[]): Point2 {
  return getMaximumBy(points, point => point.x);
}

function createEnclosure(traces: readonly TraceStep[][]): Enclosure {
  const circles = Array.from(new Set(traces.flat().flatMap(step => step.edge.boundary.circles)));
  const measuredLoops = traces
    .flatMap(trace => splitAtRepeatedPoints(trace.map(step => step.point)))
    .filter(ring => !isSliver(ring))
    .map(ring => fitLoopToRing(ring, circles))
    .map(loop => ({ loop, area: getSignedLoopArea(loop) }))
    .sort((a, b) => b.area - a.area);
  const loops = measuredLoops.map(({ loop }) => loop);
  return {
    loops,
    region: loops.map(tessellateLoop),
    area: sumBy(measuredLoops, ({ area }) => area),
    perimeter: getTotalLoopLength(loops),
    traces,
  };
}

/** A trace passes a separator twice if it has a free end or leads to an island. */
function splitAtRepeatedPoints(ring: Ring): Ring[] {
  const rings: Ring[] = [];
  const path: Point2[] = [];
  for (const point of ring) {
    const index = path.findIndex(other => isSamePoint2(other, point, JOIN_TOLERANCE_MM));
    if (index >= 0) {
      rings.push(path.splice(index));
    }
    path.push(point);
  }
  return [...rings, path];
}
