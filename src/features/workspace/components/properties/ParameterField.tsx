import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParameterValue } from '#features/model/domain';
import { translateChoices } from '#features/model/domain';
import {
  AppText,
  BufferedTextField,
  LengthField,
  NumberField,
  Select,
  showToast,
  SwitchRow,
} from '#shared/ui';
import { type ParameterRow } from '../../domain';
import { ComputedValue } from './ComputedValue';
import { TypeField } from './TypeField';

interface ParameterFieldProps {
  row: ParameterRow;
  /** Returns the user's message if the value is refused. */
  onCommit: (value: ParameterValue) => string | undefined;
}

export function ParameterField({ row, onCommit }: ParameterFieldProps): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { parameter, value, isMixed, isTotal } = row;
  const label = t(parameter.labelKey);
  const placeholder = isMixed ? t('properties.mixed') : undefined;
  const isMultiline = parameter.kind === 'text' && parameter.isMultiline;
  const numberProps = {
    label,
    placeholder,
    onCommit,
    value: value === null ? null : Number(value),
  };

  function commitChoice(choice: ParameterValue): void {
    const errorMessage = onCommit(choice);
    if (errorMessage !== undefined) {
      showToast(errorMessage, 'error');
    }
  }

  function renderControl(): React.JSX.Element {
    switch (parameter.setValue && parameter.kind) {
      case 'length':
        return <LengthField {...numberProps} />;
      case 'angle':
        return <NumberField {...numberProps} suffix="°" />;
      case 'percentage':
        return <NumberField {...numberProps} suffix="%" />;
      case 'integer':
        return <NumberField {...numberProps} />;
      case 'text':
        return (
          <BufferedTextField
            multiline={isMultiline}
            selectTextOnFocus={!isMultiline}
            label={label}
            placeholder={placeholder}
            value={String(value ?? '')}
            onCommit={onCommit}
          />
        );
      case 'choice':
        return (
          <Select
            label={label}
            placeholder={placeholder}
            choices={translateChoices(row.choices, t)}
            value={value}
            onChange={commitChoice}
          />
        );
      default:
        return <ComputedValue row={row} label={label} />;
    }
  }

  if (parameter.kind === 'choice' && parameter.typeCategory) {
    return (
      <TypeField
        label={label}
        category={parameter.typeCategory}
        typeId={value === null ? null : String(value)}
        onChange={commitChoice}
      />
    );
  }
  if (isMultiline) {
    return renderControl();
  }
  if (parameter.kind === 'boolean') {
    return (
      <SwitchRow
        label={label}
        description={placeholder}
        tone="mutedForeground"
        isOn={value === true}
        onChange={commitChoice}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <AppText tone="mutedForeground" className="flex-1">
        {isTotal ? t('properties.total', { label }) : label}
      </AppText>
      <View className="w-[54%]">{renderControl()}</View>
    </View>
  );
}
