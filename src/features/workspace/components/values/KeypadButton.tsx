import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { AppText, Icon } from '#shared/ui';

interface KeypadButtonProps {
  label: string;
  /** Replaces the label on screen. */
  icon?: LucideIcon;
  isPrimary?: boolean;
  onPress: () => void;
}

export function KeypadButton({
  label,
  icon,
  isPrimary = false,
  onPress,
}: KeypadButtonProps): React.JSX.Element {
  const tone = isPrimary ? 'primaryForeground' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-1 items-center justify-center rounded-control active:opacity-60 ${isPrimary ? 'bg-primary' : 'bg-muted'}`}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} />
      ) : (
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
