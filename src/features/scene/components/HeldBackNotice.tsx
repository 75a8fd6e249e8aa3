import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '#shared/ui';

interface HeldBackNoticeProps {
  /** True if the view has room for only a few words. */
  readonly isBrief: boolean;
  readonly onShowLevel?: () => void;
}

/** Covers a 3D view whose elements would not fit in the device's memory. */
export function HeldBackNotice({ isBrief, onShowLevel }: HeldBackNoticeProps): React.JSX.Element {
  const { t } = useTranslation('scene');
  return (
    <View
      role="alert"
      className="absolute inset-0 items-center justify-center gap-2 bg-card px-3 pt-7"
    >
      <AppText variant="caption" tone="mutedForeground" className="max-w-80 text-center">
        {isBrief ? t('heldBack.short') : t('heldBack.message')}
      </AppText>
      {!isBrief && onShowLevel && <Button label={t('heldBack.showLevel')} onPress={onShowLevel} />}
    </View>
  );
}
