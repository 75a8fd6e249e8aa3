import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, useIsPhoneWidth } from '#shared/ui';

export function FieldRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): React.JSX.Element {
  const isStacked = useIsPhoneWidth();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
      <AppText tone="mutedForeground" className={isStacked ? '' : 'w-36'}>
        {label}
      </AppText>
      <View className={isStacked ? '' : 'flex-1'}>{children}</View>
    </View>
  );
}
