import { View } from 'react-native';
import { AppText, Icon } from '../content';
import type { Choice } from './Choice';
import { RadioItem } from './RadioItem';

interface SegmentedControlProps<Value> {
  label: string;
  /** A choice with an icon shows only the icon. */
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Arranges the choices in two columns. */
  isGrid?: boolean;
}

/** Choices that do not fit in one row continue in the next. */
export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  isGrid = false,
}: SegmentedControlProps<Value>): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-muted"
    >
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const tone = isSelected ? 'foreground' : 'mutedForeground';
        return (
          <RadioItem
            key={choice.value}
            label={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            className={`min-h-11 min-w-11 p-[3px] ${isGrid ? 'w-1/2' : 'max-w-full grow'}`}
          >
            <View
              className={`grow items-center justify-center rounded-inner ${isGrid ? '' : 'px-[9px]'} ${isSelected ? 'bg-card' : ''}`}
            >
              {choice.icon ? (
                <Icon icon={choice.icon} tone={tone} />
              ) : (
                <AppText variant="label" tone={tone} numberOfLines={2} className="text-center">
                  {choice.label}
                </AppText>
              )}
            </View>
          </RadioItem>
        );
      })}
    </View>
  );
}
