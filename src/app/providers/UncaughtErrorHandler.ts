import { useEffect } from 'react';
import { useErrorToast } from '#shared/ui';

/**
 * A release build ends the process when an event handler or a timer throws. A failed transaction
 * has been rolled back by then, so the document is intact and the user can continue.
 */
export function UncaughtErrorHandler(): null {
  const showError = useErrorToast();
  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(showError);
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [showError]);
  return null;
}
