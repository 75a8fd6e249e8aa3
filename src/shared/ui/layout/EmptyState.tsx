import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '../content';
import { useIsShortWindow } from '../theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  actions?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  actions,
}: EmptyStateProps): React.JSX.Element {
  const hasIcon = !useIsShortWindow();
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      {hasIcon && (
        <View className="mb-3 h-16 w-16 items-center justify-center rounded-card bg-accent">
          <Icon icon={icon} tone="accentForeground" size={30} />
        </View>
      )}
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="mutedForeground" className="max-w-sm text-center">
        {description}
      </AppText>
      <View className="mt-4 flex-row flex-wrap justify-center gap-3">{actions}</View>
    </View>
  );
}
