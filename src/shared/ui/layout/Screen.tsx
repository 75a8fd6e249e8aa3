import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../content';
import { IconButton } from '../controls';
import { useIsShortWindow } from '../theme';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useSafeAreaPadding } from './useSafeAreaPadding';

interface ScreenProps extends PropsWithChildren {
  title: string;
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** A titled screen that stays clear of the system bars and the keyboard. */
export function Screen({
  title,
  onBack,
  leading,
  actions,
  children,
}: ScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const paddingClass = useIsShortWindow() ? 'py-2' : 'py-4 sm:py-7';
  return (
    <View className="flex-1 bg-background" style={useSafeAreaPadding()}>
      <View className={`flex-row items-center gap-3 px-4 sm:px-10 ${paddingClass}`}>
        {onBack && <IconButton label={t('actions.back')} icon={ChevronLeft} onPress={onBack} />}
        {leading}
        <AppText role="heading" variant="title" numberOfLines={2} className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      <View className="flex-1" style={{ paddingBottom: useKeyboardHeight() }}>
        {children}
      </View>
    </View>
  );
}
