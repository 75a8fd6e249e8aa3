import ChevronLeft from 'lucide-react-native/icons/chevron-left';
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
  /** Gives the dialog a large size that its content fills, pads and scrolls by itself. */
  isFullSize?: boolean;
  onBack?: () => void;
}

/** Shown while mounted: a centred card, or a bottom sheet on a phone. Its content scrolls. */
export function Dialog({
  title,
  onClose,
  actions,
  isWide = false,
  isFullSize = false,
  onBack,
  children,
}: DialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const { paddingBottom, ...topAndSidePadding } = useSafeAreaPadding();
  const isSheet = useIsPhoneWidth();
  const [normalWidthClass, wideClass] = isFullSize
    ? ['max-w-3xl', 'max-w-6xl']
    : ['max-w-md', 'max-w-3xl'];
  const widthClass = isWide ? wideClass : normalWidthClass;
  const heightClass = isFullSize ? 'max-h-[820px] flex-1' : 'shrink';
  return (
    <Overlay isDimmed onClose={onClose}>
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${isSheet ? 'mt-4 justify-end' : 'mx-6 mb-6 mt-4 justify-center'}`}
        style={[topAndSidePadding, !isSheet && { paddingBottom }]}
      >
        <FloatingCard
          className={`w-full ${heightClass} ${isSheet ? 'rounded-b-none' : widthClass}`}
          style={isSheet && { paddingBottom }}
        >
          <View className={`flex-row items-center py-2 pr-2 ${onBack ? 'pl-2' : 'pl-5'}`}>
            {onBack && <IconButton label={t('actions.back')} icon={ChevronLeft} onPress={onBack} />}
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
          {isFullSize ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-5"
            >
              {children}
            </ScrollView>
          )}
          {actions !== undefined && (
            <View className="flex-row flex-wrap justify-end gap-2 px-5 pb-5 pt-1">{actions}</View>
          )}
        </FloatingCard>
      </View>
    </Overlay>
  );
}
