import { View } from 'react-native';
import { AppText } from './AppText';

const VARIANTS = {
  neutral: { className: 'bg-muted', tone: 'mutedForeground' },
  accent: { className: 'bg-accent', tone: 'accentForeground' },
  error: { className: 'bg-error-background', tone: 'error' },
} as const;

interface BadgeProps {
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function Badge({ label, variant = 'neutral' }: BadgeProps): React.JSX.Element {
  const { className, tone } = VARIANTS[variant];
  return (
    <View className={`max-w-full self-start rounded-control px-2.5 py-0.5 ${className}`}>
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
