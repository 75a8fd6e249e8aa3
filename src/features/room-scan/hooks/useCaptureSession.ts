import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from '#features/canvas';
import type { DepthScanner } from '#shared/application/ports';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { CaptureSession } from '../application';

/** Returns a session that follows the app into the background, and frees the camera at unmount. */
export function useCaptureSession(scanner: DepthScanner): CaptureSession {
  const { keyValueStore } = useServices();
  const showError = useStableCallback(useErrorToast());
  const [session] = useState(() => new CaptureSession(scanner, keyValueStore, showError));

  useEffect(() => {
    session.checkPermission().catch(showError);
    session.loadLastScan().catch(showError);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        session.interruptCapture('background');
      } else if (appState === 'active') {
        session.checkPermission().catch(showError);
      }
    });
    return () => {
      subscription.remove();
      scanner.cancel();
    };
  }, [session, scanner, showError]);

  return session;
}
