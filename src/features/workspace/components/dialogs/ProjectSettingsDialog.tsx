import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '#shared/ui';
import { useRecordProperties } from '../../hooks/useProperties';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { PropertiesForm } from '../properties/PropertiesForm';

/** Each edit is applied at once, as one undo step. */
export function ProjectSettingsDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const properties = useRecordProperties([editor.model.getProject().id]);
  return (
    <Dialog
      title={properties.title}
      onClose={onClose}
      actions={<Button variant="primary" label={t('actions.done')} onPress={onClose} />}
    >
      <PropertiesForm properties={properties} />
    </Dialog>
  );
}
