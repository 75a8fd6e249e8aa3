import { useCallback, useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import type { Bounds2 } from '#shared/domain/geometry';
import { fitViewport, quantizeZoom, type Insets, type Size, type Viewport } from '../domain';
import { useStableCallback } from './useStableCallback';

const VIEWPORT_BEFORE_LAYOUT: Viewport = { centreX: 0, centreY: 0, mmPerPoint: 20 };

interface ViewportOptions {
  readonly viewKey: string;
  readonly bounds: Bounds2;
  readonly size: Size;
  readonly insets: Insets;
  readonly savedViewports: Map<string, Viewport> | undefined;
}

export interface ViewportController {
  readonly viewport: SharedValue<Viewport>;
  /** `mmPerPoint` for the JS thread. During a pinch it changes once per zoom step. */
  readonly zoomStore: StoreApi<number>;
  /** Remembers the viewport for the current view. */
  readonly saveViewport: (viewport: Viewport) => void;
  readonly zoomToFit: () => void;
  readonly zoomToBounds: (viewKey: string, bounds: Bounds2) => void;
}

/** A view stays fitted to its drawing until a viewport is saved for it. */
export function useViewport(options: ViewportOptions): ViewportController {
  const { viewKey, bounds, size, insets } = options;
  const [ownViewports] = useState(() => new Map<string, Viewport>());
  const savedViewports = options.savedViewports ?? ownViewports;
  const viewport = useSharedValue(VIEWPORT_BEFORE_LAYOUT);
  const [zoomStore] = useState(() => createStore(() => VIEWPORT_BEFORE_LAYOUT.mmPerPoint));

  const setZoom = useCallback((mmPerPoint: number) => zoomStore.setState(mmPerPoint), [zoomStore]);

  const showViewport = useCallback(
    (nextViewport: Viewport) => {
      viewport.set(nextViewport);
      setZoom(nextViewport.mmPerPoint);
    },
    [viewport, setZoom],
  );

  const saveViewport = useStableCallback((nextViewport: Viewport) => {
    savedViewports.set(viewKey, nextViewport);
    setZoom(nextViewport.mmPerPoint);
  });

  const fitBounds = useStableCallback((targetBounds: Bounds2) => {
    const fittedViewport = fitViewport(targetBounds, size, insets);
    showViewport(fittedViewport);
    saveViewport(fittedViewport);
  });
  const zoomToFit = useStableCallback(() => fitBounds(bounds));

  const [zoomRequest, setZoomRequest] = useState<Pick<ViewportOptions, 'viewKey' | 'bounds'>>();
  const zoomToBounds = useStableCallback((targetViewKey: string, targetBounds: Bounds2) =>
    setZoomRequest({ viewKey: targetViewKey, bounds: targetBounds }),
  );

  // A request waits for its view, and for the layout of a canvas that was hidden.
  useEffect(() => {
    if (zoomRequest?.viewKey === viewKey && size.width > 0 && size.height > 0) {
      fitBounds(zoomRequest.bounds);
      setZoomRequest(undefined);
    }
  }, [zoomRequest, viewKey, size, fitBounds]);

  useEffect(() => {
    const savedViewport = savedViewports.get(viewKey);
    if (savedViewport) {
      showViewport(savedViewport);
    }
  }, [savedViewports, viewKey, showViewport]);

  useEffect(() => {
    if (!savedViewports.has(viewKey) && size.width > 0 && size.height > 0) {
      showViewport(fitViewport(bounds, size, insets));
    }
  }, [savedViewports, viewKey, bounds, size, insets, showViewport]);

  useAnimatedReaction(
    () => quantizeZoom(viewport.get().mmPerPoint),
    (zoomStep, previousZoomStep) => {
      if (previousZoomStep !== null && zoomStep !== previousZoomStep) {
        scheduleOnRN(setZoom, viewport.get().mmPerPoint);
      }
    },
  );

  return { viewport, zoomStore, saveViewport, zoomToFit, zoomToBounds };
}
