import { useTranslation } from 'react-i18next';
import type { AnnotationStyle } from '#features/model/domain';
import { formatNumber } from '#shared/domain/units';
import { FieldRow, Select, SwitchRow, useUnitFormat } from '#shared/ui';
import { STYLE_CHOICES, type StyleGraphics } from '../domain';
import { StylePicture } from './StylePicture';

interface StyleFieldProps {
  annotationStyle: AnnotationStyle;
  field: keyof StyleGraphics;
  onChange: (fields: Partial<StyleGraphics>) => void;
}

/** Each choice is shown as the picture of the style that it would give. */
export function StyleField({
  annotationStyle,
  field,
  onChange,
}: StyleFieldProps): React.JSX.Element {
  const { t } = useTranslation('annotations');
  const format = useUnitFormat();
  const label = t(`styleEditor.${field}`);
  const choices = STYLE_CHOICES[field];
  if (!choices) {
    return (
      <SwitchRow
        label={label}
        tone="mutedForeground"
        isOn={annotationStyle[field] === true}
        onChange={isOn => onChange({ [field]: isOn })}
      />
    );
  }
  return (
    <FieldRow variant="dialog" label={label}>
      <Select<unknown>
        label={label}
        choices={choices.map(({ value, labelKey }) => ({
          value,
          label: labelKey ? t(labelKey) : `${formatNumber(Number(value), 2, format)} mm`,
          preview: <StylePicture annotationStyle={{ ...annotationStyle, [field]: value }} />,
        }))}
        value={annotationStyle[field]}
        onChange={value => onChange({ [field]: value })}
      />
    </FieldRow>
  );
}
