import { useTranslation } from 'react-i18next';
import { translateChoices, type ParameterValue } from '#features/model/domain';
import { ParameterInput } from '#features/views';
import { BufferedTextField, FieldRow, showCommitError, SwitchRow } from '#shared/ui';
import type { ParameterRow } from '../../domain';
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

  function commitChoice(choice: ParameterValue): void {
    showCommitError(onCommit(choice));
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
  if (parameter.kind === 'text' && parameter.isMultiline) {
    return (
      <BufferedTextField
        multiline
        selectTextOnFocus={false}
        label={label}
        placeholder={placeholder}
        value={String(value ?? '')}
        onCommit={onCommit}
      />
    );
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
    <FieldRow label={isTotal ? t('properties.total', { label }) : label}>
      {parameter.setValue && !row.controllerName ? (
        <ParameterInput
          kind={parameter.kind}
          label={label}
          placeholder={placeholder}
          value={value}
          choices={translateChoices(row.choices, t)}
          onCommit={onCommit}
        />
      ) : (
        <ComputedValue row={row} label={label} />
      )}
    </FieldRow>
  );
}
