import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from '../content';
import { commitPendingEdits } from './pendingEdit';
import type { ColourToken } from '../theme';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: ColourToken;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone,
  isSelected,
  isDisabled = false,
}: IconButtonProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPressIn={commitPendingEdits}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control active:opacity-60 ${isSelected ? 'bg-accent' : ''} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon icon={icon} tone={isSelected ? 'accentForeground' : tone} />
    </Pressable>
  );
}
