import {
  GestureStateManager,
  PointerType,
  useHoverGesture,
  useManualGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point2 } from '#shared/domain/geometry';
import {
  cancelGesture,
  IDLE_GESTURE_STATE,
  movePointers,
  pressPointer,
  releasePointer,
  type GestureTransition,
  type PointerKind,
} from '../domain';
import type { PointerGestureOptions } from './PointerGestureOptions';
import { useGestureEffectHandler } from './useGestureEffectHandler';
import { useIsSpacePressed } from './useIsSpacePressed';
import { useMouseInput } from './useMouseInput';

// Gesture-handler reports one pointer type per gesture. With its patch in patches/, a down event has
// the type of the pointer that landed, and `OTHER` for a mouse button other than the primary.
const POINTER_KINDS: Partial<Record<PointerType, PointerKind>> = {
  [PointerType.TOUCH]: 'finger',
  [PointerType.STYLUS]: 'stylus',
  [PointerType.MOUSE]: 'mouse',
};

/** Returns the gesture of a drawing or 3D surface, for stylus, fingers and mouse. */
export function usePointerGestures(options: PointerGestureOptions): ComposedGesture {
  const { navigatingKinds } = options;
  const state = useSharedValue(IDLE_GESTURE_STATE);
  const hoveredOrigin = useSharedValue<Point2 | null>(null);
  const isSpacePressed = useIsSpacePressed();
  const handleEffect = useGestureEffectHandler(options);
  useMouseInput(hoveredOrigin, options);

  function applyTransition(transition: GestureTransition): void {
    'worklet';
    state.set(transition.state);
    for (const effect of transition.effects) {
      const isSpaceDrag = effect.type === 'navigate' && isSpacePressed.get();
      handleEffect(isSpaceDrag ? { ...effect, step: { ...effect.step, source: 'pan' } } : effect);
    }
  }

  function reportHover(phase: 'hover' | 'leave', pointerType: PointerType, position: Point2): void {
    'worklet';
    const kind = POINTER_KINDS[pointerType];
    const { mode } = state.get();
    if (kind && kind !== 'finger' && mode !== 'contact' && mode !== 'navigation') {
      handleEffect({ type: 'contact', contact: { phase, kind, position } });
    }
  }

  // It never activates: an active gesture would block the buttons while a palm is on the surface.
  const touchGesture = useManualGesture({
    onTouchesDown: ({ changedTouches, pointerType }) => {
      'worklet';
      const kind = POINTER_KINDS[pointerType];
      if (kind) {
        const canDraw = !navigatingKinds.includes(kind) && !isSpacePressed.get();
        for (const touch of changedTouches) {
          applyTransition(pressPointer(state.get(), { touch, kind, canDraw }, Date.now()));
        }
      }
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      applyTransition(movePointers(state.get(), changedTouches, Date.now()));
    },
    onTouchesUp: ({ changedTouches, numberOfTouches, handlerTag }) => {
      'worklet';
      for (const touch of changedTouches) {
        applyTransition(releasePointer(state.get(), touch, Date.now()));
      }
      if (numberOfTouches === 0) {
        GestureStateManager.fail(handlerTag);
      }
    },
    onTouchesCancel: () => {
      'worklet';
      applyTransition(cancelGesture(state.get()));
    },
  });

  const hoverGesture = useHoverGesture({
    onBegin: ({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      hoveredOrigin.set({ x: absoluteX - x, y: absoluteY - y });
    },
    onUpdate: ({ x, y, absoluteX, absoluteY, pointerType }) => {
      'worklet';
      hoveredOrigin.set({ x: absoluteX - x, y: absoluteY - y });
      reportHover('hover', pointerType, { x, y });
    },
    onFinalize: ({ x, y, pointerType }) => {
      'worklet';
      hoveredOrigin.set(null);
      reportHover('leave', pointerType, { x, y });
    },
  });

  return useSimultaneousGestures(touchGesture, hoverGesture);
}
