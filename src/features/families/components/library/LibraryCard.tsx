import { Pressable, View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { TaskQueue } from '#shared/application/jobs';
import { AppText } from '#shared/ui';
import type { LibraryEntry } from '../../domain';
import { TypeAxonometric } from './TypeAxonometric';

interface LibraryCardProps {
  editor: Editor;
  entry: LibraryEntry;
  taskQueue: TaskQueue;
  isSelected: boolean;
  onPress: () => void;
}

export function LibraryCard({
  editor,
  entry,
  taskQueue,
  isSelected,
  onPress,
}: LibraryCardProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={entry.family.name}
      aria-selected={isSelected}
      onPress={onPress}
      className="grow gap-2 rounded-card bg-background p-2.5 active:opacity-60"
    >
      <TypeAxonometric
        editor={editor}
        type={entry.types[0]}
        taskQueue={taskQueue}
        className="h-[88px]"
      />
      <AppText variant="captionStrong" numberOfLines={2} className="text-center">
        {entry.family.name}
      </AppText>
      <View
        pointerEvents="none"
        className={`absolute inset-0 rounded-card ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
      />
    </Pressable>
  );
}
