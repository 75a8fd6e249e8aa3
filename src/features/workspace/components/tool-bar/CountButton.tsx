import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { AppText, Icon } from '#shared/ui';

interface CountButtonProps {
  label: string;
  icon: LucideIcon;
  count: number;
  onPress: () => void;
}

export function CountButton({ label, icon, count, onPress }: CountButtonProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 min-w-11 flex-row items-center justify-center gap-1 px-2 active:opacity-60"
    >
      <Icon icon={icon} size={18} />
      <AppText variant="strong">{count}</AppText>
    </Pressable>
  );
}
