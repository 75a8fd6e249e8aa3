import { useCallback } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import type { GestureEffect } from '../domain';
import type { PointerGestureOptions } from './PointerGestureOptions';
import { useStableCallback } from './useStableCallback';

/** Returns a worklet that passes an effect to its callback, on that callback's thread. */
export function useGestureEffectHandler(
  options: PointerGestureOptions,
): (effect: GestureEffect) => void {
  const { onGestureStart, onContact, onNavigate, onNavigationEnd } = options;
  const onTap = useStableCallback(options.onTap);
  const onUndo = useStableCallback(options.onUndo);
  const onRedo = useStableCallback(options.onRedo);
  const onStylusContact = useStableCallback(options.onStylusContact);

  return useCallback(
    effect => {
      'worklet';
      switch (effect.type) {
        case 'start':
          return onGestureStart?.();
        case 'contact':
          return onContact?.(effect.contact);
        case 'navigate':
          return onNavigate(effect.step);
        case 'navigationEnd':
          return onNavigationEnd?.(effect.velocity);
        case 'tap':
          return scheduleOnRN(onTap, effect.tap);
        case 'undo':
          return scheduleOnRN(onUndo);
        case 'redo':
          return scheduleOnRN(onRedo);
        case 'stylusContact':
          return scheduleOnRN(onStylusContact);
      }
    },
    [
      onGestureStart,
      onContact,
      onNavigate,
      onNavigationEnd,
      onTap,
      onUndo,
      onRedo,
      onStylusContact,
    ],
  );
}
