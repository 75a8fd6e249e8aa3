/** Stored lengths and polygon operations are rounded to this step. */
export const LENGTH_PRECISION_MM = 0.001;

/** Points closer than this are the same point. It absorbs several roundings to the precision. */
export const POINT_TOLERANCE_MM = 0.01;

/** Wall ends and sketch vertices closer than this are joined. */
export const JOIN_TOLERANCE_MM = 1;

/** Unit vectors whose cross product is shorter than this are parallel. */
export const PARALLEL_TOLERANCE = 1e-6;

/** The largest distance between an arc and the chords that approximate it. */
export const ARC_TOLERANCE_MM = 2;

export const PRECISION_STEPS_PER_MM = 1 / LENGTH_PRECISION_MM;

export function roundLength(length: number): number {
  // Adding 0 converts -0 to 0, so that a value equals itself after a save and an open.
  return Math.round(length * PRECISION_STEPS_PER_MM) / PRECISION_STEPS_PER_MM + 0;
}
