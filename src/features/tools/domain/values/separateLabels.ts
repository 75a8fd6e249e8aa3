import type { Point2 } from '#shared/domain/geometry';
import type { ValueLabel } from './ValueLabel';

/** The touch target of a label, in screen points. */
export const LABEL_WIDTH = 68;
export const LABEL_HEIGHT = 44;

/** Moves each label down until it covers none of the labels before it. */
export function separateLabels(labels: readonly ValueLabel[], mmPerPoint: number): ValueLabel[] {
  const positions: Point2[] = [];
  const isOccupied = ({ x, y }: Point2): boolean =>
    positions.some(
      other =>
        Math.abs(other.x - x) < LABEL_WIDTH * mmPerPoint &&
        Math.abs(other.y - y) < (LABEL_HEIGHT - 1) * mmPerPoint,
    );
  return labels.map(({ key, kind, labelKey, value, position, isRepeatedInBar }) => {
    let freePosition = position;
    while (freePosition && isOccupied(freePosition)) {
      freePosition = { x: freePosition.x, y: freePosition.y - LABEL_HEIGHT * mmPerPoint };
    }
    if (freePosition) {
      positions.push(freePosition);
    }
    return { key, kind, labelKey, value, position: freePosition, isRepeatedInBar };
  });
}
