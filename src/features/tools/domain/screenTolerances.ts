import type { PointerInput, PointerKind } from '#features/canvas/domain';

/** In screen points, so that they hold at every zoom. */
const SCREEN_TOLERANCES = {
  /** A record within this distance is picked. */
  pick: { stylus: 8, mouse: 5, finger: 16 },
  /** A handle, or a line that a modify tool asks for, within this distance is taken. */
  handle: { stylus: 14, mouse: 11, finger: 22 },
  /** A point or line within this distance attracts the pointer. */
  snap: { stylus: 11, mouse: 9, finger: 18 },
  /** A contact that moves farther than this is a drag, not a tap. */
  drag: { stylus: 8, mouse: 5, finger: 14 },
  /** In a tapped chain, a longer drag draws a figure of its own instead of the next point. */
  pointAdjustment: { stylus: 80, mouse: 80, finger: 80 },
  /** The end of a freehand stroke within this distance of a wall joins that wall. */
  freehandJoin: { stylus: 20, mouse: 20, finger: 26 },
} satisfies Record<string, Record<PointerKind, number>>;

export function getToleranceMm(
  name: keyof typeof SCREEN_TOLERANCES,
  { kind, mmPerPoint }: Pick<PointerInput, 'kind' | 'mmPerPoint'>,
): number {
  return SCREEN_TOLERANCES[name][kind] * mmPerPoint;
}

/** A length step is at least this many screen points long. */
export const MINIMUM_LENGTH_STEP = 3;

/** How far from the pointer a snap looks. The limit in mm bounds its work in a zoomed-out view. */
const SEARCH_RADII = {
  alignment: { points: 700, limitMm: 15_000 },
  extension: { points: 200, limitMm: 4000 },
};

export const MAXIMUM_SNAP_TOLERANCE_MM = 1000;

export function getSearchRadiusMm(name: keyof typeof SEARCH_RADII, mmPerPoint: number): number {
  const { points, limitMm } = SEARCH_RADII[name];
  return Math.min(points * mmPerPoint, limitMm);
}

/** A line that enters a wall by at most this many screen points is trimmed to the wall's face. */
export const MAXIMUM_FACE_OVERSHOOT = 24;

/** Each is the larger of a length in screen points and a fraction of the stroke's length. */
const STROKE_TOLERANCES = {
  /** Ends closer than this close the stroke. */
  closingGap: { points: 24, fraction: 0.05 },
  /** A corner turns within this distance on either side. */
  cornerRadius: { points: 12, fraction: 0.011 },
  /** Anything shorter is a hook or a rounded corner. */
  lineLength: { points: 14, fraction: 0.025 },
  arcLength: { points: 45, fraction: 0.08 },
};

export function getStrokeToleranceMm(
  name: keyof typeof STROKE_TOLERANCES,
  strokeLength: number,
  mmPerPoint: number,
): number {
  const { points, fraction } = STROKE_TOLERANCES[name];
  return Math.max(points * mmPerPoint, fraction * strokeLength);
}

/** How far a hand strays from the line that it means, in screen points. */
export const HAND_DEVIATION = 3.2;

/** Stroke points closer than this many screen points are noise of the digitiser. */
export const MINIMUM_STROKE_SPACING = 3;
