import { useEffect, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider, useThemeName } from '../theme';
import { ToastHost } from './toasts';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

let openOverlayCount = 0;

export function hasOpenOverlay(): boolean {
  return openOverlayCount > 0;
}

interface OverlayProps extends PropsWithChildren {
  onClose: () => void;
  isDimmed?: boolean;
}

/** A native modal, shown while mounted, with its own theme scope, gesture root and toast host. */
export function Overlay({ onClose, isDimmed = false, children }: OverlayProps): React.JSX.Element {
  const themeName = useThemeName();

  useEffect(() => {
    openOverlayCount++;
    return () => {
      openOverlayCount--;
    };
  }, []);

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
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
            {children}
          </KeyboardAvoidingView>
          {isDimmed && <ToastHost />}
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** iOS cannot present a modal, picker or share sheet in the frame that dismisses another. */
export function runAfterOverlayCloses(action: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => action()));
}
