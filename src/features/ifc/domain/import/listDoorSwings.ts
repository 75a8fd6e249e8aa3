import type { MeshElement } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import {
  calculateBounds3,
  convertToLocalPoint,
  convertToWorldPoint,
  mergeBounds3,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { listPartVertices } from './native/sourceShape';
import type { SourceProduct } from './SourceModel';

const UPRIGHT_MINIMUM_AXIS_Z = 0.99;

/** Returns 0 unless the IFC `operationType` is that of a door whose leaves are all hinged. */
export function countHingedLeaves(operationType: string): number {
  if (/^(SINGLE|DOUBLE)_SWING_/.test(operationType)) {
    return 1;
  }
  return /^DOUBLE_(DOOR|PANEL)_(SINGLE|DOUBLE)_SWING$/.test(operationType) ? 2 : 0;
}

/**
 * Returns the swings relative to `origin`, or undefined if the file does not describe them.
 * An IFC door opens towards its y axis, and a left-hand one has its hinge at the lower x.
 */
export function listDoorSwings(
  { operationType, placement, parts, overallSize }: SourceProduct,
  origin: Point2,
): MeshElement['swings'] {
  const leafCount = countHingedLeaves(operationType);
  if (leafCount === 0 || placement.zAxis.z < UPRIGHT_MINIMUM_AXIS_Z) {
    return undefined;
  }
  const partBounds = parts.map(part =>
    calculateBounds3(listPartVertices(part).map(point => convertToLocalPoint(placement, point))),
  );
  const { minX, maxX } = partBounds.reduce(mergeBounds3);
  // The largest part gives the face, from which the handles project.
  const { minY, maxY } = getMaximumBy(
    partBounds,
    bounds => (bounds.maxX - bounds.minX) * (bounds.maxZ - bounds.minZ),
  );
  if (maxX - minX < maxY - minY) {
    return undefined;
  }
  const width = Math.min(maxX - minX, overallSize?.width ?? Infinity);
  const leafWidth = width / leafCount;
  const getPoint = (x: number, y: number): Point2 =>
    subtract2(
      convertToWorldPoint(placement, { x: (minX + maxX) / 2 + x, y: maxY + y, z: 0 }),
      origin,
    );
  const hingeSigns = leafCount === 2 ? [-1, 1] : [operationType.endsWith('RIGHT') ? 1 : -1];
  return hingeSigns.map(sign => ({
    hinge: getPoint((sign * width) / 2, 0),
    closedLatch: getPoint(sign * (width / 2 - leafWidth), 0),
    openLatch: getPoint((sign * width) / 2, leafWidth),
  }));
}
