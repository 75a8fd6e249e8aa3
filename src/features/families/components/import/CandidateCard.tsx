import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { FamilyType } from '#features/model/domain';
import type { TaskQueue } from '#shared/application/jobs';
import { AppText, Icon, useIsShortWindow } from '#shared/ui';
import { useTypeDescriber } from '../../hooks/useTypeDescriber';
import { TypeAxonometric } from '../library/TypeAxonometric';

interface CandidateCardProps {
  editor: Editor;
  type: FamilyType;
  taskQueue: TaskQueue;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CandidateCard({
  editor,
  type,
  taskQueue,
  isChecked,
  onChange,
}: CandidateCardProps): React.JSX.Element {
  const pictureClass = useIsShortWindow() ? 'h-28' : 'aspect-[3/2] w-full';
  const describeType = useTypeDescriber(editor.model);
  return (
    <Pressable
      role="checkbox"
      aria-label={type.name}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={`grow gap-1 rounded-card border bg-background p-2.5 active:opacity-60 ${isChecked ? 'border-primary' : 'border-border'}`}
    >
      <TypeAxonometric editor={editor} type={type} taskQueue={taskQueue} className={pictureClass} />
      <AppText variant="captionStrong" numberOfLines={2} className="text-center">
        {type.name}
      </AppText>
      <AppText variant="caption" tone="mutedForeground" className="text-center">
        {describeType(type)}
      </AppText>
      <View pointerEvents="none" className="absolute right-2 top-2">
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          tone={isChecked ? 'link' : 'mutedForeground'}
        />
      </View>
    </Pressable>
  );
}
