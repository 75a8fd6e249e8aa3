import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import type { AnnotationKind, Id } from '#features/model/domain';
import { Button, Select } from '#shared/ui';
import { listAnnotationStyles } from '../domain';
import { StyleEditorDialog } from './StyleEditorDialog';
import { StylePicture } from './StylePicture';

interface StylePickerProps {
  editor: Editor;
  kind: AnnotationKind;
  /** Null for a selection of several styles. */
  styleId: Id | null;
  onChange: (styleId: Id) => void;
}

/** Lists the styles of one kind of annotation with pictures, and opens the style editor. */
export function StylePicker({
  editor,
  kind,
  styleId,
  onChange,
}: StylePickerProps): React.JSX.Element {
  const { t } = useTranslation('annotations');
  const [isEditing, setIsEditing] = useState(false);
  useStore(editor.store, state => state.document.annotationStyles);
  const styles = listAnnotationStyles(editor.model, kind);
  const currentStyle = styles.find(({ id }) => id === styleId);
  return (
    <View>
      <Select
        label={t('style', { count: 1 })}
        placeholder={t('styleEditor.mixed')}
        choices={styles.map(style => ({
          value: style.id,
          label: style.name,
          preview: <StylePicture annotationStyle={style} />,
        }))}
        value={styleId}
        onChange={onChange}
      />
      <View className="-mb-3 flex-row">
        <Button
          variant="link"
          label={t('styleEditor.title')}
          isDisabled={!currentStyle}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && currentStyle && (
        <StyleEditorDialog
          editor={editor}
          annotationStyle={currentStyle}
          onSelectStyle={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
