import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { createRecordChoice } from '#features/model/domain';
import { createTaskQueue } from '#shared/application/jobs';
import { Button, IconButton, useIsTypingInShortWindow } from '#shared/ui';
import { deleteType } from '../../application';
import type { LibrarySelection } from '../../hooks/useComponentLibrary';
import { FamilyTypeFields } from '../editor/FamilyTypeFields';
import { TypeNameField } from '../editor/TypeNameField';
import { TypePicture } from '../pictures/TypePicture';
import { ChoiceChips } from './ChoiceChips';
import { TypeAxonometric } from './TypeAxonometric';

interface LibraryDetailsProps {
  selection: LibrarySelection;
  isInProject: boolean;
}

/** The pictures, types and form of one family. Each edit is applied at once, as one undo step. */
export function LibraryDetails({ selection, isInProject }: LibraryDetailsProps): React.JSX.Element {
  const { entry, type, editor } = selection;
  const { t } = useTranslation('components');
  const { runCommand } = useCommandRunner(editor);
  const shouldHideActions = useIsTypingInShortWindow();
  const [taskQueue] = useState(createTaskQueue);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-5 pb-4">
        <View className="flex-row items-center gap-4 rounded-card border border-border bg-background p-3">
          <TypeAxonometric
            key={entry.key}
            editor={editor}
            type={type}
            taskQueue={taskQueue}
            className="h-40 flex-[2]"
          />
          <TypePicture editor={editor} type={type} variant="thumbnail" className="h-28 flex-1" />
        </View>
        <ChoiceChips
          label={t('families:type', { count: entry.types.length })}
          choices={entry.types
            .map(createRecordChoice)
            .sort((a, b) => a.label.localeCompare(b.label))}
          value={type.id}
          onChange={selection.selectType}
        />
        <View key={type.id} className="gap-4">
          <TypeNameField editor={editor} type={type} />
          <FamilyTypeFields editor={editor} type={type} />
        </View>
      </ScrollView>
      <View
        className={`flex-row flex-wrap gap-2 border-t border-border px-5 py-3 ${shouldHideActions ? 'hidden' : ''}`}
      >
        <Button label={t('library.newType')} icon={Plus} onPress={selection.addType} />
        {isInProject && (
          <IconButton
            label={t('common:actions.delete')}
            icon={Trash2}
            tone="error"
            onPress={() => runCommand(deleteType(type.id))}
          />
        )}
        <View className="grow">
          <Button variant="primary" label={t('library.place')} onPress={selection.placeType} />
        </View>
      </View>
    </>
  );
}
