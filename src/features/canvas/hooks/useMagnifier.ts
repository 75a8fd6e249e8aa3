import { useMemo } from 'react';
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';
import type { Point2 } from '#shared/domain/geometry';
import type { Contact } from '../domain';

/** A tap or the start of a pinch is shorter than this, and shows no magnifier. */
const APPEARANCE_DELAY_MS = 180;
const APPEARANCE_DURATION_MS = 100;

export interface MagnifierState {
  readonly fingerPosition: SharedValue<Point2>;
  /** From 0, which is hidden, to 1. */
  readonly visibility: SharedValue<number>;
  /** A worklet. */
  readonly trackContact: (contact: Contact) => void;
}

export function useMagnifier(): MagnifierState {
  const fingerPosition = useSharedValue<Point2>({ x: 0, y: 0 });
  const visibility = useSharedValue(0);

  return useMemo(() => {
    function trackContact({ kind, phase, position }: Contact): void {
      'worklet';
      if (kind !== 'finger') {
        return;
      }
      fingerPosition.set(position);
      if (phase === 'down') {
        const appearance = withTiming(1, { duration: APPEARANCE_DURATION_MS });
        visibility.set(withDelay(APPEARANCE_DELAY_MS, appearance));
      } else if (phase !== 'move') {
        visibility.set(0);
      }
    }
    return { fingerPosition, visibility, trackContact };
  }, [fingerPosition, visibility]);
}
