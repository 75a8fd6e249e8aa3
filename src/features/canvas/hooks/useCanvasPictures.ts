import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';
import type { DisplayList, Primitive } from '#shared/domain/display-list';
import { useErrorToast } from '#shared/ui';
import { CanvasRecorder } from '../infrastructure';
import { usePaintResources } from './usePaintResources';
import { useSharedPicture } from './useSharedPicture';
import { useStableCallback } from './useStableCallback';

/** The stroke widths, dashes and text sizes of both lists are in screen points. */
export interface OverlayStore {
  getState(): { readonly overlay: readonly Primitive[]; readonly highlight?: readonly Primitive[] };
  subscribe(listener: () => void): () => void;
}

/** Both pictures are in view coordinates. */
export interface CanvasPictures {
  readonly drawing: SharedValue<SkPicture>;
  readonly overlay: SharedValue<SkPicture>;
}

/** A change in either store updates the pictures without a React render. */
export function useCanvasPictures(
  displayList: DisplayList | undefined,
  overlayStore: OverlayStore,
  zoomStore: StoreApi<number>,
): CanvasPictures {
  const onError = useStableCallback(useErrorToast());
  const resources = usePaintResources(onError);
  const [drawing, onDrawingPicture] = useSharedPicture();
  const [overlay, onOverlayPicture] = useSharedPicture();
  const recorderRef = useRef<CanvasRecorder>(undefined);

  useEffect(() => {
    const recorder = new CanvasRecorder(resources, { onDrawingPicture, onOverlayPicture, onError });
    recorderRef.current = recorder;
    return () => recorder.dispose();
  }, [resources, onDrawingPicture, onOverlayPicture, onError]);

  useEffect(() => {
    function updateContent(): void {
      recorderRef.current?.setContent({
        displayList,
        overlay: overlayStore.getState().overlay,
        highlight: overlayStore.getState().highlight,
        mmPerPoint: zoomStore.getState(),
      });
    }
    updateContent();
    const subscriptions = [overlayStore, zoomStore].map(store => store.subscribe(updateContent));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
    // A change of `resources` replaces the recorder, which then needs the content again.
  }, [displayList, overlayStore, zoomStore, resources]);

  return { drawing, overlay };
}
