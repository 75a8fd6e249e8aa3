import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { deleteRecords } from '#features/editor/application';
import { isUnderlay, type Id, type RecordEntry, type TableName } from '#features/model/domain';
import { ConfirmDialog } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

const MESSAGE_KEYS: Partial<Record<TableName, string>> = {
  imports: 'meshes:reference.deletion',
  levels: 'deletion.level',
  schedules: 'schedules:deletion',
  sheets: 'sheets:deletion',
};

function findRecordName(entry: RecordEntry): string | undefined {
  if (entry.table === 'imports') {
    return entry.record.fileName;
  }
  return 'name' in entry.record ? entry.record.name : undefined;
}

interface DeleteDialogProps {
  ids: readonly Id[];
  hostedCount: number;
  onClose: () => void;
}

export function DeleteDialog({ ids, hostedCount, onClose }: DeleteDialogProps): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const entry = ids.length === 1 ? editor.model.locateRecord(ids[0]) : undefined;
  const name = entry && findRecordName(entry);
  const messageKey =
    entry?.table === 'imports' && isUnderlay(entry.record)
      ? 'underlays:deletion'
      : ((entry && MESSAGE_KEYS[entry.table]) ?? 'deletion.view');
  return (
    <ConfirmDialog
      title={name ? t('deletion.namedTitle', { name }) : t('deletion.title')}
      message={hostedCount > 0 ? t('deletion.hosted', { count: hostedCount }) : t(messageKey)}
      confirmLabel={t('common:actions.delete')}
      onConfirm={() => runCommand(deleteRecords(ids))}
      onClose={onClose}
    />
  );
}
