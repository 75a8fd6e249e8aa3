import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { DrawingCanvasHandle } from '#features/canvas';
import type { Id, Sheet } from '#features/model/domain';
import { isPointInBounds2, scale2, type Point2 } from '#shared/domain/geometry';
import type { ContentHandlers } from '../components/ContentRow';
import type { DragState } from '../components/DraggedContent';
import { getPaperBounds, SHEET_SCALE } from '../domain';

interface ContentDrag {
  /** For the view that the canvas fills. */
  readonly areaRef: RefObject<View | null>;
  readonly canvasRef: RefObject<DrawingCanvasHandle | null>;
  readonly dragStore: StoreApi<DragState>;
  readonly handlers: ContentHandlers;
}

/** Follows a drag from the list of views. A drop beside the paper places nothing. */
export function useContentDrag(
  sheet: Sheet,
  placeContent: (id: Id, centre?: Point2) => void,
): ContentDrag {
  const areaRef = useRef<View>(null);
  const canvasRef = useRef<DrawingCanvasHandle>(null);
  const [dragStore] = useState(() => createStore<DragState>(() => ({})));

  function locatePointer(
    { x, y }: Point2,
    onLocated: (position: Point2, isOnCanvas: boolean) => void,
  ): void {
    areaRef.current?.measureInWindow((left, top, width, height) => {
      const position = { x: x - left, y: y - top };
      onLocated(
        position,
        isPointInBounds2(position, { minX: 0, minY: 0, maxX: width, maxY: height }),
      );
    });
  }

  function dropContent(id: Id, position: Point2): void {
    const viewPoint = canvasRef.current?.getViewPoint(position);
    const paperPoint = viewPoint && scale2(viewPoint, 1 / SHEET_SCALE);
    if (paperPoint && isPointInBounds2(paperPoint, getPaperBounds(sheet))) {
      placeContent(id, paperPoint);
    }
  }

  const handlers: ContentHandlers = {
    onPress: content => placeContent(content.id),
    onDrag: (content, windowPosition) =>
      locatePointer(windowPosition, position =>
        dragStore.setState({ drag: { content, position } }),
      ),
    onDrop: (content, windowPosition, isCancelled) =>
      locatePointer(windowPosition, (position, isOnCanvas) => {
        dragStore.setState({ drag: undefined });
        if (isOnCanvas && !isCancelled) {
          dropContent(content.id, position);
        }
      }),
  };
  return { areaRef, canvasRef, dragStore, handlers };
}
