import { createCircle, createPolygon, createPolylines } from '#shared/domain/display-list';
import type { PathPaint, Primitive } from '#shared/domain/display-list';
import { addScaled2, getBoundsCorners, getLeftNormal } from '#shared/domain/geometry';
import type { Bounds2, Point2, Vector2 } from '#shared/domain/geometry';
import { drawPoint } from '../overlay/overlayGraphics';
import type { ViewHandle } from './ViewHandle';

/** Polylines in screen points, with x along the glyph's axis. */
type Glyph = readonly (readonly (readonly [x: number, y: number])[])[];

// prettier-ignore
const GLYPHS = {
  bar: [[[-3.5, -9], [3.5, -9], [3.5, 9], [-3.5, 9]]],
  diamond: [[[-6, 0], [0, -6], [6, 0], [0, 6]]],
  arrowhead: [[[-6, -7], [7, 0], [-6, 7]]],
  doubleArrow: [[[-6, 0], [6, 0]], [[-3, 3], [-6, 0], [-3, -3]], [[3, 3], [6, 0], [3, -3]]],
  rotation: [[[4.8, -2.8], [2.8, -4.8], [0, -5.5], [-2.8, -4.8], [-4.8, -2.8], [-5.5, 0], [-4.8, 2.8], [-2.8, 4.8], [0, 5.5], [2.8, 4.8], [5.5, 2]], [[5.5, 5.5], [5.5, 2], [2, 2]]],
  crosshair: [[[-6, 0], [6, 0]], [[0, -6], [0, 6]]],
  pin: [[[-3.5, 6], [3.5, 6]], [[-2, 6], [-2, 2], [-4.5, -2], [4.5, -2], [2, 2], [2, 6]], [[0, -2], [0, -7]]],
} satisfies Record<string, Glyph>;

const BADGE_RADIUS = 11;
const X_AXIS = { x: 1, y: 0 };
const HOLLOW_PAINT: PathPaint = {
  stroke: { colour: 'accent', width: 1.5 },
  fill: { colour: 'paper' },
};
const SOLID_PAINT: PathPaint = { ...HOLLOW_PAINT, fill: { colour: 'accent' } };

export function drawHandle({ kind, point, axis }: ViewHandle, mmPerPoint: number): Primitive[] {
  if (kind === 'flip') {
    return drawBadge('doubleArrow', point, mmPerPoint, axis);
  }
  if (kind === 'rotation') {
    return drawBadge('rotation', point, mmPerPoint);
  }
  if (kind === 'point') {
    return [drawPoint(point, mmPerPoint)];
  }
  return [
    createPolygon(layOutGlyph(axis ? 'bar' : 'diamond', point, mmPerPoint, axis), HOLLOW_PAINT),
  ];
}

/** Draws a glyph in a circle. */
export function drawBadge(
  name: keyof typeof GLYPHS,
  centre: Point2,
  mmPerPoint: number,
  axis?: Vector2,
): Primitive[] {
  return [
    createCircle(centre, BADGE_RADIUS * mmPerPoint, HOLLOW_PAINT),
    createPolylines(layOutGlyph(name, centre, mmPerPoint, axis), { colour: 'accent', width: 1.5 }),
  ];
}

export function drawArrowhead(
  centre: Point2,
  axis: Vector2,
  isSolid: boolean,
  mmPerPoint: number,
): Primitive {
  return createPolygon(
    layOutGlyph('arrowhead', centre, mmPerPoint, axis),
    isSolid ? SOLID_PAINT : HOLLOW_PAINT,
  );
}

export function drawSelectionBox(bounds: Bounds2, mode: 'window' | 'crossing'): Primitive {
  return createPolygon([getBoundsCorners(bounds)], {
    stroke: { colour: 'accent', width: 1, dashes: mode === 'crossing' ? [6, 4] : undefined },
    fill: { colour: 'accent', opacity: 0.08 },
  });
}

function layOutGlyph(
  name: keyof typeof GLYPHS,
  centre: Point2,
  mmPerPoint: number,
  axis: Vector2 = X_AXIS,
): Point2[][] {
  const glyph: Glyph = GLYPHS[name];
  return glyph.map(contour =>
    contour.map(([x, y]) =>
      addScaled2(addScaled2(centre, axis, x * mmPerPoint), getLeftNormal(axis), y * mmPerPoint),
    ),
  );
}
