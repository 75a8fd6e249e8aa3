import FileBox from 'lucide-react-native/icons/file-box';
import { useTranslation } from 'react-i18next';
import { DistantReferenceCard, ImportReport } from '#features/ifc';
import { TaskProgressDialog, useReferenceImport } from '#features/projects';
import { AppText, Button, Dialog, EmptyState } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

export function ImportIfcDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('ifcFiles');
  const { editor } = useWorkspace();
  const { addedReference, taskProgress, importPickedFile } = useReferenceImport(editor);
  return (
    <Dialog
      title={t('references.title')}
      onClose={onClose}
      actions={
        addedReference && (
          <Button variant="primary" label={t('common:actions.done')} onPress={onClose} />
        )
      }
    >
      {addedReference ? (
        <>
          <AppText>{t('references.added', { name: addedReference.fileName })}</AppText>
          <DistantReferenceCard editor={editor} importId={addedReference.importId} />
          <ImportReport report={addedReference.report} />
        </>
      ) : (
        <EmptyState
          icon={FileBox}
          title={t('references.heading')}
          description={t('references.description')}
          actions={
            <Button variant="primary" label={t('references.choose')} onPress={importPickedFile} />
          }
        />
      )}
      {taskProgress && <TaskProgressDialog {...taskProgress} />}
    </Dialog>
  );
}
