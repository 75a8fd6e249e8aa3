import type { PointerInput, PointerKind } from '#features/canvas/domain';

/** In screen points, so that they hold at every zoom. */
const SCREEN_TOLERANCES = {
  /** A record within this distance is picked. */
  pick: { stylus: 8, mouse: 5, finger: 16 },
  /** A point or line within this distance attracts the pointer. */
  snap: { stylus: 11, mouse: 9, finger: 18 },
  /** A contact that moves farther than this is a drag, not a tap. */
  drag: { stylus: 8, mouse: 5, finger: 14 },
  /** The end of a freehand stroke within this distance of a wall joins that wall. */
  freehandJoin: { stylus: 20, mouse: 20, finger: 26 },
} satisfies Record<string, Record<PointerKind, number>>;

export function getToleranceMm(
  name: keyof typeof SCREEN_TOLERANCES,
  { kind, mmPerPoint }: Pick<PointerInput, 'kind' | 'mmPerPoint'>,
): number {
  return SCREEN_TOLERANCES[name][kind] * mmPerPoint;
}
