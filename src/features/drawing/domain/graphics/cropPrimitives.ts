import type { PathPrimitive, Primitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  createRegion,
  getBoundsCorners,
  intersectRegions,
  isBoundsInside2,
  isPointInBounds2,
  type Bounds2,
} from '#shared/domain/geometry';
import { cropPolylines } from './cropPolylines';

/** Clips paths to `bounds`, and drops empty paths and text that starts outside. */
export function cropPrimitives(primitives: readonly Primitive[], bounds: Bounds2): Primitive[] {
  return primitives.flatMap((primitive): Primitive[] => {
    if (primitive.kind === 'text') {
      return isPointInBounds2(primitive.position, bounds) ? [primitive] : [];
    }
    return cropPath(primitive, bounds).filter(path => path.contours.length > 0);
  });
}

function cropPath(path: PathPrimitive, bounds: Bounds2): PathPrimitive[] {
  const { contours, stroke, fill } = path;
  if (!path.isClosed) {
    return [{ ...path, contours: cropPolylines(contours, bounds) }];
  }
  if (contours.every(ring => isBoundsInside2(calculateBounds2(ring), bounds))) {
    return [path];
  }
  const paths: PathPrimitive[] = [];
  if (fill) {
    const clips = [[getBoundsCorners(bounds)]];
    const rings = contours.flatMap(ring => intersectRegions([createRegion(ring)], clips).flat());
    paths.push({ ...path, contours: rings, stroke: undefined });
  }
  if (stroke) {
    const polylines = contours.map(ring => ring.concat(ring[0]));
    paths.push({
      ...path,
      contours: cropPolylines(polylines, bounds),
      isClosed: false,
      fill: undefined,
    });
  }
  return paths;
}
