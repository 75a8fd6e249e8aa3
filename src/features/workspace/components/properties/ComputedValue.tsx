import { useTranslation } from 'react-i18next';
import { translateChoices } from '#features/model/domain';
import { ControlledValue } from '#features/views';
import {
  formatAngle,
  formatArea,
  formatLengthWithSymbol,
  formatVolume,
  type UnitFormat,
} from '#shared/domain/units';
import { AppText, useIsSingleColumn, useUnitFormat } from '#shared/ui';
import type { ParameterRow } from '../../domain';

const FORMATTERS: Partial<
  Record<ParameterRow['parameter']['kind'], (value: number, format: UnitFormat) => string>
> = {
  length: formatLengthWithSymbol,
  area: formatArea,
  volume: formatVolume,
  angle: formatAngle,
};

export function ComputedValue({
  row: { parameter, value, isMixed, choices, controllerName },
  label,
}: {
  row: ParameterRow;
  label: string;
}): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const isSingleColumn = useIsSingleColumn();
  const format = useUnitFormat();
  const emptyLabelKey = isMixed ? 'properties.mixed' : (parameter.emptyLabelKey ?? 'common:none');
  const choice = translateChoices(choices, t).find(candidate => candidate.value === value);
  const text =
    value === null
      ? t(emptyLabelKey)
      : (FORMATTERS[parameter.kind]?.(Number(value), format) ?? choice?.label ?? String(value));
  if (controllerName) {
    return <ControlledValue text={text} controllerName={controllerName} />;
  }
  return (
    <AppText
      aria-label={`${label} ${text}`}
      className={isSingleColumn ? 'pb-2' : 'py-2 text-right'}
    >
      {text}
    </AppText>
  );
}
