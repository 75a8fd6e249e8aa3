import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FilterRule } from '#features/model/domain';
import { FilterRuleEditor, ScopeFields } from '#features/views';
import { createFilterRule } from '#features/views/domain';
import { AppText, Button, Dialog, IconButton } from '#shared/ui';
import type { SettingsDialogProps } from './SettingsDialogProps';

export function FilterDialog({
  model,
  schedule,
  fields,
  onChange,
  onClose,
}: SettingsDialogProps): React.JSX.Element {
  const { t } = useTranslation('schedules');
  const rules = schedule.filter;

  function replaceRule(ruleIndex: number, nextRule: FilterRule): void {
    // A field commits its pending text when it unmounts, which must not restore a removed rule.
    const currentRules = model.findRecord('schedules', schedule.id)?.filter;
    if (currentRules?.length === rules.length) {
      onChange({
        filter: currentRules.map((rule, index) => (index === ruleIndex ? nextRule : rule)),
      });
    }
  }

  return (
    <Dialog
      isWide
      title={t('filter.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('filter.add')}
            icon={Plus}
            onPress={() => onChange({ filter: [...rules, createFilterRule(fields[0])] })}
          />
          <Button label={t('common:actions.done')} variant="primary" onPress={onClose} />
        </>
      }
    >
      <ScopeFields records={model} scope={schedule} onChange={onChange} />
      <AppText tone="mutedForeground">{t('filter.description')}</AppText>
      {rules.map((rule, ruleIndex) => (
        <View
          key={`${ruleIndex}/${rule.param}`}
          className="flex-row gap-1 rounded-card border border-border bg-background py-2 pl-2 pr-1"
        >
          <View className="flex-1">
            <FilterRuleEditor
              rule={rule}
              fields={fields}
              onChange={nextRule => replaceRule(ruleIndex, nextRule)}
            />
          </View>
          <IconButton
            label={t('filter.remove')}
            icon={Trash2}
            tone="mutedForeground"
            onPress={() =>
              onChange({ filter: rules.filter((_rule, index) => index !== ruleIndex) })
            }
          />
        </View>
      ))}
    </Dialog>
  );
}
