import FileBox from 'lucide-react-native/icons/file-box';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { setPinned } from '#features/editor/application';
import type { RecordOf } from '#features/model/domain';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { BrowserRow } from './BrowserRow';

export function ImportRow({ record }: { record: RecordOf<'imports'> }): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const { editor, store } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const ids = [record.id];
  return (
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
      onOpen={() => {
        editor.setSelection(ids);
        store.setState({ isBrowserOpen: false, dialog: { type: 'properties' } });
      }}
      onDelete={() => store.setState({ dialog: { type: 'confirmDelete', ids, hostedCount: 0 } })}
    />
  );
}
