import { View } from 'react-native';
import { AppText, RadioItem, type Choice } from '#shared/ui';

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group of pills, which wrap where the width is limited. */
export function ChoiceChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): React.JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <RadioItem
            key={choice.value}
            label={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            className="min-h-11 min-w-11 max-w-full justify-center"
          >
            <View
              className={`items-center rounded-full px-3 py-2 ${isSelected ? 'bg-accent' : 'bg-muted'}`}
            >
              <AppText
                variant="label"
                tone={isSelected ? 'accentForeground' : 'foreground'}
                numberOfLines={1}
              >
                {choice.label}
              </AppText>
            </View>
          </RadioItem>
        );
      })}
    </View>
  );
}
