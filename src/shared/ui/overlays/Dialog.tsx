import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../content';
import { IconButton } from '../controls';
import { FloatingCard, useSafeAreaPadding } from '../layout';
import { useIsPhoneWidth } from '../theme';
import { Overlay } from './Overlay';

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
  const { paddingBottom, ...topAndSidePadding } = useSafeAreaPadding();
  const isSheet = useIsPhoneWidth();
  const widthClass = isWide ? 'max-w-3xl' : 'max-w-md';
  return (
    <Overlay isDimmed onClose={onClose}>
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${isSheet ? 'mt-4 justify-end' : 'mx-6 mb-6 mt-4 justify-center'}`}
        style={[topAndSidePadding, !isSheet && { paddingBottom }]}
      >
        <FloatingCard
          className={`w-full shrink ${isSheet ? 'rounded-b-none' : widthClass}`}
          style={isSheet && { paddingBottom }}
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
