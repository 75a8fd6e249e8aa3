import { useEffect, useRef } from 'react';
import { useStableCallback } from '#features/canvas';
import type { Camera } from '#features/model/domain';
import type { SceneSession } from '../application';

/** Each wheel event is a gesture of its own, so a report waits until they have stopped. */
const REPORT_DELAY_MS = 250;

/** Returns a function of constant identity that schedules one call of `onCameraChange`. */
export function useCameraReport(
  session: SceneSession | undefined,
  onCameraChange: ((camera: Camera) => void) | undefined,
): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportCamera = useStableCallback(() => {
    if (session) {
      onCameraChange?.(session.camera.getCamera());
    }
  });

  useEffect(() => () => clearTimeout(timer.current), []);

  return useStableCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(reportCamera, REPORT_DELAY_MS);
  });
}
