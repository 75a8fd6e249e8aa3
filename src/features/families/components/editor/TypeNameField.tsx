import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { setParameter, type Editor } from '#features/editor/application';
import type { ElementType } from '#features/model/domain';
import { AppText, BufferedTextField, FieldRow, MAXIMUM_NAME_LENGTH } from '#shared/ui';

/** The name of a type, above the number of elements that an edit of it changes. */
export function TypeNameField({
  editor,
  type,
}: {
  editor: Editor;
  type: ElementType;
}): React.JSX.Element {
  const { t } = useTranslation('families');
  const { commitField } = useCommandRunner(editor);
  const elementCount = editor.model
    .listDependents(type.id)
    .filter(({ table }) => table === 'elements').length;
  return (
    <View className="gap-2">
      <FieldRow variant="stacked" label={t('common:name')}>
        <BufferedTextField
          label={t('common:name')}
          maxLength={MAXIMUM_NAME_LENGTH}
          value={type.name}
          onCommit={name => commitField(setParameter([type.id], 'name', name))}
        />
      </FieldRow>
      {elementCount > 0 && (
        <AppText variant="caption" tone="mutedForeground">
          {t('editor.usage', { count: elementCount })}
        </AppText>
      )}
    </View>
  );
}
