import { useStore, type StoreApi } from 'zustand';
import type { Point2 } from '#shared/domain/geometry';
import { AppText, FloatingCard, Icon } from '#shared/ui';
import type { SheetContent } from './ContentRow';

/** From the pointer to the top left corner of the card, so that the hand does not cover it. */
const CARD_OFFSET = { x: -60, y: -52 };

/** `position` is in screen points from the top left corner of the sheet editor. */
export type DragState = { readonly drag?: { content: SheetContent; position: Point2 } };

export function DraggedContent({ dragStore }: { dragStore: StoreApi<DragState> }): React.ReactNode {
  const { drag } = useStore(dragStore);
  return (
    drag && (
      <FloatingCard
        pointerEvents="none"
        className="absolute min-h-11 flex-row items-center gap-2 px-3"
        style={{ left: drag.position.x + CARD_OFFSET.x, top: drag.position.y + CARD_OFFSET.y }}
      >
        <Icon icon={drag.content.icon} tone="link" size={18} />
        <AppText variant="label" numberOfLines={1}>
          {drag.content.name}
        </AppText>
      </FloatingCard>
    )
  );
}
