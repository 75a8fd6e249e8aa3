import type { Material } from '#features/model/domain';
import {
  createDisplayGroup,
  createDisplayList,
  createPolygon,
  createPolylines,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import type { DisplayList, Primitive } from '#shared/domain/display-list';
import {
  createScaling,
  expandBounds2,
  getBoundsCorners,
  type Bounds2,
} from '#shared/domain/geometry';
import { createCutPatternLines, createSurfacePatternLines } from '#shared/domain/patterns';

// These pictures are drawn in screen points, so that hatches look alike at every thickness.
export const POINTS_PER_PAPER_MM = 7;

export const OUTLINE_STROKE = { colour: 'ink', width: 0.2 } as const;
const HATCH_STROKE = { colour: 'ink', width: 0.13, opacity: 0.7 } as const;

/** The side of the piece of surface that a swatch shows. */
const SURFACE_SAMPLE_MM = 1350;
const OUTLINE_CLEARANCE = 1;

export function drawCutSwatch(
  material: Material,
  size: number,
  { hasOutline = true } = {},
): DisplayList {
  const bounds = { minX: 0, minY: 0, maxX: size, maxY: size };
  const band = hasOutline ? bounds : expandBounds2(bounds, OUTLINE_CLEARANCE);
  return createPicture(drawCutMaterial(material, band, false), bounds);
}

export function drawSurfaceSwatch({ colour, surfacePattern }: Material, size: number): DisplayList {
  const bounds = { minX: 0, minY: 0, maxX: size, maxY: size };
  const region = [getBoundsCorners(bounds)];
  const lines = createSurfacePatternLines({
    pattern: surfacePattern,
    regions: [region],
    scale: 1,
    transform: createScaling({ x: 0, y: 0 }, size / SURFACE_SAMPLE_MM),
  });
  return createPicture(
    [createPolygon(region, { fill: { colour } }), createPolylines(lines, HATCH_STROKE)],
    bounds,
  );
}

export function createPicture(primitives: readonly Primitive[], bounds: Bounds2): DisplayList {
  const group = createDisplayGroup(PAINT_ORDER.cutLine, primitives, POINTS_PER_PAPER_MM);
  return { ...createDisplayList([group], POINTS_PER_PAPER_MM), bounds };
}

export function drawCutMaterial(
  { cutPattern, cutColour }: Material,
  band: Bounds2,
  isVertical: boolean,
): Primitive[] {
  const region = [getBoundsCorners(band)];
  const start = { x: (band.minX + band.maxX) / 2, y: (band.minY + band.maxY) / 2 };
  const layer = isVertical
    ? { thickness: band.maxX - band.minX, centreLine: { start, end: { ...start, y: band.maxY } } }
    : { thickness: band.maxY - band.minY, centreLine: { start, end: { ...start, x: band.maxX } } };
  const hatchLines = createCutPatternLines({
    pattern: cutPattern,
    regions: [region],
    scale: POINTS_PER_PAPER_MM,
    layer,
  });
  return [
    createPolygon(region, {
      fill: { colour: cutPattern === 'solid' ? 'ink' : cutColour },
      stroke: OUTLINE_STROKE,
    }),
    createPolylines(hatchLines, HATCH_STROKE),
  ];
}
