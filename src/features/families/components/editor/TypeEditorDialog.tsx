import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  BufferedTextField,
  Button,
  Dialog,
  IconButton,
  MAXIMUM_NAME_LENGTH,
  SectionLabel,
} from '#shared/ui';
import { useTypeEditor, type TypeEditorOptions } from '../../hooks/useTypeEditor';
import { FamilyTypeForm } from './FamilyTypeForm';
import { LayeredTypeForm } from './LayeredTypeForm';

/** Each edit is applied at once, as one undo step. */
export function TypeEditorDialog(props: TypeEditorOptions): React.JSX.Element {
  const { editor, type, onClose } = props;
  const { t } = useTranslation('families');
  const { elementCount, commitName, duplicateEditedType, deleteEditedType } = useTypeEditor(props);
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
        <View className="gap-2">
          <SectionLabel>{t('common:name')}</SectionLabel>
          <BufferedTextField
            label={t('common:name')}
            maxLength={MAXIMUM_NAME_LENGTH}
            value={type.name}
            onCommit={commitName}
          />
          {elementCount > 0 && (
            <AppText variant="caption" tone="mutedForeground">
              {t('editor.usage', { count: elementCount })}
            </AppText>
          )}
        </View>
        {type.kind === 'layered' ? (
          <LayeredTypeForm editor={editor} type={type} />
        ) : (
          <FamilyTypeForm editor={editor} type={type} />
        )}
      </View>
    </Dialog>
  );
}
