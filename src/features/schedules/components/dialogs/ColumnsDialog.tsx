import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Dialog, IconButton, SectionLabel, SwitchRow } from '#shared/ui';
import type { SettingsDialogProps } from './SettingsDialogProps';

export function ColumnsDialog({
  schedule,
  fields,
  onChange,
  onClose,
}: SettingsDialogProps): React.JSX.Element {
  const { t } = useTranslation('schedules');
  const { columns } = schedule;
  const shownFields = columns.flatMap(key => fields.find(field => field.key === key) ?? []);
  const otherFields = fields.filter(field => !columns.includes(field.key));
  const omitColumn = (key: string): string[] => columns.filter(column => column !== key);

  function moveColumn(key: string, index: number): void {
    const nextColumns = omitColumn(key);
    nextColumns.splice(index, 0, key);
    onChange({ columns: nextColumns });
  }

  function removeColumn(key: string): void {
    onChange({
      columns: omitColumn(key),
      sort: schedule.sort?.param === key ? null : schedule.sort,
    });
  }

  return (
    <Dialog
      title={t('columns.title')}
      onClose={onClose}
      actions={<Button label={t('common:actions.done')} variant="primary" onPress={onClose} />}
    >
      <View className="rounded-control border border-border">
        {shownFields.map(({ key, label }, index) => (
          <View
            key={key}
            className={`flex-row items-center border-border pl-3 ${index > 0 ? 'border-t' : ''}`}
          >
            <AppText variant="label" className="flex-1">
              {label}
            </AppText>
            <IconButton
              label={t('columns.moveUp', { label })}
              icon={ArrowUp}
              isDisabled={index === 0}
              onPress={() => moveColumn(key, index - 1)}
            />
            <IconButton
              label={t('columns.moveDown', { label })}
              icon={ArrowDown}
              isDisabled={index === shownFields.length - 1}
              onPress={() => moveColumn(key, index + 1)}
            />
            <IconButton
              label={t('columns.remove', { label })}
              icon={X}
              tone="mutedForeground"
              isDisabled={shownFields.length === 1}
              onPress={() => removeColumn(key)}
            />
          </View>
        ))}
      </View>
      <SwitchRow
        label={t('columns.totals')}
        isOn={schedule.hasTotals}
        onChange={hasTotals => onChange({ hasTotals })}
      />
      {otherFields.length > 0 && <SectionLabel>{t('columns.add')}</SectionLabel>}
      <View className="flex-row flex-wrap gap-2">
        {otherFields.map(({ key, label }) => (
          <Button
            key={key}
            label={label}
            icon={Plus}
            onPress={() => onChange({ columns: [...columns, key] })}
          />
        ))}
      </View>
    </Dialog>
  );
}
