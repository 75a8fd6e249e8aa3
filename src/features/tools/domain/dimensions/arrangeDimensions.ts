import { addScaled2, getDirection2, getLeftNormal, type Point2 } from '#shared/domain/geometry';
import type { TemporaryDimension } from './TemporaryDimension';

/** In screen points. */
const LABEL_WIDTH = 68;
const LABEL_HEIGHT = 44;
const HANDLE_MARGIN = 8;
const SHIFTS = [12, 24, 36, 48, 60, 72, 96];

/**
 * Moves each dimension until its label is clear of the handles and of the labels before it. A label
 * is a button above the canvas, so it would take the touches of whatever it covers.
 */
export function arrangeDimensions(
  dimensions: readonly TemporaryDimension[],
  handlePoints: readonly Point2[],
  mmPerPoint: number,
): TemporaryDimension[] {
  const arranged: TemporaryDimension[] = [];
  const isWithin = (a: Point2, b: Point2 | null, width: number, height: number): boolean =>
    b !== null &&
    Math.abs(a.x - b.x) < width * mmPerPoint &&
    Math.abs(a.y - b.y) < height * mmPerPoint;
  const isCovering = ({ position }: TemporaryDimension): boolean =>
    position !== null &&
    (arranged.some(other => isWithin(position, other.position, LABEL_WIDTH, LABEL_HEIGHT)) ||
      handlePoints.some(point =>
        isWithin(
          position,
          point,
          LABEL_WIDTH / 2 + HANDLE_MARGIN,
          LABEL_HEIGHT / 2 + HANDLE_MARGIN,
        ),
      ));

  for (const value of dimensions) {
    const alternatives = isCovering(value)
      ? SHIFTS.flatMap(shift => listShiftedDimensions(value, shift * mmPerPoint))
      : [];
    arranged.push(alternatives.find(alternative => !isCovering(alternative)) ?? value);
  }
  return arranged;
}

/** A line beside what it measures moves only away from it. One between two faces moves either way. */
function listShiftedDimensions(value: TemporaryDimension, shift: number): TemporaryDimension[] {
  const { position, dimension } = value;
  if (!position || !dimension) {
    return [];
  }
  const direction = getDirection2(dimension.start, dimension.end);
  const moveLine = (leftShift: number): TemporaryDimension => ({
    ...value,
    position: addScaled2(position, getLeftNormal(direction), leftShift),
    dimension: { ...dimension, leftOffset: dimension.leftOffset + leftShift },
  });
  const slideLabel = (distance: number): TemporaryDimension => ({
    ...value,
    position: addScaled2(position, direction, distance),
  });
  if (dimension.leftOffset !== 0) {
    return [slideLabel(-shift), moveLine(Math.sign(dimension.leftOffset) * shift)];
  }
  const hasRoomOnLine = shift < value.value / 3;
  return [...(hasRoomOnLine ? [slideLabel(shift)] : []), moveLine(-shift), moveLine(shift)];
}
