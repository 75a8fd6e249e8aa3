import type { Point2 } from '#shared/domain/geometry';
import { measureDimension } from '../overlay/dimensions';
import type { EditableValue } from '../values/ValueLabel';
import type { CornerPair } from './wallCorners';

interface CornerValueOptions<Target> {
  readonly distanceAlong: number;
  readonly corners: CornerPair;
  /** The offset of the dimension line, to the left of the wall's direction in the view. */
  readonly leftOffset: number;
  /** Returns a point of the measured face in view coordinates. */
  getPoint(distanceAlong: number): Point2;
  moveTo(distanceAlong: number): Target;
}

/** Returns the distances from a position on a wall to its two corners, the nearer one first. */
export function listCornerValues<Target>({
  distanceAlong,
  corners,
  leftOffset,
  getPoint,
  moveTo,
}: CornerValueOptions<Target>): EditableValue<Target>[] {
  const createValue = (key: string, corner: number, sign: number): EditableValue<Target> => ({
    ...measureDimension(
      { start: getPoint(corner), end: getPoint(distanceAlong) },
      sign * leftOffset,
    ),
    key,
    labelKey: 'tools:values.fromCorner',
    value: sign * (distanceAlong - corner),
    applyValue: distance => moveTo(corner + sign * distance),
  });
  return [
    createValue('cornerBefore', corners.before, 1),
    createValue('cornerAfter', corners.after, -1),
  ].sort((a, b) => a.value - b.value);
}
