import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { Contact, NavigationStep, PointerKind, Tap } from '../domain';

export interface SecondaryClick {
  /** In the coordinates of the surface. */
  readonly position: Point2;
  readonly windowPosition: Point2;
}

/** These run on the UI thread, so each must be a worklet. */
interface GestureWorklets {
  /** The first pointer of a gesture has landed. */
  readonly onGestureStart?: () => void;
  /** Receives the pointer that draws or hovers. */
  readonly onContact?: (contact: Contact) => void;
  readonly onNavigate: (step: NavigationStep) => void;
  readonly onNavigationEnd?: (velocity: Vector2) => void;
}

export interface PointerGestureOptions extends GestureWorklets {
  /** The kinds of pointer that navigate when they drag alone. The other kinds draw. */
  readonly navigatingKinds: readonly PointerKind[];
  /** Receives the taps of `navigatingKinds`. */
  readonly onTap?: (tap: Tap) => void;
  readonly onUndo?: () => void;
  readonly onRedo?: () => void;
  readonly onStylusContact?: () => void;
  readonly onSecondaryClick?: (click: SecondaryClick) => void;
}
