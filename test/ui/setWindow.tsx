import { Dimensions, type ScaledSize } from 'react-native';

/** The window of React Native's Jest preset, except that the preset has a `fontScale` of 2. */
const DEFAULT_WINDOW = { width: 750, height: 1334, scale: 2, fontScale: 1 };

/** Call it before rendering. */
export function setWindow(changes: Partial<ScaledSize> = {}): void {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...changes } });
}
