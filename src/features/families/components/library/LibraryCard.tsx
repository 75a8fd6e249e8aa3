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
  /** A row with a small picture, for the little height that a keyboard leaves. */
  isCompact: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function LibraryCard({
  editor,
  entry,
  taskQueue,
  isCompact,
  isSelected,
  onPress,
}: LibraryCardProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={entry.family.name}
      aria-selected={isSelected}
      onPress={onPress}
      className={`grow gap-2 rounded-card bg-background active:opacity-60 ${isCompact ? 'flex-row items-center px-2 py-1' : 'p-2.5'}`}
    >
      <TypeAxonometric
        editor={editor}
        type={entry.types[0]}
        taskQueue={taskQueue}
        className={isCompact ? 'h-9 w-9' : 'h-[88px]'}
      />
      <AppText
        variant="captionStrong"
        numberOfLines={2}
        className={isCompact ? 'flex-1' : 'text-center'}
      >
        {entry.family.name}
      </AppText>
      <View
        pointerEvents="none"
        className={`absolute inset-0 rounded-card ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
      />
    </Pressable>
  );
}
