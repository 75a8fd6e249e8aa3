import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the height that the on-screen keyboard covers above the bottom safe area inset.
 * `KeyboardAvoidingView` is unsuitable: the floating keyboard of iPadOS can collapse its content.
 */
export function useKeyboardHeight(): number {
  const isIos = Platform.OS === 'ios';
  // Android sends no event when the focus moves to a dialog's field with the keyboard open.
  const [frame, setFrame] = useState(Platform.OS === 'android' ? Keyboard.metrics() : undefined);
  const windowWidth = useWindowDimensions().width;
  const bottomInset = useSafeAreaInsets().bottom;

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', event =>
        setFrame(event.endCoordinates),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setFrame(undefined),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isIos]);

  if (!frame) {
    return 0;
  }
  if (!isIos) {
    // Android's height already excludes the navigation bar.
    return Math.max(0, frame.height);
  }
  const isFloating = frame.width < windowWidth;
  return isFloating ? 0 : Math.max(0, frame.height - bottomInset);
}
