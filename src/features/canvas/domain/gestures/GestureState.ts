import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { PointerKind } from '../PointerInput';
import type { GestureEffect } from './GestureEffect';

export interface Touch extends Point2 {
  readonly id: number;
}

export interface TrackedPointer {
  readonly id: number;
  readonly startPosition: Point2;
  readonly position: Point2;
}

export interface MovementSample {
  readonly timeMs: number;
  readonly translation: Vector2;
}

export interface GestureState {
  /** `contact` draws. `pending` becomes a tap, or `navigation` once a pointer moves. */
  readonly mode: 'idle' | 'contact' | 'pending' | 'navigation';
  readonly kind: PointerKind;
  /** A rejected palm is not listed, so its later events have no effect. */
  readonly pointers: readonly TrackedPointer[];
  readonly maximumPointerCount: number;
  readonly startTimeMs: number;
  readonly recentMovements: readonly MovementSample[];
}

export interface GestureTransition {
  readonly state: GestureState;
  readonly effects: readonly GestureEffect[];
}

export const IDLE_GESTURE_STATE: GestureState = {
  mode: 'idle',
  kind: 'finger',
  pointers: [],
  maximumPointerCount: 0,
  startTimeMs: 0,
  recentMovements: [],
};
