import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sheetSchema, titleBlockSchema, type Sheet } from '#features/model/domain';
import { MM_PER_INCH } from '#shared/domain/units';
import { FieldRow, SectionLabel, SegmentedControl, Select } from '#shared/ui';
import { PAPER_SIDES, type SheetFormat } from '../domain';
import { TitleBlockCard } from './TitleBlockCard';

const SIZE_CHOICES = sheetSchema.shape.size.options.map(size => ({
  value: size,
  label: size,
  description: formatPaperSides(size),
}));

function formatPaperSides(size: Sheet['size']): string {
  return size.startsWith('ARCH')
    ? PAPER_SIDES[size].map(side => `${Math.round(side / MM_PER_INCH)}"`).join(' × ')
    : `${PAPER_SIDES[size].join(' × ')} mm`;
}

interface SheetFormatFieldsProps {
  format: SheetFormat;
  onChange: (changes: Partial<SheetFormat>) => void;
}

export function SheetFormatFields({ format, onChange }: SheetFormatFieldsProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  return (
    <>
      <View className="gap-2">
        <FieldRow label={t('size')}>
          <Select
            label={t('size')}
            choices={SIZE_CHOICES}
            value={format.size}
            onChange={size => onChange({ size })}
          />
        </FieldRow>
        <SegmentedControl
          label={t('orientation')}
          choices={sheetSchema.shape.orientation.options.map(value => ({
            value,
            label: t(`orientations.${value}`),
          }))}
          value={format.orientation}
          onChange={orientation => onChange({ orientation })}
        />
      </View>
      <View className="gap-2">
        <SectionLabel>{t('titleBlock')}</SectionLabel>
        <View
          role="radiogroup"
          aria-label={t('titleBlock')}
          className="max-w-lg flex-row flex-wrap gap-2"
        >
          {titleBlockSchema.shape.layout.options.map(layout => (
            <TitleBlockCard
              key={layout}
              layout={layout}
              isSelected={layout === format.layout}
              onPress={() => onChange({ layout })}
            />
          ))}
        </View>
      </View>
    </>
  );
}
