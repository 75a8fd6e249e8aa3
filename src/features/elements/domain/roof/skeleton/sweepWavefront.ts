import { groupBy } from '#shared/domain/collections';
import {
  addScaled2,
  cancelOppositeEdges,
  getDistance2,
  getSegmentDistance,
  isSamePoint2,
  linkEdges,
  removeCollinearPoints,
  uniteRegions,
} from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { findNextEventRise } from './findNextEventRise';
import { linkWavefront } from './wavefront';
import type { FrontSegment, MovingSegment, SourceEdge } from './wavefront';

interface SweptAreas {
  readonly regionsBySource: ReadonlyMap<SourceEdge, Region[]>;
  /** The areas that no slope reaches, because gables surround them. */
  readonly unsweptRegions: Region[];
}

const MAXIMUM_EVENTS_PER_EDGE = 12;

/**
 * Computes a weighted straight skeleton: moves the outline inward and returns the area that each
 * edge sweeps. The wavefront is rebuilt from its geometry after each event, so simultaneous events
 * need no special cases. Points within `tolerance` merge. Returns undefined if it does not end.
 */
export function sweepWavefront(
  outline: readonly FrontSegment[],
  tolerance: number,
): SweptAreas | undefined {
  const borders: FrontSegment[] = [];
  let front = outline;
  for (let eventIndex = 0; eventIndex < MAXIMUM_EVENTS_PER_EDGE * outline.length; eventIndex++) {
    const segments = linkWavefront(front, eventIndex === 0);
    const rise = findNextEventRise(segments, tolerance);
    if (rise === Infinity) {
      const regionsBySource = new Map<SourceEdge, Region[]>();
      groupBy(borders, border => border.source).forEach((edges, source) =>
        regionsBySource.set(source, traceRegions(edges, tolerance)),
      );
      return { regionsBySource, unsweptRegions: traceRegions(front, tolerance) };
    }
    const paths = advanceSegments(segments, rise, tolerance);
    segments.forEach(({ start, end, source }, index) => {
      if (source.speed > 0) {
        const sweptOutline = [start, end, ...paths[index].slice().reverse(), start];
        borders.push(...createSegments(sweptOutline, source));
      }
    });
    front = cancelOppositeEdges(
      segments.flatMap(({ source }, index) => createSegments(paths[index], source)),
    );
  }
  return undefined;
}

/** Returns each moved segment as a path through all the corners that lie on it. */
function advanceSegments(
  segments: readonly MovingSegment[],
  rise: number,
  tolerance: number,
): Point2[][] {
  const corners: Point2[] = [];
  const mergeCorner = (point: Point2): Point2 => {
    const corner = corners.find(other => isSamePoint2(other, point, tolerance));
    if (!corner) {
      corners.push(point);
    }
    return corner ?? point;
  };
  return segments
    .map(segment => ({
      start: mergeCorner(addScaled2(segment.start, segment.startVelocity, rise)),
      end: mergeCorner(addScaled2(segment.end, segment.endVelocity, rise)),
    }))
    .map(({ start, end }) => {
      const innerCorners = corners
        .filter(corner => corner !== start && corner !== end)
        .filter(corner => getSegmentDistance(corner, start, end) < tolerance)
        .sort((a, b) => getDistance2(start, a) - getDistance2(start, b));
      return [start, ...innerCorners, end];
    });
}

function createSegments(path: readonly Point2[], source: SourceEdge): FrontSegment[] {
  return path.slice(1).map((end, index) => ({ start: path[index], end, source }));
}

function traceRegions(edges: readonly FrontSegment[], tolerance: number): Region[] {
  const rings = linkEdges(cancelOppositeEdges(edges)).map(loop => loop.map(edge => edge.start));
  return uniteRegions([rings.map(ring => removeCollinearPoints(ring, tolerance))]);
}
