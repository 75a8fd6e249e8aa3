import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '#shared/services';

export function useIsSpacePressed(): SharedValue<boolean> {
  const { hardwareInput } = useServices();
  const isSpacePressed = useSharedValue(false);

  useEffect(() => {
    const unsubscribeFromKeys = hardwareInput.subscribeToKeys(({ key, phase }) => {
      if (key === ' ') {
        isSpacePressed.set(phase === 'down');
      }
    });
    // A key that is released in another app sends no `up` event.
    const subscription = AppState.addEventListener('change', () => isSpacePressed.set(false));
    return () => {
      unsubscribeFromKeys();
      subscription.remove();
    };
  }, [hardwareInput, isSpacePressed]);

  return isSpacePressed;
}
