import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, FloatingCard, Icon, useIsPhoneWidth } from '#shared/ui';
import type { MemoryLimit } from '../hooks/useMemoryLimit';

export function MemoryNotice({ cause, clearWarning }: MemoryLimit): React.JSX.Element {
  const { t } = useTranslation('presentation');
  // The 3D view's buttons are a column at the right, and on a phone a row at the top.
  const rightClass = useIsPhoneWidth() ? 'right-3' : 'right-[68px]';
  return (
    <View
      pointerEvents="box-none"
      className={`absolute left-3 top-[76px] items-center ${rightClass}`}
    >
      <FloatingCard role="alert" className="min-h-11 max-w-full flex-row items-center gap-2 px-3">
        <Icon icon={Info} tone="link" size={18} />
        <AppText variant="captionStrong" className="shrink py-2">
          {t(`memory.${cause}`)}
        </AppText>
        {cause === 'warning' && (
          <Button variant="link" label={t('common:actions.retry')} onPress={clearWarning} />
        )}
      </FloatingCard>
    </View>
  );
}
