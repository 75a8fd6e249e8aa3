import { interpolate2, isPointInRegion, type Point2, type Region } from '../geometry';

/** Returns the parts of `polyline` that are inside `region`. */
export function clipPolyline(polyline: readonly Point2[], region: Region): Point2[][] {
  // A position is a segment's index plus the ratio along that segment.
  const positions = [0, polyline.length - 1];
  for (const ring of region) {
    ring.forEach((start, index) =>
      addCrossingPositions(polyline, start, ring[(index + 1) % ring.length], positions),
    );
  }
  positions.sort((a, b) => a - b);

  const parts: Point2[][] = [];
  for (let index = 1; index < positions.length; index++) {
    const start = positions[index - 1];
    const end = positions[index];
    if (end > start && isPointInRegion(getPointAt(polyline, (start + end) / 2), region)) {
      const innerPoints = polyline.slice(Math.floor(start) + 1, Math.ceil(end));
      parts.push([getPointAt(polyline, start)].concat(innerPoints, getPointAt(polyline, end)));
    }
  }
  return parts;
}

function getPointAt(polyline: readonly Point2[], position: number): Point2 {
  const index = Math.min(Math.floor(position), polyline.length - 2);
  return interpolate2(polyline[index], polyline[index + 1], position - index);
}

function addCrossingPositions(
  polyline: readonly Point2[],
  { x: startX, y: startY }: Point2,
  edgeEnd: Point2,
  positions: number[],
): void {
  const edgeX = edgeEnd.x - startX;
  const edgeY = edgeEnd.y - startY;
  let previousSide = 0;
  for (let index = 0; index < polyline.length; index++) {
    const point = polyline[index];
    const side = edgeX * (point.y - startY) - edgeY * (point.x - startX);
    if (side > 0 !== previousSide > 0 && index > 0) {
      const position = index - side / (side - previousSide);
      const { x, y } = getPointAt(polyline, position);
      const projection = edgeX * (x - startX) + edgeY * (y - startY);
      if (projection >= 0 && projection <= edgeX * edgeX + edgeY * edgeY) {
        positions.push(position);
      }
    }
    previousSide = side;
  }
}
