import Funnel from 'lucide-react-native/icons/funnel';
import Table2 from 'lucide-react-native/icons/table-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { Id, Schedule } from '#features/model/domain';
import { Button, EmptyState, JobIndicator, useKeyboardHeight } from '#shared/ui';
import { useScheduleEditor } from '../hooks/useScheduleEditor';
import { CellEditBar, type TypePickerComponent } from './CellEditBar';
import { ScheduleToolbar } from './ScheduleToolbar';
import { TableView } from './table/TableView';

interface ScheduleEditorProps {
  editor: Editor;
  schedule: Schedule;
  /** Passed in, because this feature must not import `families`. */
  TypePicker: TypePickerComponent;
  /** Must be stable, or every visible row renders again after each edit. */
  onShowElement: (elementId: Id) => void;
  /** Cancels a schedule that takes long to open. */
  onClose: () => void;
}

export function ScheduleEditor({
  editor,
  schedule,
  TypePicker,
  onShowElement,
  onClose,
}: ScheduleEditorProps): React.JSX.Element {
  const { t } = useTranslation('schedules');
  const keyboardHeight = useKeyboardHeight();
  const { table, progressStore, activeCell, activateCell, changeSchedule, toggleSort } =
    useScheduleEditor(editor, schedule);

  function renderContent(): React.JSX.Element {
    if (!table) {
      return (
        <View className="flex-1 items-center justify-center p-4">
          <JobIndicator label={schedule.name} progressStore={progressStore} onCancel={onClose} />
        </View>
      );
    }
    if (table.rows.length > 0) {
      return (
        <TableView
          schedule={schedule}
          table={table}
          activeCell={activeCell}
          onActivateCell={activateCell}
          onToggleSort={toggleSort}
          onShowElement={onShowElement}
        />
      );
    }
    return schedule.filter.length > 0 ? (
      <EmptyState
        icon={Funnel}
        title={t('filter.noMatch')}
        description={t('filter.description')}
        actions={
          <Button label={t('filter.clear')} onPress={() => changeSchedule({ filter: [] })} />
        }
      />
    ) : (
      <EmptyState icon={Table2} title={t('empty.title')} description={t('empty.description')} />
    );
  }

  return (
    <View className="flex-1" style={{ paddingBottom: keyboardHeight }}>
      {activeCell ? (
        <CellEditBar
          editor={editor}
          cell={activeCell}
          TypePicker={TypePicker}
          onActivateCell={activateCell}
        />
      ) : (
        <ScheduleToolbar model={editor.model} schedule={schedule} onChange={changeSchedule} />
      )}
      {renderContent()}
    </View>
  );
}
