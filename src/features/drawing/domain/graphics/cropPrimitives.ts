import { createPolygon, createPolylines } from '#shared/domain/display-list';
import type { PathPrimitive, Primitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  createRegion,
  getBoundsCorners,
  hasBoundsOverlap2,
  intersectRegions,
  isPointInBounds2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';

type Contour = readonly Point2[];

/** Clips paths to `bounds`, and drops empty paths and text that starts outside. */
export function cropPrimitives(primitives: readonly Primitive[], bounds: Bounds2): Primitive[] {
  return primitives.flatMap((primitive): Primitive[] => {
    if (primitive.kind === 'text') {
      return isPointInBounds2(primitive.position, bounds) ? [primitive] : [];
    }
    return cropPath(primitive, bounds).filter(path => path.contours.length > 0);
  });
}

export function cropPolylines(polylines: readonly Contour[], bounds: Bounds2): Contour[] {
  const region = [getBoundsCorners(bounds)];
  const parts: Contour[] = [];
  for (let index = 0; index < polylines.length; index++) {
    const polyline = polylines[index];
    if (isContourInBounds(polyline, bounds)) {
      parts.push(polyline);
    } else if (hasBoundsOverlap2(calculateBounds2(polyline), bounds)) {
      parts.push(...clipPolyline(polyline, region));
    }
  }
  return parts;
}

function cropPath(path: PathPrimitive, bounds: Bounds2): PathPrimitive[] {
  const { contours, stroke, fill } = path;
  if (!path.isClosed) {
    return [{ ...path, contours: cropPolylines(contours, bounds) }];
  }
  if (contours.every(ring => isContourInBounds(ring, bounds))) {
    return [path];
  }
  const paths: PathPrimitive[] = [];
  if (fill) {
    const clips = [[getBoundsCorners(bounds)]];
    const rings = contours.flatMap(ring => intersectRegions([createRegion(ring)], clips).flat());
    paths.push(createPolygon(rings, { fill }));
  }
  if (stroke) {
    const polylines = contours.map(ring => ring.concat(ring[0]));
    paths.push(createPolylines(cropPolylines(polylines, bounds), stroke));
  }
  return paths;
}

function isContourInBounds(contour: Contour, bounds: Bounds2): boolean {
  for (let index = 0; index < contour.length; index++) {
    if (!isPointInBounds2(contour[index], bounds)) {
      return false;
    }
  }
  return true;
}
