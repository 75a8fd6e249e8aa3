import { useTranslation } from 'react-i18next';
import { getDecimalUnit, type ParameterKind, type ParameterValue } from '#features/model/domain';
import {
  BufferedTextField,
  LengthField,
  NumberField,
  Select,
  showCommitError,
  useUnitFormat,
  type Choice,
} from '#shared/ui';

interface ParameterInputProps {
  kind: ParameterKind;
  label: string;
  value: ParameterValue | null;
  choices: readonly Choice<string>[];
  placeholder?: string;
  autoFocus?: boolean;
  /** Returns the user's message if the value is refused. */
  onCommit: (value: ParameterValue) => string | undefined;
}

/** The control that edits a parameter of `kind`, without a visible label. */
export function ParameterInput({
  kind,
  value,
  choices,
  ...fieldProps
}: ParameterInputProps): React.JSX.Element {
  const { t } = useTranslation('filters');
  const { units } = useUnitFormat();
  const { label, placeholder, onCommit } = fieldProps;

  function commitChoice(choice: ParameterValue): void {
    showCommitError(onCommit(choice));
  }

  if (kind === 'text') {
    return <BufferedTextField {...fieldProps} value={String(value ?? '')} />;
  }
  if (kind === 'length') {
    return <LengthField {...fieldProps} value={value === null ? null : Number(value)} />;
  }
  if (kind === 'choice' || kind === 'boolean') {
    const booleanChoices = [
      { value: true, label: t('yes') },
      { value: false, label: t('no') },
    ];
    return (
      <Select<ParameterValue>
        label={label}
        placeholder={placeholder}
        choices={kind === 'choice' ? choices : booleanChoices}
        value={value}
        onChange={commitChoice}
      />
    );
  }
  const { symbol, size } = getDecimalUnit(kind, units);
  return (
    <NumberField
      {...fieldProps}
      suffix={symbol}
      value={value === null ? null : Number(value) / size}
      onCommit={number => onCommit(number * size)}
    />
  );
}
