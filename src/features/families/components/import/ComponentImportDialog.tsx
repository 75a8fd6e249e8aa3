import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { ImportedFamily } from '#features/elements/domain';
import type { ComponentFamily } from '#features/model/domain';
import type { FileEntry } from '#shared/application/ports';
import { AppText, Button, Dialog, EmptyState, ProgressBar, useErrorTranslator } from '#shared/ui';
import { addImportedFamilies } from '../../application';
import { useComponentImport } from '../../hooks/useComponentImport';
import { ComponentChoices } from './ComponentChoices';

interface ComponentImportDialogProps {
  editor: Editor;
  file: FileEntry;
  onImport: (firstFamily: ComponentFamily) => void;
  onClose: () => void;
}

export function ComponentImportDialog({
  editor,
  file,
  onImport,
  onClose,
}: ComponentImportDialogProps): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const getErrorMessage = useErrorTranslator();
  const { runCommand } = useCommandRunner(editor);
  const { progress, preview, error } = useComponentImport(editor, file);

  function addFamilies(families: readonly ImportedFamily[]): void {
    runCommand(addImportedFamilies(families), () => {
      onImport(families[0].family);
      onClose();
    });
  }

  function renderContent(): React.JSX.Element {
    if (preview && preview.candidates.length > 0) {
      return <ComponentChoices fileName={file.name} preview={preview} onAdd={addFamilies} />;
    }
    if (preview || error) {
      return (
        <EmptyState
          icon={FileX}
          title={file.name}
          description={error ? getErrorMessage(error) : t('import.empty')}
          actions={<Button label={t('common:actions.back')} onPress={onClose} />}
        />
      );
    }
    const label = t('import.reading', { name: file.name });
    return (
      <View className="w-full max-w-md flex-1 justify-center gap-4 self-center px-5">
        <AppText className="text-center">{label}</AppText>
        <ProgressBar label={label} progress={progress} />
        <Button label={t('common:actions.cancel')} onPress={onClose} />
      </View>
    );
  }

  return (
    <Dialog isFullSize title={t('import.title')} onClose={onClose}>
      {renderContent()}
    </Dialog>
  );
}
