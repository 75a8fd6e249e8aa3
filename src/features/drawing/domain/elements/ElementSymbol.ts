import type { ElementGeometry } from '#features/elements/domain';
import type { Element, Id } from '#features/model/domain';
import {
  createDisplayGroup,
  createFailureMarker,
  createPolygon,
  DASH_PATTERNS,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import type { Primitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  mergeBounds2,
  type Bounds2,
  type Bounds3,
  type Region,
} from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { cropPrimitives } from '../graphics/cropPrimitives';
import { createInkStroke } from '../graphics/drawLines';
import { setLayer } from '../layers';
import { projectElement } from '../projection/projectElement';
import { projectBounds } from '../projection/viewBounds';
import type { ViewSetup } from '../ViewSetup';
import { getSilhouette } from '../visibility/getSilhouette';

/** The graphics of an element that neither hide anything nor are hidden. */
export interface ElementSymbol {
  readonly id: Id;
  readonly bounds: Bounds2;
  readonly primitives: readonly Primitive[];
  /** The areas that pick and highlight the element. */
  readonly regions: readonly Region[];
  readonly isBelowCut?: boolean;
}

/** Returns undefined if nothing of `uncroppedPrimitives` is within the view's crop. */
export function createSymbol(
  id: Id,
  uncroppedPrimitives: readonly Primitive[],
  regions: readonly Region[],
  { view, projection, getLayer }: ViewSetup,
): ElementSymbol | undefined {
  const primitives = cropPrimitives(uncroppedPrimitives, projection.cropBounds);
  if (primitives.length === 0) {
    return undefined;
  }
  const group = createDisplayGroup(PAINT_ORDER.symbol, primitives, view.scale);
  const bounds = regions
    .map(region => calculateBounds2(region[0]))
    .reduce(mergeBounds2, group.bounds);
  return {
    id,
    bounds,
    primitives: getLayer ? setLayer(primitives, getLayer(id)) : primitives,
    regions,
  };
}

/**
 * Returns the dashed outline of geometry that starts between a plan's cut and its top, or of an
 * imported stair that rises through the cut.
 */
export function drawOverheadOutline(
  element: Element,
  geometry: ElementGeometry,
  { view, projection }: ViewSetup,
): Primitive[] {
  const cutElevation = projection.frame.origin.z;
  const clearance = geometry.bounds.minZ - cutElevation + DRAWING_TOLERANCE_MM;
  const isImportedStair = element.category === 'mesh' && element.representedCategory === 'stair';
  const isAboveCut = isImportedStair ? geometry.bounds.maxZ > cutElevation : clearance >= 0;
  const isOverhead =
    view.kind === 'plan' && isAboveCut && clearance < view.viewRange.top - view.viewRange.cut;
  const body =
    isOverhead &&
    projectElement({ ...projection, nearDistance: -Infinity }, { elementId: element.id, geometry });
  if (!body) {
    return [];
  }
  const stroke = { ...createInkStroke('fine', view.scale), dashes: DASH_PATTERNS.dashed };
  return [createPolygon(getSilhouette(body).flat(), { stroke })];
}

export function drawFailureMarker(bounds: Bounds3, { view, projection }: ViewSetup): Primitive[] {
  const viewBounds = projectBounds(projection, bounds);
  return viewBounds ? [createFailureMarker(viewBounds, view.scale)] : [];
}
