import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { PointerInput, PointerKind } from '../PointerInput';

// Positions are in screen points from the top left corner of the surface, y down.

export interface NavigationStep {
  /** `drag` is one pointer. `pan` is two fingers, the wheel, or a middle or Space drag. */
  readonly source: 'drag' | 'pan';
  /** The midpoint of the pointers after the step. */
  readonly focus: Point2;
  readonly translation: Vector2;
  /** Above 1 zooms in about `focus`. */
  readonly scale: number;
}

export interface Tap {
  readonly kind: PointerKind;
  readonly position: Point2;
}

/** A `PointerInput` before its conversion to view coordinates. */
export interface Contact extends Tap {
  readonly phase: PointerInput['phase'];
}

export type GestureEffect =
  | { readonly type: 'start' | 'stylusContact' | 'undo' | 'redo' }
  | { readonly type: 'contact'; readonly contact: Contact }
  | { readonly type: 'tap'; readonly tap: Tap }
  | { readonly type: 'navigate'; readonly step: NavigationStep }
  /** `velocity` is in screen points per second. */
  | { readonly type: 'navigationEnd'; readonly velocity: Vector2 };
