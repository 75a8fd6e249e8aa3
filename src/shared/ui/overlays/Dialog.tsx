import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../content';
import { IconButton } from '../controls';
import { FloatingCard, useIsTypingInShortWindow, useSafeAreaPadding } from '../layout';
import { useFontScale, useIsPhoneWidth, useIsShortWindow } from '../theme';
import { DialogBody, type DialogRows } from './DialogBody';
import { Overlay } from './Overlay';

const MAXIMUM_WIDTHS = {
  fitted: { normal: 448, wide: 768 },
  fullSize: { normal: 768, wide: 1152 },
};

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** The buttons below the content. A full-size dialog lays out its own. */
  actions?: ReactNode;
  rows?: DialogRows;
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
  rows,
  isWide = false,
  isFullSize = false,
  onBack,
  children,
}: DialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const { paddingBottom, ...topAndSidePadding } = useSafeAreaPadding();
  const isSheet = useIsPhoneWidth();
  const maxWidth =
    MAXIMUM_WIDTHS[isFullSize ? 'fullSize' : 'fitted'][isWide ? 'wide' : 'normal'] * useFontScale();
  const marginClass = useIsShortWindow() ? 'my-2' : 'mb-6 mt-4';
  // Above the keyboard of a phone in landscape, the title would leave no height for search results.
  const isTitleHidden = useIsTypingInShortWindow() && isFullSize;
  const fullHeightClass = isSheet ? 'flex-1' : 'max-h-[820px] flex-1';
  return (
    <Overlay isDimmed onClose={onClose}>
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${isSheet ? 'mt-4 justify-end' : `mx-6 justify-center ${marginClass}`}`}
        style={[topAndSidePadding, !isSheet && { paddingBottom }]}
      >
        <FloatingCard
          className={`w-full ${isFullSize ? fullHeightClass : 'shrink'} ${isSheet ? 'rounded-b-none' : ''}`}
          style={isSheet ? { paddingBottom } : { maxWidth }}
        >
          {isTitleHidden ? (
            <View className="h-2" />
          ) : (
            <View className={`flex-row items-center py-2 pr-2 ${onBack ? 'pl-2' : 'pl-5'}`}>
              {onBack && (
                <IconButton label={t('actions.back')} icon={ChevronLeft} onPress={onBack} />
              )}
              <AppText role="heading" variant="heading" className="flex-1 py-2">
                {title}
              </AppText>
              <IconButton
                label={t('actions.close')}
                icon={X}
                tone="mutedForeground"
                onPress={onClose}
              />
            </View>
          )}
          {isFullSize ? (
            children
          ) : (
            <DialogBody actions={actions} rows={rows}>
              {children}
            </DialogBody>
          )}
        </FloatingCard>
      </View>
    </Overlay>
  );
}
