import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '#shared/services';
import { AppText, Button, Dialog, useErrorToast } from '#shared/ui';

/** Opens a bundled licence file, which must be ASCII. */
export function LicenceButton({ assetPath }: { assetPath: string }): React.JSX.Element {
  const { t } = useTranslation('about');
  const { assetStore } = useServices();
  const showError = useErrorToast();
  const [licenceText, setLicenceText] = useState<string>();

  function openLicence(): void {
    assetStore
      .readBytes(assetPath)
      .then(bytes => setLicenceText(Array.from(bytes, code => String.fromCharCode(code)).join('')))
      .catch(showError);
  }

  return (
    <>
      <Button variant="link" label={t('licenceTerms')} onPress={openLicence} />
      {licenceText !== undefined && (
        <Dialog isWide title={t('licenceTerms')} onClose={() => setLicenceText(undefined)}>
          <AppText selectable>{licenceText}</AppText>
        </Dialog>
      )}
    </>
  );
}
