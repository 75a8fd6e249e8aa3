import { interpolate2, type Bounds2, type Point2 } from '#shared/domain/geometry';

type Polyline = readonly Point2[];

/** Returns the parts of `polylines` within `bounds`, which may be infinite. */
export function cropPolylines(polylines: readonly Polyline[], bounds: Bounds2): Polyline[] {
  const parts: Polyline[] = [];
  for (let index = 0; index < polylines.length; index++) {
    const polyline = polylines[index];
    if (isPolylineInBounds(polyline, bounds)) {
      parts[parts.length] = polyline;
    } else {
      addInnerParts(polyline, bounds, parts);
    }
  }
  return parts;
}

function isPolylineInBounds(polyline: Polyline, { minX, minY, maxX, maxY }: Bounds2): boolean {
  for (let index = 0; index < polyline.length; index++) {
    const { x, y } = polyline[index];
    if (x < minX || x > maxX || y < minY || y > maxY) {
      return false;
    }
  }
  return true;
}

/** Liang-Barsky clipping. A segment along an axis gets infinite ratios for the other axis. */
function addInnerParts(
  polyline: Polyline,
  { minX, minY, maxX, maxY }: Bounds2,
  parts: Polyline[],
): void {
  let part: Point2[] = [];
  for (let index = 1; index < polyline.length; index++) {
    const start = polyline[index - 1];
    const end = polyline[index];
    const deltaX = end.x - start.x || Number.MIN_VALUE;
    const deltaY = end.y - start.y || Number.MIN_VALUE;
    const entryRatio = Math.max(
      0,
      ((deltaX > 0 ? minX : maxX) - start.x) / deltaX,
      ((deltaY > 0 ? minY : maxY) - start.y) / deltaY,
    );
    const exitRatio = Math.min(
      1,
      ((deltaX > 0 ? maxX : minX) - start.x) / deltaX,
      ((deltaY > 0 ? maxY : minY) - start.y) / deltaY,
    );
    if (entryRatio >= exitRatio) {
      continue;
    }
    if (part[part.length - 1] !== start) {
      part = [interpolate2(start, end, entryRatio)];
      parts.push(part);
    }
    part.push(exitRatio < 1 ? interpolate2(start, end, exitRatio) : end);
  }
}
