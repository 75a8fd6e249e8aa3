import { Dialog } from '#shared/ui';
import { useProperties } from '../../hooks/useProperties';
import { PropertiesForm } from './PropertiesForm';

export function PropertiesDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const properties = useProperties();
  return (
    <Dialog title={properties.title} onClose={onClose}>
      <PropertiesForm properties={properties} />
    </Dialog>
  );
}
