import { createContext, useContext, useEffect, useId, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The ids of the mounted overlays that have the same parent overlay, oldest first. */
type OverlayQueue = StoreApi<{ ids: readonly string[] }>;

export function createOverlayQueue(): OverlayQueue {
  return createStore<{ ids: readonly string[] }>(() => ({ ids: [] }));
}

const rootQueue = createOverlayQueue();

export const OverlayQueueContext = createContext(rootQueue);

export function hasOpenOverlay(): boolean {
  return rootQueue.getState().ids.length > 0;
}

/** iOS cannot present a modal, picker or share sheet in the frame that dismisses another. */
export function runAfterOverlayCloses(action: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => action()));
}

/**
 * Returns false until the overlay's older siblings have closed. An iOS view controller presents
 * only one modal, and React Native never retries a second one.
 */
export function useCanPresentOverlay(): boolean {
  const queue = useContext(OverlayQueueContext);
  const id = useId();
  const isFirst = useStore(queue, ({ ids }) => ids.length === 0 || ids[0] === id);
  const [canPresent, setCanPresent] = useState(isFirst);

  useEffect(() => {
    queue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => queue.setState(({ ids }) => ({ ids: ids.filter(otherId => otherId !== id) }));
  }, [queue, id]);

  useEffect(() => {
    if (isFirst && !canPresent) {
      runAfterOverlayCloses(() => setCanPresent(true));
    }
  }, [isFirst, canPresent]);

  return canPresent;
}
