import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, IconButton } from '#shared/ui';
import { useTypeEditor, type TypeEditorOptions } from '../../hooks/useTypeEditor';
import { FamilyTypeForm } from './FamilyTypeForm';
import { LayeredTypeForm } from './LayeredTypeForm';
import { TypeNameField } from './TypeNameField';

/** Each edit is applied at once, as one undo step. */
export function TypeEditorDialog(props: TypeEditorOptions): React.JSX.Element {
  const { editor, type, onClose } = props;
  const { t } = useTranslation('families');
  const { duplicateEditedType, deleteEditedType } = useTypeEditor(props);
  return (
    <Dialog
      isWide
      title={t('editor.title')}
      onClose={onClose}
      actions={
        <>
          <View className="grow flex-row gap-2">
            <Button
              label={t('common:actions.duplicate')}
              icon={Copy}
              onPress={duplicateEditedType}
            />
            <IconButton
              label={t('common:actions.delete')}
              icon={Trash2}
              tone="error"
              onPress={deleteEditedType}
            />
          </View>
          <Button variant="primary" label={t('common:actions.done')} onPress={onClose} />
        </>
      }
    >
      <View key={type.id} className="gap-4">
        <TypeNameField editor={editor} type={type} />
        {type.kind === 'layered' ? (
          <LayeredTypeForm editor={editor} type={type} />
        ) : (
          <FamilyTypeForm editor={editor} type={type} />
        )}
      </View>
    </Dialog>
  );
}
