import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '#shared/ui';
import type { ProjectSession } from '../application';

/** Tells the user once what became of the edits that an earlier session did not save. */
export function useRecoveryNotice({ recoveryOutcome }: ProjectSession): void {
  const { t } = useTranslation('files');
  const isShown = useRef(false);

  useEffect(() => {
    if (recoveryOutcome && !isShown.current) {
      isShown.current = true;
      showToast(
        t(`recovery.${recoveryOutcome}`),
        recoveryOutcome === 'restored' ? 'info' : 'error',
      );
    }
  }, [recoveryOutcome, t]);
}
