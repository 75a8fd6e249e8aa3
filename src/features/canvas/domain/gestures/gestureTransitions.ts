import type { Point2 } from '#shared/domain/geometry';
import type { PointerKind } from '../PointerInput';
import type { Contact, GestureEffect } from './GestureEffect';
import { IDLE_GESTURE_STATE } from './GestureState';
import type { GestureState, GestureTransition, Touch, TrackedPointer } from './GestureState';
import {
  calculateVelocity,
  createNavigationStep,
  hasExceededTapDistance,
  selectRecentMovements,
} from './pointerMovement';

const MAXIMUM_MULTI_FINGER_TAP_MS = 400;

interface PointerPress {
  readonly touch: Touch;
  readonly kind: PointerKind;
  /** False if a drag of this pointer alone navigates. */
  readonly canDraw: boolean;
}

function createContactEffect(
  phase: Contact['phase'],
  kind: PointerKind,
  { x, y }: Point2,
): GestureEffect {
  'worklet';
  return { type: 'contact', contact: { phase, kind, position: { x, y } } };
}

/** Ends the gesture without a mark, a tap or inertia. */
export function cancelGesture({ mode, kind, pointers }: GestureState): GestureTransition {
  'worklet';
  const effects: GestureEffect[] = [];
  if (mode === 'contact') {
    effects.push(createContactEffect('interrupt', kind, pointers[0].position));
  } else if (mode === 'navigation') {
    effects.push({ type: 'navigationEnd', velocity: { x: 0, y: 0 } });
  }
  return { state: IDLE_GESTURE_STATE, effects };
}

function addFinger(state: GestureState, pointer: TrackedPointer): GestureTransition {
  'worklet';
  const pointers = state.pointers.concat(pointer);
  const hasMoved = state.mode === 'navigation' || pointers.some(hasExceededTapDistance);
  return {
    state: {
      ...state,
      mode: hasMoved ? 'navigation' : 'pending',
      pointers,
      maximumPointerCount: Math.max(state.maximumPointerCount, pointers.length),
    },
    effects: state.mode === 'contact' ? cancelGesture(state).effects : [],
  };
}

/** A stylus or mouse replaces any gesture in progress, and fingers are ignored while it is down. */
export function pressPointer(
  state: GestureState,
  { touch, kind, canDraw }: PointerPress,
  timeMs: number,
): GestureTransition {
  'worklet';
  const position = { x: touch.x, y: touch.y };
  const pointer = { id: touch.id, startPosition: position, position };
  if (kind === 'finger' && state.mode !== 'idle') {
    return state.kind === 'finger' ? addFinger(state, pointer) : { state, effects: [] };
  }
  const effects = cancelGesture(state).effects.concat({ type: 'start' });
  if (kind === 'stylus') {
    effects.push({ type: 'stylusContact' });
  }
  if (canDraw) {
    effects.push(createContactEffect('down', kind, position));
  }
  return {
    state: {
      mode: canDraw ? 'contact' : 'pending',
      kind,
      pointers: [pointer],
      maximumPointerCount: 1,
      startTimeMs: timeMs,
      recentMovements: [],
    },
    effects,
  };
}

export function movePointers(
  state: GestureState,
  touches: readonly Touch[],
  timeMs: number,
): GestureTransition {
  'worklet';
  const pointers = state.pointers.map(pointer => {
    const touch = touches.find(({ id }) => id === pointer.id);
    return touch ? { ...pointer, position: { x: touch.x, y: touch.y } } : pointer;
  });
  if (pointers.every((pointer, index) => pointer === state.pointers[index])) {
    return { state, effects: [] };
  }
  if (state.mode === 'contact') {
    const effect = createContactEffect('move', state.kind, pointers[0].position);
    return { state: { ...state, pointers }, effects: [effect] };
  }
  const isPending = state.mode === 'pending';
  if (isPending && !pointers.some(hasExceededTapDistance)) {
    return { state: { ...state, pointers }, effects: [] };
  }
  const step = createNavigationStep(
    state.maximumPointerCount === 1 ? 'drag' : 'pan',
    state.pointers.map(pointer => (isPending ? pointer.startPosition : pointer.position)),
    pointers.map(pointer => pointer.position),
  );
  const recentMovements = selectRecentMovements(state.recentMovements, timeMs);
  recentMovements.push({ timeMs, translation: step.translation });
  return {
    state: { ...state, mode: 'navigation', pointers, recentMovements },
    effects: [{ type: 'navigate', step }],
  };
}

function getReleaseEffects(state: GestureState, touch: Touch, timeMs: number): GestureEffect[] {
  'worklet';
  const { mode, kind, maximumPointerCount } = state;
  if (mode === 'contact') {
    return [createContactEffect('up', kind, touch)];
  }
  if (mode === 'navigation') {
    return [{ type: 'navigationEnd', velocity: calculateVelocity(state.recentMovements, timeMs) }];
  }
  if (maximumPointerCount === 1) {
    return [{ type: 'tap', tap: { kind, position: state.pointers[0].startPosition } }];
  }
  if (maximumPointerCount > 3 || timeMs - state.startTimeMs > MAXIMUM_MULTI_FINGER_TAP_MS) {
    return [];
  }
  return [{ type: maximumPointerCount === 2 ? 'undo' : 'redo' }];
}

/** The gesture ends with its last pointer, so the finger that remains of a pinch cannot draw. */
export function releasePointer(
  state: GestureState,
  touch: Touch,
  timeMs: number,
): GestureTransition {
  'worklet';
  const pointers = state.pointers.filter(({ id }) => id !== touch.id);
  return state.mode === 'idle' || pointers.length > 0
    ? { state: { ...state, pointers }, effects: [] }
    : { state: IDLE_GESTURE_STATE, effects: getReleaseEffects(state, touch, timeMs) };
}
