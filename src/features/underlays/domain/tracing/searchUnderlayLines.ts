import type { RecordReader, Underlay, View } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  getCurveDistance,
  getSegmentDistance,
  transformCurve,
  type Bounds2,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import {
  convertToDrawingPoint,
  getUnderlayTransform,
  listShownUnderlays,
  type Chunk,
} from '../record';
import { searchChunks } from './searchChunks';
import { getSegmentTables, searchSegmentTable } from './segmentTables';

/** These bound the work of one search, however dense the drawing is at the current zoom. */
const MAXIMUM_CANDIDATE_COUNT = 200;
const RADIUS_FACTORS = [1, 1 / 4, 1 / 16, 1 / 64];

export interface UnderlayLine {
  readonly underlay: Underlay;
  readonly layerIndex: number;
  /** In plan coordinates. */
  readonly curve: Curve;
  /** From the point of the search. */
  readonly distance: number;
}

interface LineQuery {
  readonly point: Point2;
  readonly radius: number;
  /** The default is every visible layer. */
  readonly layerIndex?: number;
}

type Candidate = Pick<UnderlayLine, 'layerIndex' | 'curve'>;

/** Like `searchUnderlayLines`, for all underlays that `view` shows. */
export function searchViewLines(
  records: RecordReader,
  view: View,
  query: LineQuery,
): UnderlayLine[] {
  return listShownUnderlays(records, view)
    .flatMap(underlay => searchUnderlayLines(records, underlay, query))
    .sort((a, b) => a.distance - b.distance);
}

/**
 * Returns the lines and arcs within `radius`, the closest first, without hatch patterns. Where there
 * are too many, it returns those within a smaller radius.
 */
export function searchUnderlayLines(
  records: RecordReader,
  underlay: Underlay,
  { point, radius, layerIndex }: LineQuery,
): UnderlayLine[] {
  const pointBounds = calculateBounds2([convertToDrawingPoint(underlay, point)]);
  const isSearched = (index: number): boolean =>
    underlay.layers[index]?.visible && (layerIndex ?? index) === index;

  let candidates: Candidate[] = [];
  for (const factor of RADIUS_FACTORS) {
    const bounds = expandBounds2(pointBounds, (radius * factor) / underlay.mmPerUnit);
    const closerCandidates = listCandidates(
      searchChunks(records, underlay, bounds),
      bounds,
      isSearched,
    );
    candidates = closerCandidates.length > 0 ? closerCandidates : candidates;
    if (closerCandidates.length < MAXIMUM_CANDIDATE_COUNT) {
      break;
    }
  }

  const transform = getUnderlayTransform(underlay);
  return candidates
    .map(candidate => {
      const curve = transformCurve(transform, candidate.curve);
      const distance = curve.bulge
        ? getCurveDistance(curve, point)
        : getSegmentDistance(point, curve.start, curve.end);
      return { underlay, layerIndex: candidate.layerIndex, curve, distance };
    })
    .filter(({ distance }) => distance <= radius)
    .sort((a, b) => a.distance - b.distance);
}

function listCandidates(
  chunks: readonly Chunk[],
  bounds: Bounds2,
  isSearched: (layerIndex: number) => boolean,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const chunk of chunks) {
    for (const table of getSegmentTables(chunk).filter(({ layerIndex }) =>
      isSearched(layerIndex),
    )) {
      searchSegmentTable(table, bounds, MAXIMUM_CANDIDATE_COUNT - candidates.length).forEach(
        curve => candidates.push({ layerIndex: table.layerIndex, curve }),
      );
      if (candidates.length >= MAXIMUM_CANDIDATE_COUNT) {
        return candidates;
      }
    }
  }
  return candidates;
}
