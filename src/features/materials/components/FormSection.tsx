import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '#shared/ui';

export function FormSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): React.JSX.Element {
  return (
    <View className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}
