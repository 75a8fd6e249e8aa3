import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Editor } from '#features/editor/application';
import { Button, ConfirmDialog } from '#shared/ui';
import { useLevelEditor } from '../hooks/useLevelEditor';
import { DatumTable } from './DatumTable';

export function LevelEditor({ editor }: { editor: Editor }): React.JSX.Element {
  const { t } = useTranslation('datums');
  const { rows, levelToDelete, addLevel, deleteLevel, closeConfirmation } = useLevelEditor(editor);
  return (
    <>
      <Button label={t('editor.addLevel')} icon={Plus} onPress={addLevel} />
      <DatumTable
        rows={rows}
        nameLabel={t('common:name')}
        coordinateLabel={t('parameters.elevation')}
        spacingLabel={t('editor.storeyHeight')}
      />
      {levelToDelete && (
        <ConfirmDialog
          title={t('editor.deleteLevelTitle', { name: levelToDelete.name })}
          message={t('editor.deleteLevelMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => deleteLevel(levelToDelete)}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
