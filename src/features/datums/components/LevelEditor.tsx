import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmDialog } from '#shared/ui';
import type { DatumRowModel } from '../hooks/useDatumRowFactory';
import type { LevelEditorModel } from '../hooks/useLevelEditor';
import { DatumHeader, DatumRow } from './DatumTable';

/** The part above the rows. The dialog renders those as they scroll into view. */
export function LevelEditor({ model }: { model: LevelEditorModel }): React.JSX.Element {
  const { t } = useTranslation('datums');
  const { levelToDelete, addLevel, deleteLevel, closeConfirmation } = model;
  return (
    <>
      <Button label={t('editor.addLevel')} icon={Plus} onPress={addLevel} />
      <DatumHeader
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

export function LevelEditorRow({ row }: { row: DatumRowModel }): React.JSX.Element {
  const { t } = useTranslation('datums');
  return (
    <View className="pt-2">
      <DatumRow
        row={row}
        coordinateLabel={t('parameters.elevation')}
        spacingLabel={t('editor.storeyHeight')}
      />
    </View>
  );
}
