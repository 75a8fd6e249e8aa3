import { Dialog, DisclosureRow } from '#shared/ui';
import { useAssetText } from '../hooks/useAssetText';
import { LicenceText } from './LicenceText';

interface LicenceButtonProps {
  label: string;
  assetPath: string;
}

export function LicenceButton({ label, assetPath }: LicenceButtonProps): React.JSX.Element {
  const { text, loadText, clearText } = useAssetText(assetPath);
  return (
    <>
      <DisclosureRow label={label} onPress={loadText} />
      {text !== undefined && (
        <Dialog isFullSize title={label} onClose={clearText}>
          <LicenceText text={text} />
        </Dialog>
      )}
    </>
  );
}
