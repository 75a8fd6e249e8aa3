import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type { Id } from '#features/model/domain';
import type { Point2 } from '#shared/domain/geometry';
import { AppText, Icon } from '#shared/ui';

/** In screen points. */
const DRAG_THRESHOLD = 6;

/** A view or schedule that a sheet can show. */
export interface SheetContent {
  readonly id: Id;
  readonly name: string;
  readonly icon: LucideIcon;
}

/** Positions are in window coordinates. */
export interface ContentHandlers {
  onPress(content: SheetContent): void;
  onDrag(content: SheetContent, position: Point2): void;
  onDrop(content: SheetContent, position: Point2, isCancelled: boolean): void;
}

interface ContentRowProps {
  content: SheetContent;
  isPlaced: boolean;
  /** The number of a sheet that already shows it. */
  sheetNumber: string | undefined;
  handlers: ContentHandlers;
}

/** A vertical drag scrolls the list, except from the grip. */
export function ContentRow({
  content,
  isPlaced,
  sheetNumber,
  handlers,
}: ContentRowProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const hasDraggedRef = useRef(false);
  const createDragConfig = (activation: PanGestureConfig): PanGestureConfig => ({
    ...activation,
    enabled: !isPlaced,
    disableReanimated: true,
    onBegin: () => {
      hasDraggedRef.current = false;
    },
    onActivate: () => {
      hasDraggedRef.current = true;
    },
    onUpdate: ({ absoluteX, absoluteY }) =>
      handlers.onDrag(content, { x: absoluteX, y: absoluteY }),
    onDeactivate: ({ absoluteX, absoluteY, canceled }) =>
      handlers.onDrop(content, { x: absoluteX, y: absoluteY }, canceled),
  });
  const rowGesture = usePanGesture(
    createDragConfig({
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    }),
  );
  const gripGesture = usePanGesture(createDragConfig({ minDistance: 0 }));

  /** The row captures the pointer, so the end of a drag can arrive as a press too. */
  function handlePress(): void {
    if (isPlaced || !hasDraggedRef.current) {
      handlers.onPress(content);
    }
    hasDraggedRef.current = false;
  }

  return (
    <View className="select-none flex-row">
      <GestureDetector gesture={rowGesture} touchAction="pan-y">
        <Pressable
          role="button"
          aria-label={t(isPlaced ? 'select' : 'place', { name: content.name })}
          onPress={handlePress}
          className="min-h-11 flex-1 flex-row items-center gap-3 pl-2 active:opacity-60"
        >
          <Icon icon={content.icon} tone="mutedForeground" size={18} />
          <AppText variant="label" numberOfLines={2} className="flex-1 py-1">
            {content.name}
          </AppText>
          <AppText variant="caption" tone="mutedForeground">
            {isPlaced ? '' : sheetNumber}
          </AppText>
        </Pressable>
      </GestureDetector>
      <GestureDetector gesture={gripGesture}>
        <View aria-hidden collapsable={false} className="w-11 items-center justify-center">
          <Icon
            icon={isPlaced ? Check : GripVertical}
            tone={isPlaced ? 'link' : 'mutedForeground'}
            size={18}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
