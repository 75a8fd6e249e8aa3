import FileBox from 'lucide-react-native/icons/file-box';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { setPinned } from '#features/editor/application';
import type { RecordOf } from '#features/model/domain';
import { Dialog } from '#shared/ui';
import { useRecordProperties } from '../../hooks/useProperties';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { PropertiesForm } from '../properties/PropertiesForm';
import { BrowserRow } from './BrowserRow';

export function ImportRow({ record }: { record: RecordOf<'imports'> }): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const { editor, store } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const ids = [record.id];
  return (
    <>
      <BrowserRow
        name={record.fileName}
        detail={record.pinned ? t('elements:parameters.pinned') : ''}
        icon={FileBox}
        menuItems={[
          {
            label: t(record.pinned ? 'tools:names.unpin' : 'tools:names.pin'),
            icon: record.pinned ? PinOff : Pin,
            onPress: () => runCommand(setPinned(ids, !record.pinned)),
          },
        ]}
        onOpen={() => setIsDialogOpen(true)}
        onDelete={() => store.setState({ dialog: { type: 'confirmDelete', ids, hostedCount: 0 } })}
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
