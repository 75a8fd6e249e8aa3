import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';
import { AppText, Icon } from '../content';

interface DisclosureRowProps {
  label: string;
  onPress: () => void;
}

/** A row of a card that opens another screen or a dialog. */
export function DisclosureRow({ label, onPress }: DisclosureRowProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-4 active:opacity-60"
    >
      <AppText className="flex-1">{label}</AppText>
      <Icon icon={ChevronRight} tone="mutedForeground" size={18} />
    </Pressable>
  );
}
