import type { Point2 } from '#shared/domain/geometry';

export type PointerKind = 'stylus' | 'finger' | 'mouse';

/** An event of the pointer that draws. Navigation gestures never produce one. */
export interface PointerInput {
  /**
   * A contact is `down`, any number of `move`, then `up` or `interrupt`. `interrupt` means that a
   * pinch or the stylus took over, and the contact must leave no mark. `leave` ends a `hover`.
   */
  readonly phase: 'hover' | 'leave' | 'down' | 'move' | 'up' | 'interrupt';
  readonly kind: PointerKind;
  /** In view coordinates. */
  readonly point: Point2;
  /** The zoom, as view mm per screen point. */
  readonly mmPerPoint: number;
}
