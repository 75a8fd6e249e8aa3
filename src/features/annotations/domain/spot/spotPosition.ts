import { listLevels } from '#features/model/domain';
import type {
  AnnotationOf,
  AnnotationReference,
  Id,
  ModelReader,
  SectionView,
} from '#features/model/domain';
import { getSectionFrame, isPlanView } from '#features/views/domain';
import {
  calculateBounds2,
  calculateBounds3,
  clamp,
  convertToWorldPoint,
  expandBounds3,
  getPathCurves,
  JOIN_TOLERANCE_MM,
  type Point2,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { findShownElement } from '../references/findShownElement';
import { listEdgeHeights, listLineHeights, listProjectedEdges } from './surfaceHeights';

/** How deep a view without a far clip is searched. */
const UNLIMITED_DEPTH_MM = 200_000;

/**
 * The feature of a spot elevation is `edge:<rank>`, the rank of its edge among those of the record
 * at the same x: 0 is the highest and -1 the lowest. It survives changes of height and slope.
 */
const FEATURE_PREFIX = 'edge:';

/** Returns the measured point. In a section or elevation it stays on the edge that it refers to. */
export function getSpotPoint(
  { model, view }: AnnotationContext,
  { refs: [reference], geometry: [point] }: AnnotationOf<'spotElevation'>,
): Point2 {
  if (isPlanView(view) || !reference) {
    return point;
  }
  const x = clampToElement(model, view, reference.elementId, point.x);
  const heights = listHeights(model, view, reference.elementId, x);
  const rank = Number(reference.feature.slice(FEATURE_PREFIX.length));
  const index = clamp(rank < 0 ? heights.length + rank : rank, 0, heights.length - 1);
  return { x, y: heights[index] ?? point.y };
}

/**
 * Returns a reference to the edge, level or ground line through `point`, if there is one.
 * `preferredIds` decide between coinciding edges. A plan needs no reference.
 */
export function listSpotReferences(
  context: AnnotationContext,
  point: Point2,
  preferredIds: readonly Id[] = [],
): AnnotationReference[] {
  const { model, view } = context;
  if (isPlanView(view)) {
    return [];
  }
  const ray = [0, -(view.farClip ?? UNLIMITED_DEPTH_MM)].map(z =>
    convertToWorldPoint(getSectionFrame(view), { ...point, z }),
  );
  const elements = model
    .searchElements(expandBounds3(calculateBounds3(ray), JOIN_TOLERANCE_MM))
    .filter(({ id }) => findShownElement(context, id));
  const otherIds = [view, ...listLevels(model), ...elements].map(({ id }) => id);
  for (const elementId of [...preferredIds, ...otherIds]) {
    const heights = listHeights(model, view, elementId, point.x);
    const index = heights.findIndex(height => Math.abs(height - point.y) <= JOIN_TOLERANCE_MM);
    if (index >= 0) {
      const rank = index < heights.length / 2 ? index : index - heights.length;
      return [{ elementId, feature: FEATURE_PREFIX + rank }];
    }
  }
  return [];
}

/** The id of the view itself stands for its ground line. */
function listHeights(model: ModelReader, view: SectionView, id: Id, x: number): number[] {
  if (id === view.id) {
    return listLineHeights(getPathCurves(view.groundLine), x);
  }
  const entry = model.locateRecord(id);
  if (entry?.table === 'levels') {
    return [entry.record.elevation];
  }
  return entry?.table === 'elements' ? listEdgeHeights(model, view, id, x) : [];
}

function clampToElement(model: ModelReader, view: SectionView, id: Id, x: number): number {
  const edges = model.findRecord('elements', id) ? listProjectedEdges(model, view, id) : [];
  const { minX, maxX } = calculateBounds2(edges.map(({ start }) => start));
  return edges.length > 0 ? clamp(x, minX, maxX) : x;
}
