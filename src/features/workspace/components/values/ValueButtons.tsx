import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CanvasAnchors } from '#features/canvas';
import { formatValue, type ValueLabel } from '#features/tools/domain';
import { AppText, useUnitFormat } from '#shared/ui';
import { useToolState, useWorkspace } from '../../hooks/WorkspaceContext';

/** The values that sit on the drawing. A child of `DrawingCanvas`. */
export function CanvasValues(): React.JSX.Element {
  const anchors = useToolState(state => state.values).flatMap(label =>
    label.position
      ? { key: label.key, point: label.position, content: <ValueButton label={label} /> }
      : [],
  );
  return <CanvasAnchors anchors={anchors} />;
}

/** The values under the tool's bar, such as an array's count. */
export function BarValues(): React.JSX.Element {
  const labels = useToolState(
    useShallow(state => state.values.filter(label => !label.position || label.isRepeatedInBar)),
  );
  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap gap-x-2">
      {labels.map(label => (
        <ValueButton key={label.key} label={{ ...label, position: null }} />
      ))}
    </View>
  );
}

function ValueButton({ label }: { label: ValueLabel }): React.JSX.Element {
  const { t } = useTranslation();
  const { tools } = useWorkspace();
  const valueText = formatValue(label.kind, label.value, useUnitFormat());
  const fullText = `${t(label.labelKey)} ${valueText}`;
  // Before the second point there is no length to show, so the button says what it is for.
  const isUnset = label.kind === 'length' && label.value === 0;
  const canvasText = isUnset ? t(label.labelKey) : valueText;
  const isPrimary = label.kind !== 'angle';
  return (
    <Pressable
      role="button"
      aria-label={fullText}
      onPress={() => tools.openEntry(label.key)}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <View className={`rounded-inner px-2 py-1 ${isPrimary ? 'bg-primary' : 'bg-accent'}`}>
        <AppText
          variant="label"
          tone={isPrimary ? 'primaryForeground' : 'accentForeground'}
          numberOfLines={1}
        >
          {label.position ? canvasText : fullText}
        </AppText>
      </View>
    </Pressable>
  );
}
