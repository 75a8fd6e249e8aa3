import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, FloatingCard, Icon } from '#shared/ui';
import type { MemoryLimit } from '../hooks/useMemoryLimit';

export function MemoryNotice({ cause, clearWarning }: MemoryLimit): React.JSX.Element {
  const { t } = useTranslation('presentation');
  return (
    <View pointerEvents="box-none" className="absolute left-3 right-[68px] top-[76px] items-center">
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
