import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { FamilyType } from '#features/model/domain';
import type { TaskQueue } from '#shared/application/jobs';
import { useTypeAxonometric } from '../../hooks/useTypeAxonometric';

interface TypeAxonometricProps {
  editor: Editor;
  type: FamilyType;
  taskQueue: TaskQueue;
  /** Sets the size. */
  className: string;
}

export function TypeAxonometric({
  editor,
  type,
  taskQueue,
  className,
}: TypeAxonometricProps): React.JSX.Element {
  const displayList = useTypeAxonometric(editor, type, taskQueue);
  return (
    <View className={className}>
      {displayList && <DisplayListPicture displayList={displayList} />}
    </View>
  );
}
