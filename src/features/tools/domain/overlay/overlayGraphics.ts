import type { RecordOutline } from '#features/views/domain';
import { createCircle, createPolygon, createPolylines } from '#shared/domain/display-list';
import type { ColourRole, Primitive } from '#shared/domain/display-list';
import { tessellateCurve } from '#shared/domain/geometry';
import type { Curve, Point2, Region } from '#shared/domain/geometry';

/** Sizes in an overlay are in screen points. */
const OUTLINE_WIDTH = 1.5;
const POINT_RADIUS = 6;
const FILL_OPACITY = 0.18;

export function drawRegions(
  regions: readonly Region[],
  colour: ColourRole = 'accent',
): Primitive[] {
  const paint = {
    stroke: { colour, width: OUTLINE_WIDTH },
    fill: { colour, opacity: FILL_OPACITY },
  };
  return regions.map(region => createPolygon(region, paint));
}

export function drawCurves(curves: readonly Curve[], colour: ColourRole = 'accent'): Primitive[] {
  const polylines = curves.map(curve => tessellateCurve(curve));
  return drawOutline({ regions: [], polylines }, colour);
}

export function drawOutline(
  { regions, polylines }: RecordOutline,
  colour: ColourRole = 'accent',
): Primitive[] {
  const lines =
    polylines.length > 0 ? [createPolylines(polylines, { colour, width: OUTLINE_WIDTH })] : [];
  return [...drawRegions(regions, colour), ...lines];
}

export function drawPoint(
  point: Point2,
  mmPerPoint: number,
  colour: ColourRole = 'accent',
): Primitive {
  return createCircle(point, POINT_RADIUS * mmPerPoint, {
    stroke: { colour, width: 2.5 },
    fill: { colour: 'paper' },
  });
}
