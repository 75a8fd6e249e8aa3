import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../content';

export function FieldRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): React.JSX.Element {
  return (
    <View className="flex-row items-center gap-2">
      <AppText tone="mutedForeground" className="flex-1">
        {label}
      </AppText>
      <View className="w-[58%]">{children}</View>
    </View>
  );
}
