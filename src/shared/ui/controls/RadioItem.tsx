import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';

interface RadioItemProps extends PropsWithChildren {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  className: string;
}

/** One choice of a `radiogroup`. The caller draws it, also its selected state. */
export function RadioItem({
  label,
  hint,
  isSelected,
  onPress,
  className,
  children,
}: RadioItemProps): React.JSX.Element {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      className={`active:opacity-60 ${className}`}
    >
      {children}
    </Pressable>
  );
}
