import { isPointInBounds2, type Bounds2, type Point2, type Ring } from '#shared/domain/geometry';
import { clipLoop } from '../projection/clipLoop';

/** Keeps the part of a fill where the linear function `getExcess` is not positive. */
export function clipRings(rings: readonly Ring[], getExcess: (point: Point2) => number): Ring[] {
  return rings
    .map(ring =>
      clipLoop(
        ring.map(point => ({ x: point.x, y: point.y, z: getExcess(point) })),
        0,
        1,
      ),
    )
    .filter(ring => ring.length > 2);
}

export function cropRings(rings: readonly Ring[], bounds: Bounds2): Ring[] {
  const sides: ((point: Point2) => number)[] = [
    ({ x }) => bounds.minX - x,
    ({ x }) => x - bounds.maxX,
    ({ y }) => bounds.minY - y,
    ({ y }) => y - bounds.maxY,
  ];
  return rings.flatMap(ring =>
    ring.every(point => isPointInBounds2(point, bounds))
      ? [ring]
      : sides.reduce<Ring[]>(clipRings, [ring]),
  );
}
