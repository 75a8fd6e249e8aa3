import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import PanelRightOpen from 'lucide-react-native/icons/panel-right-open';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, IconButton, useFontScale, useKeyboardHeight } from '#shared/ui';
import { useProperties } from '../../hooks/useProperties';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { PropertiesForm } from './PropertiesForm';

const WIDTH = 312;

export function PropertiesPanel(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { store } = useWorkspace();
  const isOpen = useWorkspaceState(state => state.isPropertiesPanelOpen);
  const togglePanel = (): void => store.setState({ isPropertiesPanelOpen: !isOpen });
  return (
    <View
      role="region"
      aria-label={t('properties.title')}
      className="border-l border-border bg-card pt-1.5"
    >
      {isOpen ? (
        <PanelContent onCollapse={togglePanel} />
      ) : (
        <IconButton
          label={t('properties.show')}
          icon={PanelRightOpen}
          tone="mutedForeground"
          onPress={togglePanel}
        />
      )}
    </View>
  );
}

function PanelContent({ onCollapse }: { onCollapse: () => void }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const properties = useProperties();
  return (
    <View
      className="flex-1"
      style={{ width: WIDTH * useFontScale(), paddingBottom: useKeyboardHeight() }}
    >
      <View className="flex-row items-center pl-4 pr-1">
        <AppText role="heading" variant="heading" numberOfLines={1} className="flex-1">
          {properties.title}
        </AppText>
        <IconButton
          label={t('properties.hide')}
          icon={PanelRightClose}
          tone="mutedForeground"
          onPress={onCollapse}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-6 pt-1">
        <PropertiesForm properties={properties} />
      </ScrollView>
    </View>
  );
}
