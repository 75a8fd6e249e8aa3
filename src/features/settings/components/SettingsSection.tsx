import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, Card, SectionLabel } from '#shared/ui';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): React.JSX.Element {
  return (
    <View className="gap-3">
      <SectionLabel>{title}</SectionLabel>
      <Card className="gap-2 px-5 py-3">{children}</Card>
    </View>
  );
}

export function SettingsRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): React.JSX.Element {
  return (
    <View className="gap-2 py-1 sm:flex-row sm:items-center">
      <AppText className="sm:flex-1">{label}</AppText>
      <View className="sm:w-[360px]">{children}</View>
    </View>
  );
}
