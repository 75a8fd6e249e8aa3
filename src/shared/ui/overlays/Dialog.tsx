import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../content';
import { IconButton } from '../controls';
import { FloatingCard } from '../layout';
import { useIsPhoneWidth } from '../theme';
import { Overlay } from './Overlay';

const SCREEN_MARGIN = 16;

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  isWide?: boolean;
}

/** Shown while mounted: a centred card, or a bottom sheet on a phone. Its content scrolls. */
export function Dialog({
  title,
  onClose,
  actions,
  isWide = false,
  children,
}: DialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSheet = useIsPhoneWidth();
  const widthClass = isWide ? 'max-w-3xl' : 'max-w-md';
  return (
    <Overlay isDimmed onClose={onClose}>
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${isSheet ? 'justify-end' : 'justify-center px-6 pb-6'}`}
        style={{ paddingTop: insets.top + SCREEN_MARGIN }}
      >
        <FloatingCard
          className={`w-full shrink ${isSheet ? 'rounded-b-none' : widthClass}`}
          style={isSheet && { paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-2 pl-5 pr-2">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton
              label={t('actions.close')}
              icon={X}
              tone="mutedForeground"
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5"
          >
            {children}
          </ScrollView>
          {actions !== undefined && (
            <View className="flex-row flex-wrap justify-end gap-2 px-5 pb-5 pt-1">{actions}</View>
          )}
        </FloatingCard>
      </View>
    </Overlay>
  );
}
