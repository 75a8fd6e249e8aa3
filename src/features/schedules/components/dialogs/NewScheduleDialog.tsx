import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { Button, Dialog, SegmentedControl } from '#shared/ui';
import { createSchedule } from '../../application';
import { SCHEDULE_CATEGORIES } from '../../domain';

interface NewScheduleDialogProps {
  editor: Editor;
  onCreated: (scheduleId: Id) => void;
  onClose: () => void;
}

export function NewScheduleDialog({
  editor,
  onCreated,
  onClose,
}: NewScheduleDialogProps): React.JSX.Element {
  const { t } = useTranslation('schedules');
  const { runCommand } = useCommandRunner(editor);
  const [category, setCategory] = useState(SCHEDULE_CATEGORIES[0]);

  function addSchedule(): void {
    runCommand(createSchedule(category, t), onCreated);
  }

  return (
    <Dialog
      title={t('new')}
      onClose={onClose}
      actions={<Button label={t('common:actions.add')} variant="primary" onPress={addSchedule} />}
    >
      <SegmentedControl
        isGrid
        label={t('category')}
        choices={SCHEDULE_CATEGORIES.map(value => ({ value, label: t(`names.${value}`) }))}
        value={category}
        onChange={setCategory}
      />
    </Dialog>
  );
}
