import { useTranslation } from 'react-i18next';
import { DisclosureRow } from '#shared/ui';
import { LIBRARY_CREDITS_ASSET_PATH } from '../domain';
import { useAssetText } from '../hooks/useAssetText';
import { LibrariesDialog } from './LibrariesDialog';

export function LibrariesButton(): React.JSX.Element {
  const { t } = useTranslation('about');
  const { text, loadText, clearText } = useAssetText(LIBRARY_CREDITS_ASSET_PATH);
  return (
    <>
      <DisclosureRow label={t('libraries')} onPress={loadText} />
      {text !== undefined && <LibrariesDialog credits={JSON.parse(text)} onClose={clearText} />}
    </>
  );
}
