import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { deleteRecords, type Editor } from '#features/editor/application';
import type { AnnotationStyle, Id } from '#features/model/domain';
import {
  AppText,
  BufferedTextField,
  Button,
  Dialog,
  FieldRow,
  IconButton,
  MAXIMUM_NAME_LENGTH,
} from '#shared/ui';
import { duplicateStyle, updateStyle } from '../application';
import { STYLE_FIELDS_BY_KIND } from '../domain';
import { StyleField } from './StyleField';
import { StylePicture } from './StylePicture';

interface StyleEditorDialogProps {
  editor: Editor;
  annotationStyle: AnnotationStyle;
  /** Receives the duplicate, which is edited next. */
  onSelectStyle: (styleId: Id) => void;
  onClose: () => void;
}

/** Each edit is applied at once, as one undo step. */
export function StyleEditorDialog({
  editor,
  annotationStyle,
  onSelectStyle,
  onClose,
}: StyleEditorDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const { commitField, runCommand } = useCommandRunner(editor);
  const { id, name, kind } = annotationStyle;

  function createDuplicate(): void {
    runCommand(duplicateStyle(id), onSelectStyle);
  }

  function deleteStyle(): void {
    runCommand(deleteRecords([id]), onClose);
  }

  return (
    <Dialog
      title={t('annotations:styleEditor.title')}
      onClose={onClose}
      actions={
        <>
          <View className="grow flex-row gap-2">
            <Button label={t('actions.duplicate')} icon={Copy} onPress={createDuplicate} />
            <IconButton
              label={t('actions.delete')}
              icon={Trash2}
              tone="error"
              onPress={deleteStyle}
            />
          </View>
          <Button variant="primary" label={t('actions.done')} onPress={onClose} />
        </>
      }
    >
      <View className="items-center rounded-card border border-border bg-background p-3">
        <StylePicture annotationStyle={annotationStyle} variant="preview" />
      </View>
      <View className="gap-2">
        <FieldRow variant="dialog" label={t('name')}>
          <BufferedTextField
            key={id}
            label={t('name')}
            maxLength={MAXIMUM_NAME_LENGTH}
            value={name}
            onCommit={text => commitField(updateStyle(id, { name: text.trim() }))}
          />
        </FieldRow>
        {STYLE_FIELDS_BY_KIND[kind].map(field => (
          <StyleField
            key={field}
            annotationStyle={annotationStyle}
            field={field}
            onChange={fields => runCommand(updateStyle(id, fields))}
          />
        ))}
      </View>
      <AppText variant="caption" tone="mutedForeground">
        {t('annotations:styleEditor.hint')}
      </AppText>
    </Dialog>
  );
}
