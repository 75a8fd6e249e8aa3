import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { setPinned } from '#features/editor/application';
import { isUnderlay, type RecordOf } from '#features/model/domain';
import { Dialog } from '#shared/ui';
import { showUnderlay } from '../../hooks/showUnderlay';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import { useRecordProperties } from '../../hooks/useProperties';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { IMPORT_ICONS } from '../icons/importIcons';
import { PropertiesForm } from '../properties/PropertiesForm';
import { BrowserRow } from './BrowserRow';

export function ImportRow({ record }: { record: RecordOf<'imports'> }): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const workspace = useWorkspace();
  const { runCommand } = useCommandRunner(workspace.editor);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const requestDeletion = useDeletionRequest();
  return (
    <>
      <BrowserRow
        name={record.fileName}
        detail={record.pinned ? t('elements:parameters.pinned') : ''}
        icon={IMPORT_ICONS[record.kind]}
        menuItems={[
          {
            label: t(record.pinned ? 'tools:names.unpin' : 'tools:names.pin'),
            icon: record.pinned ? PinOff : Pin,
            onPress: () => runCommand(setPinned([record.id], !record.pinned)),
          },
        ]}
        onOpen={() =>
          isUnderlay(record) ? showUnderlay(workspace, record.id) : setIsDialogOpen(true)
        }
        onDelete={() => requestDeletion(record.id)}
      />
      {isDialogOpen && <ImportDialog record={record} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function ImportDialog({
  record,
  onClose,
}: {
  record: RecordOf<'imports'>;
  onClose: () => void;
}): React.JSX.Element {
  const properties = useRecordProperties([record.id]);
  return (
    <Dialog title={record.fileName} onClose={onClose}>
      <PropertiesForm properties={properties} />
    </Dialog>
  );
}
