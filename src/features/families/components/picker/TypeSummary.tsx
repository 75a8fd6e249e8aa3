import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { ElementType, LayeredType } from '#features/model/domain';
import { formatUnbrokenLength } from '#shared/domain/units';
import { AppText, Icon, useUnitFormat } from '#shared/ui';
import { useTypeDescriber } from '../../hooks/useTypeDescriber';
import { TypePicture } from '../pictures/TypePicture';

/** The character count up to which the labels of a wall fit on one line, each below its layer. */
const SINGLE_LINE_LABEL_LENGTH = 34;

interface TypeSummaryProps {
  editor: Editor;
  title: string;
  /** Absent for a selection of several types. */
  type: ElementType | undefined;
}

export function TypeSummary({ editor, title, type }: TypeSummaryProps): React.JSX.Element {
  const describeType = useTypeDescriber(editor.model);
  return (
    <View className="gap-2 px-3 pt-2">
      <View className="min-h-11 flex-row items-center gap-3">
        {type?.kind === 'family' && (
          <TypePicture editor={editor} type={type} variant="card" className="mt-1 h-16 w-14" />
        )}
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          {type && (
            <AppText variant="caption" tone="mutedForeground">
              {describeType(type)}
            </AppText>
          )}
        </View>
        <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
      </View>
      {type?.kind === 'layered' && <LayerSummary editor={editor} type={type} />}
    </View>
  );
}

export function CompactTypeSummary({ editor, title, type }: TypeSummaryProps): React.JSX.Element {
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-control border border-border bg-card px-2">
      {type && <TypePicture editor={editor} type={type} variant="card" className="h-7 w-7" />}
      <AppText variant="label" numberOfLines={2} className="shrink grow">
        {title}
      </AppText>
      <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
    </View>
  );
}

function LayerSummary({ editor, type }: { editor: Editor; type: LayeredType }): React.JSX.Element {
  const format = useUnitFormat();
  const labels = type.layers.map(({ materialId, thickness }) => {
    const { name } = editor.model.getRecord('materials', materialId);
    return `${name}\u00A0${formatUnbrokenLength(thickness, format)}`;
  });
  const isAligned = type.category === 'wall' && labels.join('').length <= SINGLE_LINE_LABEL_LENGTH;
  return (
    <View className="gap-1.5">
      <TypePicture editor={editor} type={type} variant="card" className="h-11" />
      {isAligned ? (
        <View className="flex-row flex-wrap justify-around gap-x-1">
          {labels.map((label, index) => (
            <AppText key={index} variant="caption" tone="mutedForeground">
              {label}
            </AppText>
          ))}
        </View>
      ) : (
        <AppText variant="caption" tone="mutedForeground" numberOfLines={3}>
          {labels.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
