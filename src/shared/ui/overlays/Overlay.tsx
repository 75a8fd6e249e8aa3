import { useState, type PropsWithChildren } from 'react';
import { Modal, Pressable, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardHeight } from '../layout';
import { ThemeProvider, useThemeName } from '../theme';
import { BlockingTaskHost } from './BlockingTask';
import { createOverlayQueue, OverlayQueueContext, useCanPresentOverlay } from './overlayQueue';
import { ToastHost } from './toasts';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface OverlayProps extends PropsWithChildren {
  onClose: () => void;
  isDimmed?: boolean;
}

/** A native modal, shown while mounted, with its own theme scope, gesture root and toast host. */
export function Overlay({
  onClose,
  isDimmed = false,
  children,
}: OverlayProps): React.JSX.Element | null {
  const themeName = useThemeName();
  const keyboardHeight = useKeyboardHeight();
  const [childQueue] = useState(createOverlayQueue);
  const canPresent = useCanPresentOverlay();
  if (!canPresent) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ThemeProvider themeName={themeName}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className={`absolute inset-0 ${isDimmed ? 'bg-scrim/40' : ''}`}
          />
          <View
            pointerEvents="box-none"
            className="flex-1"
            style={{ paddingBottom: keyboardHeight }}
          >
            <OverlayQueueContext value={childQueue}>
              {children}
              <BlockingTaskHost />
            </OverlayQueueContext>
          </View>
          {isDimmed && <ToastHost />}
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
