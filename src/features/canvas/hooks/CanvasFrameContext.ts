import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Insets, Size, Viewport } from '../domain';

/** What maps view coordinates to the screen. */
export interface CanvasFrame {
  readonly viewport: SharedValue<Viewport>;
  readonly size: Size;
  readonly insets: Insets;
}

export const CanvasFrameContext = createContext<CanvasFrame | undefined>(undefined);

export function useCanvasFrame(): CanvasFrame {
  const frame = useContext(CanvasFrameContext);
  if (!frame) {
    throw new Error('useCanvasFrame requires a DrawingCanvas ancestor');
  }
  return frame;
}
