import { useMemo } from 'react';
import { cancelAnimation, Easing, ReduceMotion, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { navigateViewport, type Size } from '../domain';
import type { PointerGestureOptions } from './PointerGestureOptions';
import type { ViewportController } from './useViewport';

/** In screen points per second. */
const MINIMUM_INERTIA_SPEED = 200;
const INERTIA_DURATION_MS = 750;

/** Distance per unit of velocity. A cubic ease-out starts at 3 times its mean speed. */
const INERTIA_TRAVEL_SECONDS = INERTIA_DURATION_MS / 1000 / 3;

type NavigationWorklets = Pick<
  PointerGestureOptions,
  'onGestureStart' | 'onNavigate' | 'onNavigationEnd'
>;

/** Returns the worklets that pan and zoom `viewport` on the UI thread. */
export function useViewportNavigation(
  { viewport, saveViewport }: ViewportController,
  size: Size,
): NavigationWorklets {
  return useMemo<NavigationWorklets>(
    () => ({
      onGestureStart: () => {
        'worklet';
        cancelAnimation(viewport);
        scheduleOnRN(saveViewport, { ...viewport.get() });
      },
      onNavigate: step => {
        'worklet';
        viewport.set(navigateViewport(viewport.get(), step, size));
      },
      onNavigationEnd: velocity => {
        'worklet';
        const hasInertia = Math.hypot(velocity.x, velocity.y) >= MINIMUM_INERTIA_SPEED;
        const { centreX, centreY, mmPerPoint } = viewport.get();
        const travel = hasInertia ? INERTIA_TRAVEL_SECONDS * mmPerPoint : 0;
        const target = {
          centreX: centreX - velocity.x * travel,
          centreY: centreY + velocity.y * travel,
          mmPerPoint,
        };
        scheduleOnRN(saveViewport, target);
        if (hasInertia) {
          viewport.set(
            withTiming(target, {
              duration: INERTIA_DURATION_MS,
              easing: Easing.out(Easing.cubic),
              // Reduced motion would jump to the target. System scroll views keep their inertia too.
              reduceMotion: ReduceMotion.Never,
            }),
          );
        }
      },
    }),
    [viewport, saveViewport, size],
  );
}
