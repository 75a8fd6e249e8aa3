import { useTranslation } from 'react-i18next';
import { formatNumber, parseNumber } from '#shared/domain/units';
import { QuantityField, type QuantityProps } from './QuantityField';
import { useUnitFormat } from './useUnitFormat';

export function NumberField(props: QuantityProps & { suffix?: string }): React.JSX.Element {
  const { t } = useTranslation();
  const format = useUnitFormat();
  return (
    <QuantityField
      {...props}
      formatValue={value => formatNumber(value, 2, format)}
      parseText={parseNumber}
      invalidTextMessage={t('errors.invalidNumber')}
    />
  );
}
