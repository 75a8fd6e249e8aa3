import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { FamilyType } from '#features/model/domain';
import { AppText, useIsPhoneWidth } from '#shared/ui';
import { TypePicture } from '../pictures/TypePicture';
import { FamilyTypeFields } from './FamilyTypeFields';

export function FamilyTypeForm({
  editor,
  type,
}: {
  editor: Editor;
  type: FamilyType;
}): React.JSX.Element {
  const isStacked = useIsPhoneWidth();
  const family = editor.model.getRecord('families', type.familyId);
  return (
    <View className={`gap-5 ${isStacked ? '' : 'flex-row'}`}>
      <View
        className={`justify-center gap-1 rounded-card border border-border bg-background p-3 ${isStacked ? '' : 'flex-[2]'}`}
      >
        <TypePicture
          editor={editor}
          type={type}
          variant="editor"
          className={isStacked ? 'h-36' : 'h-72'}
        />
        <AppText variant="caption" tone="mutedForeground" className="text-center">
          {family.name}
        </AppText>
      </View>
      <View className={isStacked ? '' : 'flex-[3]'}>
        <FamilyTypeFields editor={editor} type={type} />
      </View>
    </View>
  );
}
