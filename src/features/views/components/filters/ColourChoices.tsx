import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { HexColour } from '#shared/domain/display-list';

export const FILTER_COLOURS = {
  red: '#E5484D',
  orange: '#F08C2E',
  yellow: '#E0B400',
  green: '#3FA65B',
  turquoise: '#1FA7AE',
  blue: '#3B82F6',
  purple: '#9061D9',
} as const;

interface ColourChoicesProps {
  value: HexColour | null;
  onChange: (colour: HexColour) => void;
}

export function ColourChoices({ value, onChange }: ColourChoicesProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-1">
      {Object.entries(FILTER_COLOURS).map(([name, colour]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`colours.${name}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          className={`h-11 w-11 rounded-full border-2 p-1 active:opacity-60 ${colour === value ? 'border-foreground' : 'border-transparent'}`}
        >
          <View className="flex-1 rounded-full" style={{ backgroundColor: colour }} />
        </Pressable>
      ))}
    </View>
  );
}
