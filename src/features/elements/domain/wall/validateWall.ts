import { createModelError, type RecordReader, type Wall } from '#features/model/domain';
import { findArc, getDistance2, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import { getWallLayout, type WallLayout } from './getWallLayout';
import { createWallError } from './wallErrors';

export const MINIMUM_WALL_SIZE_MM = 10;

/** An arc through three nearly collinear points can be a circle of many kilometres. */
const MAXIMUM_ARC_LENGTH_MM = 1e6;

export function validateWall(wall: Wall, records: RecordReader): void {
  const layout = getWallLayout(wall, records);
  const minimum = { lengthMm: MINIMUM_WALL_SIZE_MM };
  const chordLength = getDistance2(layout.curve.start, layout.curve.end);
  if (chordLength < MINIMUM_WALL_SIZE_MM - POINT_TOLERANCE_MM) {
    throw createWallError(
      'wallTooShort',
      `baseLine must be at least ${MINIMUM_WALL_SIZE_MM} long, received ${chordLength}`,
      { minimum },
    );
  }
  const height = layout.topElevation - layout.baseElevation;
  if (height < MINIMUM_WALL_SIZE_MM - POINT_TOLERANCE_MM) {
    throw createWallError(
      'wallTooLow',
      `height must be at least ${MINIMUM_WALL_SIZE_MM}, received ${height}`,
      { minimum },
    );
  }
  validateArc(layout);
}

function validateArc({ curve, length, leftOffset, rightOffset }: WallLayout): void {
  const arc = findArc(curve);
  if (!arc) {
    return;
  }
  if (length > MAXIMUM_ARC_LENGTH_MM) {
    throw createModelError(
      'valueOutOfRange',
      `length must be at most ${MAXIMUM_ARC_LENGTH_MM}, received ${length}`,
    );
  }
  const minimumRadius = MINIMUM_WALL_SIZE_MM + (arc.sweepAngle > 0 ? leftOffset : -rightOffset);
  if (arc.radius < minimumRadius - POINT_TOLERANCE_MM) {
    throw createWallError(
      'arcRadiusTooSmall',
      `radius must be at least ${minimumRadius}, received ${arc.radius}`,
      { minimum: { lengthMm: minimumRadius } },
    );
  }
}
