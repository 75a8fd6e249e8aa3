import Funnel from 'lucide-react-native/icons/funnel';
import Table2 from 'lucide-react-native/icons/table-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { Id, Schedule } from '#features/model/domain';
import { Button, EmptyState, useKeyboardHeight, useThemeColours } from '#shared/ui';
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
}

export function ScheduleEditor({
  editor,
  schedule,
  TypePicker,
  onShowElement,
}: ScheduleEditorProps): React.JSX.Element {
  const { t } = useTranslation('schedules');
  const colours = useThemeColours();
  const keyboardHeight = useKeyboardHeight();
  const { table, activeCell, activateCell, changeSchedule, toggleSort } = useScheduleEditor(
    editor,
    schedule,
  );

  function renderContent(): React.JSX.Element {
    if (!table) {
      return (
        <ActivityIndicator aria-label={schedule.name} color={colours.primary} className="flex-1" />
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
