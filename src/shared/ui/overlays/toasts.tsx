import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { AppText, Icon } from '../content';
import { FloatingCard } from '../layout/FloatingCard';

/** Clears the top bar of the workspace, and its tool bar when that has two rows. */
const TOP_OFFSET = 164;

const MINIMUM_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 50;

type ToastType = 'info' | 'error';

function ToastCard({ type, message }: { type: ToastType; message?: string }): React.JSX.Element {
  return (
    <FloatingCard
      role="alert"
      pointerEvents="none"
      className="mx-4 max-w-xl flex-row items-center gap-3 px-4 py-3"
    >
      {type === 'error' ? (
        <Icon icon={CircleAlert} tone="error" />
      ) : (
        <Icon icon={Info} tone="link" />
      )}
      <AppText variant="label" className="shrink">
        {message}
      </AppText>
    </FloatingCard>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastCard type="info" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
};

/** The app has one host, and each native modal another. The last one mounted shows the toast. */
export function ToastHost(): React.JSX.Element {
  return (
    <Toast type="info" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />
  );
}

export function showToast(message: string, type: ToastType = 'info'): void {
  const visibilityTime = Math.max(MINIMUM_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
  Toast.show({ type, text1: message, visibilityTime });
  // VoiceOver and TalkBack do not announce a view because of its alert role.
  AccessibilityInfo.announceForAccessibility(message);
}

/** Does nothing if `errorMessage` is undefined, which is the result of an accepted commit. */
export function showCommitError(errorMessage: string | undefined): void {
  if (errorMessage !== undefined) {
    showToast(errorMessage, 'error');
  }
}
