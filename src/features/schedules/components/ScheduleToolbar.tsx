import Columns3 from 'lucide-react-native/icons/columns-3';
import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextContext } from '#features/canvas';
import type { ModelReader, Schedule } from '#features/model/domain';
import { AppText, Button, IconButton, NameDialog, useIsPhoneWidth } from '#shared/ui';
import type { ScheduleChanges } from '../application';
import { listScheduleFields } from '../domain';
import { ColumnsDialog } from './dialogs/ColumnsDialog';
import { FilterDialog } from './dialogs/FilterDialog';

interface ScheduleToolbarProps {
  model: ModelReader;
  schedule: Schedule;
  onChange: (changes: ScheduleChanges) => void;
}

export function ScheduleToolbar({
  model,
  schedule,
  onChange,
}: ScheduleToolbarProps): React.JSX.Element {
  const { t } = useTranslation('schedules');
  const text = useTextContext();
  const isPhoneWidth = useIsPhoneWidth();
  const [dialog, setDialog] = useState<'columns' | 'filter' | 'rename'>();
  const closeDialog = (): void => setDialog(undefined);
  const ruleCount = schedule.filter.length;
  const SettingsDialog = dialog === 'columns' ? ColumnsDialog : FilterDialog;

  return (
    <View className="min-h-[63px] flex-row flex-wrap content-center items-center gap-2 border-b border-border bg-card px-3 py-2">
      <Button label={t('columns.title')} icon={Columns3} onPress={() => setDialog('columns')} />
      <Button
        label={ruleCount > 0 ? `${t('filter.title')} (${ruleCount})` : t('filter.title')}
        icon={Funnel}
        variant={ruleCount > 0 ? 'primary' : 'outline'}
        onPress={() => setDialog('filter')}
      />
      <View className="flex-1 items-end">
        {!isPhoneWidth && (
          <AppText variant="caption" tone="mutedForeground">
            {t('hint')}
          </AppText>
        )}
      </View>
      <IconButton
        label={t('common:actions.rename')}
        icon={Pencil}
        onPress={() => setDialog('rename')}
      />
      {(dialog === 'columns' || dialog === 'filter') && (
        <SettingsDialog
          model={model}
          schedule={schedule}
          fields={listScheduleFields(model.selectScope(schedule), schedule.category, text)}
          onChange={onChange}
          onClose={closeDialog}
        />
      )}
      {dialog === 'rename' && (
        <NameDialog
          title={t('common:actions.rename')}
          initialName={schedule.name}
          onSubmit={name => onChange({ name })}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
