import { nativeHardwareInput, type MouseEvent } from 'lintel-native';
import { BackHandler } from 'react-native';
import type { HardwareInput, MouseInput } from '#shared/application/ports';

function createMouseInput({ type, x, y, deltaX, deltaY }: MouseEvent): MouseInput {
  const position = { x, y };
  switch (type) {
    case 'wheel':
      return { type, position, deltaY };
    case 'middleDrag':
      return { type, position, translation: { x: deltaX, y: deltaY } };
    case 'secondaryClick':
      return { type, position };
  }
}

export const deviceHardwareInput: HardwareInput = {
  subscribeToKeys: listener => {
    const subscription = nativeHardwareInput.onKey(({ isDown, ...input }) =>
      listener({ ...input, phase: isDown ? 'down' : 'up' }),
    );
    return () => subscription.remove();
  },
  subscribeToMouse: listener => {
    const subscription = nativeHardwareInput.onMouse(event => listener(createMouseInput(event)));
    return () => subscription.remove();
  },
  subscribeToBackButton: listener => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
