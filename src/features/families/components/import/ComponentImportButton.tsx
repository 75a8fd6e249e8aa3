import Import from 'lucide-react-native/icons/import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '#features/editor/application';
import type { ComponentFamily } from '#features/model/domain';
import type { FileEntry } from '#shared/application/ports';
import { useServices } from '#shared/services';
import { Button, useErrorToast, useIsTypingInShortWindow } from '#shared/ui';
import { ComponentImportDialog } from './ComponentImportDialog';

interface ComponentImportButtonProps {
  editor: Editor;
  onImport: (firstFamily: ComponentFamily) => void;
}

export function ComponentImportButton(props: ComponentImportButtonProps): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const { documentPicker } = useServices();
  const showError = useErrorToast();
  const [file, setFile] = useState<FileEntry>();
  // The library's search results need its height. Its dialog stays, since that has a field too.
  const isHidden = useIsTypingInShortWindow();
  return (
    <>
      {!isHidden && (
        <Button
          label={t('import.title')}
          icon={Import}
          onPress={() => {
            documentPicker.pickFile().then(setFile, showError);
          }}
        />
      )}
      {file && <ComponentImportDialog {...props} file={file} onClose={() => setFile(undefined)} />}
    </>
  );
}
