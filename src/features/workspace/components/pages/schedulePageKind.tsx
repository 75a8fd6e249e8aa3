import Table2 from 'lucide-react-native/icons/table-2';
import { useCallback } from 'react';
import { TypePicker } from '#features/families';
import type { Id } from '#features/model/domain';
import { NewScheduleDialog, ScheduleEditor } from '#features/schedules';
import { duplicateSchedule } from '#features/schedules/application';
import { listSchedules, scheduleDefinition } from '#features/schedules/domain';
import { locateInPlan, openView } from '../../application';
import { useLiveModel, useWorkspace } from '../../hooks/WorkspaceContext';
import type { PageKind } from './PageKind';

function SchedulePage({ pageId }: { pageId: Id }): React.ReactNode {
  const { editor, store, canvasRef } = useWorkspace();
  const schedule = useLiveModel().findRecord('schedules', pageId);

  const showElement = useCallback(
    (elementId: Id) => {
      const { viewId, bounds } = locateInPlan(editor.model, elementId);
      canvasRef.current?.zoomToBounds(viewId, bounds);
      openView(store, editor.model, viewId);
      editor.setSelection([elementId]);
    },
    [editor, store, canvasRef],
  );

  return (
    schedule && (
      <ScheduleEditor
        editor={editor}
        schedule={schedule}
        TypePicker={TypePicker}
        onShowElement={showElement}
        onClose={() => store.setState({ pageId: undefined })}
      />
    )
  );
}

export const schedulePageKind: PageKind = {
  table: 'schedules',
  labelKey: scheduleDefinition.labelKey,
  addLabelKey: 'schedules:new',
  icon: Table2,
  PageEditor: SchedulePage,
  CreationDialog: NewScheduleDialog,
  listPages: records => listSchedules(records).map(({ id, name }) => ({ id, name, detail: '' })),
  duplicatePage: duplicateSchedule,
};
