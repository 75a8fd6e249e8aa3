import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatValue, type ValueEntry } from '#features/tools/domain';
import { formatLengthWithSymbol } from '#shared/domain/units';
import { AppText, IconButton, useUnitFormat } from '#shared/ui';

interface KeypadDisplayProps {
  entry: ValueEntry;
  onClose: () => void;
}

/** Shows the typed text and, before it is committed, the length that it means. */
export function KeypadDisplay({
  entry: { label, text, value, error },
  onClose,
}: KeypadDisplayProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useUnitFormat();
  return (
    <View className="pl-2">
      {error !== null && (
        <AppText role="alert" variant="caption" tone="error" className="py-1">
          {error}
        </AppText>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="caption" tone="mutedForeground" numberOfLines={1}>
            {t(label.labelKey)}
          </AppText>
          <AppText
            aria-live="polite"
            variant="heading"
            tone={text === '' ? 'mutedForeground' : 'foreground'}
            numberOfLines={1}
          >
            {text === '' ? formatValue(label.kind, label.value, format) : text}
          </AppText>
        </View>
        {label.kind === 'length' && value !== undefined && (
          <AppText
            variant="label"
            tone="link"
          >{`= ${formatLengthWithSymbol(value, format)}`}</AppText>
        )}
        <IconButton label={t('actions.close')} icon={X} tone="mutedForeground" onPress={onClose} />
      </View>
    </View>
  );
}
