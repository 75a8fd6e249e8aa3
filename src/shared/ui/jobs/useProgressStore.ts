import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Holds a progress from 0 to 1. */
export type ProgressStore = StoreApi<number>;

/** A change of the progress renders only the `JobIndicator` that shows it, and not the caller. */
export function useProgressStore(): ProgressStore {
  const [store] = useState(() => createStore<number>(() => 0));
  return store;
}
