import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';
import { AppText, Icon } from '../content';
import type { Choice } from '../controls';
import { Menu, type MenuItem } from './Menu';

interface SelectProps<Value> {
  label: string;
  choices: readonly (Choice<Value> & Pick<MenuItem, 'description' | 'preview'>)[];
  value: Value | null;
  /** Shown if no choice has `value`. */
  placeholder?: string;
  onChange: (value: Value) => void;
}

export function Select<Value>({
  label,
  choices,
  value,
  placeholder,
  onChange,
}: SelectProps<Value>): React.JSX.Element {
  const selectedChoice = choices.find(choice => choice.value === value);
  const text = selectedChoice?.label ?? placeholder;
  return (
    <Menu
      items={choices.map(choice => ({
        ...choice,
        isChecked: choice === selectedChoice,
        onPress: () => onChange(choice.value),
      }))}
      renderTrigger={openMenu => (
        <Pressable
          role="combobox"
          aria-label={label}
          aria-valuetext={text}
          onPress={openMenu}
          className="min-h-[46px] flex-row items-center gap-2 rounded-control border border-border bg-card pl-3 pr-2 active:opacity-60"
        >
          {selectedChoice?.preview}
          <AppText
            variant="label"
            tone={selectedChoice ? 'foreground' : 'mutedForeground'}
            numberOfLines={2}
            className="shrink grow"
          >
            {text}
          </AppText>
          <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
        </Pressable>
      )}
    />
  );
}
