import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../controls';
import { Menu, type MenuItem } from './Menu';

interface RowMenuProps {
  rowName: string;
  items: readonly MenuItem[];
}

/** The actions of a table row. */
export function RowMenu({ rowName, items }: RowMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="w-11">
      <Menu
        items={items}
        renderTrigger={openMenu => (
          <IconButton
            label={`${rowName}: ${t('actions.more')}`}
            icon={Ellipsis}
            tone="mutedForeground"
            onPress={openMenu}
          />
        )}
      />
    </View>
  );
}
