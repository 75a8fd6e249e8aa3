import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HexColour } from '#shared/domain/display-list';
import { RadioItem } from '#shared/ui';
import { FILTER_COLOURS } from '../../domain';

interface ColourChoicesProps {
  value: HexColour | null;
  onChange: (colour: HexColour) => void;
}

export function ColourChoices({ value, onChange }: ColourChoicesProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  return (
    <View role="radiogroup" aria-label={t('filters.effect')} className="flex-row flex-wrap gap-1">
      {Object.entries(FILTER_COLOURS).map(([name, colour]) => (
        <RadioItem
          key={name}
          label={t(`colours.${name}`)}
          isSelected={colour === value}
          onPress={() => onChange(colour)}
          className={`h-11 w-11 rounded-full border-2 p-1 ${colour === value ? 'border-foreground' : 'border-transparent'}`}
        >
          <View className="flex-1 rounded-full" style={{ backgroundColor: colour }} />
        </RadioItem>
      ))}
    </View>
  );
}
