import type { Id } from '#features/model/domain';
import type { ViewGraphic } from '#features/views/domain';
import {
  createPolyline,
  DASH_PATTERNS,
  getLineWidth,
  PAINT_ORDER,
  type Primitive,
  type Stroke,
} from '#shared/domain/display-list';
import type { Curve, Region } from '#shared/domain/geometry';

interface LineGraphicInput {
  readonly recordId: Id;
  readonly line: Curve;
  readonly stroke: Stroke;
  readonly headPrimitives: readonly Primitive[];
  readonly headRegions: readonly Region[];
}

/** Returns the graphic of a datum: a line that points snap to, and its bubbles or labels. */
export function createLineGraphic({
  recordId,
  line,
  stroke,
  headPrimitives,
  headRegions,
}: LineGraphicInput): ViewGraphic {
  const points = [line.start, line.end];
  return {
    recordId,
    // Datums often coincide with edges, which their grey dashes would break up.
    paintOrder: PAINT_ORDER.visibleLine - 1,
    primitives: [createPolyline(points, stroke), ...headPrimitives],
    outline: { regions: headRegions, polylines: [points] },
    snapCandidates: [{ recordId, feature: 'line', kind: 'datum', curve: line }],
  };
}

export function getAxisStroke(scale: number): Stroke {
  return { colour: 'muted', width: getLineWidth('fine', scale), dashes: DASH_PATTERNS.centreLine };
}
