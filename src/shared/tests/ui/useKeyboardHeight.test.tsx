import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { useKeyboardHeight } from '#shared/ui';

function measureKeyboard(endCoordinates: { width: number; height: number }): number {
  const { result } = renderHook(useKeyboardHeight);
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
  return result.current;
}

describe('useKeyboardHeight', () => {
  it('is the height of a docked keyboard', () => {
    expect(measureKeyboard({ width: Dimensions.get('window').width, height: 400 })).toBe(400);
  });

  it('is 0 for a floating keyboard', () => {
    expect(measureKeyboard({ width: 320, height: 260 })).toBe(0);
  });
});
