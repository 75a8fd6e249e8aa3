import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingCard, useIsPhoneWidth, useUnitFormat } from '#shared/ui';
import { listDigitRows, listFractionKeys, listUnitKeys, type KeypadKey } from '../../domain';
import { useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { KeypadButton } from './KeypadButton';
import { KeypadDisplay } from './KeypadDisplay';

/** Floats in the bottom right corner of its parent while a value is typed. */
export function Keypad(): React.JSX.Element | null {
  const { t } = useTranslation('workspace');
  const { tools } = useWorkspace();
  const format = useUnitFormat();
  const isPhone = useIsPhoneWidth();
  const entry = useToolState(state => state.entry);
  const hasNextValue = useToolState(state => state.values.length > 1);
  if (!entry) {
    return null;
  }

  const fractionKeys = listFractionKeys(entry.label.kind, format);
  const renderKey = (key: KeypadKey): React.JSX.Element => (
    <KeypadButton
      key={key.label}
      label={key.label}
      onPress={() => tools.setEntryText(key.editText(entry.text))}
    />
  );

  return (
    <FloatingCard
      role="group"
      aria-label={t('keypad.title')}
      className={`absolute gap-1 p-2 ${isPhone ? 'inset-x-1 bottom-1' : 'bottom-3 right-3 w-[352px]'}`}
    >
      <KeypadDisplay entry={entry} onClose={tools.cancelInput} />
      {fractionKeys.length > 0 && (
        <View className="flex-row gap-1">{fractionKeys.map(renderKey)}</View>
      )}
      <View className="flex-row gap-1">
        <View className="flex-[3] gap-1">
          {listDigitRows(format).map((row, index) => (
            <View key={index} className="flex-row gap-1">
              {row.map(renderKey)}
            </View>
          ))}
        </View>
        <View className="flex-1 gap-1">
          <KeypadButton
            label={t('keypad.backspace')}
            icon={Delete}
            onPress={() => tools.setEntryText(entry.text.slice(0, -1))}
          />
          {listUnitKeys(entry.label.kind, format).map(renderKey)}
        </View>
        <View className="flex-1 gap-1">
          {hasNextValue && (
            <KeypadButton
              label={t('tools:keys.nextValue')}
              icon={ArrowRightToLine}
              onPress={tools.advanceEntry}
            />
          )}
          <KeypadButton isPrimary label={t('keypad.confirm')} onPress={tools.confirmEntry} />
        </View>
      </View>
    </FloatingCard>
  );
}
