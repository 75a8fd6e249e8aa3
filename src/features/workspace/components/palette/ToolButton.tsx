import { Pressable } from 'react-native';
import { AppText, Icon } from '#shared/ui';
import type { PaletteItem } from '../../hooks/useToolPalette';
import { TOOL_ICONS } from '../icons/toolIcons';

interface ToolButtonProps {
  item: PaletteItem;
  /** Sets the size, direction and justification. */
  className: string;
}

export function ToolButton({ item, className }: ToolButtonProps): React.JSX.Element {
  const inactiveTone = item.isInOtherView ? 'mutedForeground' : 'foreground';
  const tone = item.isActive ? 'accentForeground' : inactiveTone;
  return (
    <Pressable
      role="button"
      aria-label={item.label}
      aria-selected={item.isActive}
      disabled={item.isDisabled}
      onPress={item.activateItem}
      className={`items-center gap-1.5 rounded-control active:opacity-60 ${className} ${item.isActive ? 'bg-accent' : ''} ${item.isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon icon={TOOL_ICONS[item.id]} tone={tone} size={22} />
      <AppText
        variant="captionStrong"
        tone={tone}
        numberOfLines={2}
        android_hyphenationFrequency="normal"
        className="text-center"
      >
        {item.label}
      </AppText>
    </Pressable>
  );
}
