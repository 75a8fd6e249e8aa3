import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { HexColour } from '#shared/domain/display-list';
import { AppText, BufferedTextField, Dialog, FieldRow, Icon, RadioItem } from '#shared/ui';
import { PALETTE_ROWS, parseColourText } from '../../domain';
import { FormSection } from '../FormSection';

interface ColourFieldProps {
  label: string;
  value: HexColour;
  onChange: (colour: HexColour) => void;
}

function ColourDialog({
  label,
  value,
  onChange,
  onClose,
}: ColourFieldProps & { onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('materials');

  function commitText(text: string): string | undefined {
    const colour = parseColourText(text);
    if (!colour) {
      return t('invalidColour');
    }
    onChange(colour);
    return undefined;
  }

  return (
    <Dialog title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {PALETTE_ROWS.map(row => (
          <View key={row[0]} className="flex-row">
            {row.map(colour => (
              <RadioItem
                key={colour}
                label={colour}
                isSelected={colour === value}
                onPress={() => {
                  onChange(colour);
                  onClose();
                }}
                className={`h-12 flex-1 rounded-control border-2 p-0.5 ${colour === value ? 'border-primary' : 'border-transparent'}`}
              >
                <View
                  className="flex-1 rounded-inner border border-border"
                  style={{ backgroundColor: colour }}
                />
              </RadioItem>
            ))}
          </View>
        ))}
      </View>
      <FormSection title={t('colourCode')}>
        <BufferedTextField
          label={t('colourCode')}
          autoCapitalize="characters"
          value={value}
          onCommit={commitText}
        />
      </FormSection>
    </Dialog>
  );
}

export function ColourField(props: ColourFieldProps): React.JSX.Element {
  const { label, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldRow label={label}>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={value}
        onPress={() => setIsOpen(true)}
        className="min-h-[46px] flex-row items-center gap-2 rounded-control border border-border bg-card px-2 active:opacity-60"
      >
        <View
          className="h-7 w-10 rounded-md border border-border"
          style={{ backgroundColor: value }}
        />
        <AppText variant="label" className="grow">
          {value}
        </AppText>
        <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
      </Pressable>
      {isOpen && <ColourDialog {...props} onClose={() => setIsOpen(false)} />}
    </FieldRow>
  );
}
