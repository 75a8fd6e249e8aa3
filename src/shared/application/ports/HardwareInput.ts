import type { Point2, Vector2 } from '#shared/domain/geometry';

export interface KeyInput {
  readonly phase: 'down' | 'up';
  /** A W3C `KeyboardEvent.key` value: the typed character, or a name such as `Escape`. */
  readonly key: string;
  /** Ctrl or Cmd. */
  readonly hasCommandModifier: boolean;
  readonly hasShiftModifier: boolean;
  readonly hasAltModifier: boolean;
}

/** `position` is the cursor in window coordinates. All values are in screen points, y down. */
export type MouseInput =
  /** `deltaY` is positive when the content would scroll up. One wheel notch is about 100. */
  | { readonly type: 'wheel'; readonly position: Point2; readonly deltaY: number }
  /** `translation` is the movement since the previous event of the drag. */
  | { readonly type: 'middleDrag'; readonly position: Point2; readonly translation: Vector2 }
  | { readonly type: 'secondaryClick'; readonly position: Point2 };

/**
 * The keyboard, mouse and button events that no view or gesture receives. Each method
 * returns the function that removes its listener.
 */
export interface HardwareInput {
  /** No `down` event is delivered while a text field has focus. */
  subscribeToKeys(listener: (input: KeyInput) => void): () => void;
  subscribeToMouse(listener: (input: MouseInput) => void): () => void;
  /** Android's back button or gesture. `listener` returns true to keep the screen open. */
  subscribeToBackButton(listener: () => boolean): () => void;
}
