import { useCallback, useEffect, useImperativeHandle, useMemo } from 'react';
import type { PropsWithChildren, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { DisplayList } from '#shared/domain/display-list';
import { EMPTY_BOUNDS, type Point2, type Bounds2 } from '#shared/domain/geometry';
import { convertToViewPoint, NO_INSETS } from '../domain';
import type { Contact, Insets, PointerInput, Viewport } from '../domain';
import { CanvasFrameContext } from '../hooks/CanvasFrameContext';
import { useCanvasPictures, type OverlayStore } from '../hooks/useCanvasPictures';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useMagnifier } from '../hooks/useMagnifier';
import { usePointerGestures } from '../hooks/usePointerGestures';
import { useStableCallback } from '../hooks/useStableCallback';
import { useViewport } from '../hooks/useViewport';
import { useViewportNavigation } from '../hooks/useViewportNavigation';
import { CanvasLayers } from './CanvasLayers';

export interface DrawingCanvasHandle {
  zoomToFit(): void;
  /** The view need not be the current one: it then opens at `bounds`. */
  zoomToBounds(viewKey: string, bounds: Bounds2): void;
  /** `position` is in screen points from the top left corner of the canvas. */
  getViewPoint(position: Point2): Point2;
}

interface DrawingCanvasProps extends PropsWithChildren {
  ref?: Ref<DrawingCanvasHandle>;
  /** Each key has its own viewport. It fits the drawing until the user first touches the view. */
  viewKey: string;
  /** Receives the viewports by `viewKey`, so that they outlive this component. */
  savedViewports?: Map<string, Viewport>;
  displayList: DisplayList | undefined;
  /** What a fitted viewport shows. The default is the whole of `displayList`. */
  fittedBounds?: Bounds2;
  overlayStore: OverlayStore;
  isStylusOnly: boolean;
  insets?: Partial<Insets>;
  onPointerInput: (input: PointerInput) => void;
  /** Called on mount, once per zoom step of a pinch, and with the exact value after a zoom. */
  onZoomChange?: (mmPerPoint: number) => void;
  onUndo?: () => void;
  onRedo?: () => void;
  onStylusContact?: () => void;
  onSecondaryClick?: (click: { point: Point2; mmPerPoint: number; windowPosition: Point2 }) => void;
}

/** Fills its parent. `children` are `CanvasAnchors` elements. */
export function DrawingCanvas(props: DrawingCanvasProps): React.JSX.Element {
  const { viewKey, savedViewports, displayList } = props;
  const { t } = useTranslation('canvas');
  const [size, handleLayout] = useLayoutSize();
  const { top, right, bottom, left } = { ...NO_INSETS, ...props.insets };
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const bounds = props.fittedBounds ?? displayList?.bounds ?? EMPTY_BOUNDS;
  const controller = useViewport({ viewKey, savedViewports, bounds, size, insets });
  const { viewport, zoomStore, zoomToFit, zoomToBounds } = controller;
  const frame = useMemo(() => ({ viewport, size, insets }), [viewport, size, insets]);
  const pictures = useCanvasPictures(displayList, props.overlayStore, zoomStore);
  const magnifier = useMagnifier();
  const onPointerInput = useStableCallback(props.onPointerInput);
  const onZoomChange = useStableCallback(props.onZoomChange);

  useImperativeHandle(
    props.ref,
    () => ({
      zoomToFit,
      zoomToBounds,
      getViewPoint: position => convertToViewPoint(position, viewport.get(), size),
    }),
    [zoomToFit, zoomToBounds, viewport, size],
  );

  useEffect(() => {
    onZoomChange(zoomStore.getState());
    return zoomStore.subscribe(mmPerPoint => onZoomChange(mmPerPoint));
  }, [zoomStore, onZoomChange]);

  const onContact = useCallback(
    (contact: Contact) => {
      'worklet';
      const { phase, kind, position } = contact;
      const point = convertToViewPoint(position, viewport.get(), size);
      magnifier.trackContact(contact);
      scheduleOnRN(onPointerInput, { phase, kind, point, mmPerPoint: viewport.get().mmPerPoint });
    },
    [magnifier, onPointerInput, size, viewport],
  );

  const gesture = usePointerGestures({
    ...useViewportNavigation(controller, size),
    navigatingKinds: props.isStylusOnly ? ['finger'] : [],
    onContact,
    onUndo: props.onUndo,
    onRedo: props.onRedo,
    onStylusContact: props.onStylusContact,
    onSecondaryClick: ({ position, windowPosition }) => {
      const point = convertToViewPoint(position, viewport.get(), size);
      props.onSecondaryClick?.({ point, mmPerPoint: viewport.get().mmPerPoint, windowPosition });
    },
  });

  return (
    <CanvasFrameContext value={frame}>
      <View
        className={`flex-1 overflow-hidden ${displayList?.isWholePage ? 'bg-border' : 'bg-paper'}`}
      >
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('drawingArea')}
            collapsable={false}
            className="flex-1"
            onLayout={handleLayout}
          >
            {size.width > 0 && <CanvasLayers {...pictures} magnifier={magnifier} />}
          </View>
        </GestureDetector>
        {props.children}
      </View>
    </CanvasFrameContext>
  );
}
