import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { AppText, Icon } from '../content';
import { commitPendingEdits } from './pendingEdit';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'primaryForeground' },
  outline: { className: 'border border-border bg-card', tone: 'foreground' },
  ghost: { className: '', tone: 'foreground' },
  link: { className: '', tone: 'link' },
  destructive: { className: 'bg-destructive', tone: 'destructiveForeground' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'outline',
  isDisabled = false,
}: ButtonProps): React.JSX.Element {
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPressIn={commitPendingEdits}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-control px-4 py-1 active:opacity-60 ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <AppText variant="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
