import { View } from 'react-native';
import { TypePicker } from '#features/families';
import type { Category, Id } from '#features/model/domain';
import { AppText } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

interface TypeFieldProps {
  label: string;
  category: Category;
  typeId: Id | null;
  onChange: (typeId: Id) => void;
}

/** Chooses the type of a part of an element, such as the mullions of a curtain wall. */
export function TypeField({ label, ...pickerProps }: TypeFieldProps): React.JSX.Element {
  const { editor } = useWorkspace();
  return (
    <View role="group" aria-label={label} className="gap-1 pb-1">
      <AppText tone="mutedForeground">{label}</AppText>
      <TypePicker isCompact editor={editor} {...pickerProps} />
    </View>
  );
}
