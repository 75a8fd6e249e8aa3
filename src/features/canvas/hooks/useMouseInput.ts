import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { MouseInput } from '#shared/application/ports';
import type { Point2 } from '#shared/domain/geometry';
import { useServices } from '#shared/services';
import { createWheelStep } from '../domain';
import type { PointerGestureOptions } from './PointerGestureOptions';
import { useStableCallback } from './useStableCallback';

/**
 * `hoveredOrigin` is the window position of the surface while the cursor is over it, and otherwise
 * null. The port reports the whole window, so this leaves out panels and dialogs above the surface.
 */
export function useMouseInput(
  hoveredOrigin: SharedValue<Point2 | null>,
  options: PointerGestureOptions,
): void {
  const { hardwareInput } = useServices();
  const { onNavigate, onNavigationEnd } = options;
  const onSecondaryClick = useStableCallback(options.onSecondaryClick);

  useEffect(() => {
    function handleMouseInput(input: MouseInput): void {
      'worklet';
      const origin = hoveredOrigin.get();
      if (!origin) {
        return;
      }
      const position = { x: input.position.x - origin.x, y: input.position.y - origin.y };
      if (input.type === 'secondaryClick') {
        scheduleOnRN(onSecondaryClick, { position, windowPosition: input.position });
        return;
      }
      onNavigate(
        input.type === 'wheel'
          ? createWheelStep(position, input.deltaY)
          : { source: 'pan', focus: position, translation: input.translation, scale: 1 },
      );
      onNavigationEnd?.({ x: 0, y: 0 });
    }
    return hardwareInput.subscribeToMouse(input => scheduleOnUI(handleMouseInput, input));
  }, [hardwareInput, hoveredOrigin, onNavigate, onNavigationEnd, onSecondaryClick]);
}
