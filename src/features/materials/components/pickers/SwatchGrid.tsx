import { View } from 'react-native';
import type { DisplayList } from '#shared/domain/display-list';
import { AppText, RadioItem, useFontScale } from '#shared/ui';
import { Swatch } from '../Swatch';

export const GRID_SWATCH_SIZE = 72;
const LABEL_WIDTH = 85;

interface SwatchGridProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string; displayList: DisplayList }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SwatchGrid<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SwatchGridProps<Value>): React.JSX.Element {
  const labelWidth = LABEL_WIDTH * useFontScale();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-1">
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <RadioItem
            key={choice.value}
            label={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            className={`items-center gap-1 rounded-control border py-[5px] ${isSelected ? 'border-primary bg-accent' : 'border-transparent'}`}
          >
            <Swatch displayList={choice.displayList} size={GRID_SWATCH_SIZE} />
            <AppText
              variant="caption"
              tone={isSelected ? 'accentForeground' : 'mutedForeground'}
              numberOfLines={3}
              className="text-center"
              style={{ width: labelWidth }}
            >
              {choice.label}
            </AppText>
          </RadioItem>
        );
      })}
    </View>
  );
}
