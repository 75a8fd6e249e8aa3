import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '#features/settings';
import { showToast } from '#shared/ui';

/** Returns the handler of stylus contacts. The first one ever turns `stylusOnly` on. */
export function useStylusDetection(): () => void {
  const { t } = useTranslation('workspace');
  const { hasDetectedStylus, stylusOnly } = useSettings();
  const updateSettings = useUpdateSettings();
  return () => {
    if (hasDetectedStylus) {
      return;
    }
    updateSettings({ hasDetectedStylus: true, stylusOnly: true });
    if (!stylusOnly) {
      showToast(t('stylusDetected'));
    }
  };
}
