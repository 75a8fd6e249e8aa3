import {
  addScaled2,
  cross2,
  dot2,
  getDirection2,
  getDistance2,
  isSamePoint2,
  tessellateCurve,
  type Point2,
} from '#shared/domain/geometry';

export interface Corner extends Point2 {
  readonly radius?: number;
}

/** Returns the closed polygon with an arc at each corner. A radius that does not fit is reduced. */
export function roundCorners(corners: readonly Corner[]): Point2[] {
  const getPreviousIndex = (index: number): number => (index + corners.length - 1) % corners.length;
  const getNextIndex = (index: number): number => (index + 1) % corners.length;
  const fillets = corners.map((corner, index) => {
    const incoming = getDirection2(corners[getPreviousIndex(index)], corner);
    const outgoing = getDirection2(corner, corners[getNextIndex(index)]);
    const angle = Math.atan2(cross2(incoming, outgoing), dot2(incoming, outgoing));
    const tangentLength = (corner.radius ?? 0) * Math.abs(Math.tan(angle / 2));
    return { corner, incoming, outgoing, angle, tangentLength };
  });
  const points = fillets.flatMap(({ corner, incoming, outgoing, angle, tangentLength }, index) => {
    if (!tangentLength) {
      return [corner];
    }
    const edgeRatios = [fillets[getPreviousIndex(index)], fillets[getNextIndex(index)]].map(
      other => getDistance2(corner, other.corner) / (tangentLength + other.tangentLength),
    );
    const distance = tangentLength * Math.min(1, ...edgeRatios);
    return tessellateCurve({
      start: addScaled2(corner, incoming, -distance),
      end: addScaled2(corner, outgoing, distance),
      bulge: Math.tan(angle / 4),
    });
  });
  return points.filter((point, index) => !isSamePoint2(point, points[(index + 1) % points.length]));
}
