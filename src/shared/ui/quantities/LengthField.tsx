import { useTranslation } from 'react-i18next';
import { formatLength, getLengthSymbol, parseLength } from '#shared/domain/units';
import { QuantityField, type QuantityProps } from './QuantityField';
import { useUnitFormat } from './useUnitFormat';

const EXAMPLE_LENGTH_MM = 2540;

/** Edits a length in mm, in the units of the open project. */
export function LengthField(props: QuantityProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useUnitFormat();
  return (
    <QuantityField
      {...props}
      suffix={getLengthSymbol(format)}
      formatValue={value => formatLength(value, format)}
      parseText={text => parseLength(text, format)}
      invalidTextMessage={t('errors.invalidLength', {
        example: formatLength(EXAMPLE_LENGTH_MM, format),
      })}
    />
  );
}
