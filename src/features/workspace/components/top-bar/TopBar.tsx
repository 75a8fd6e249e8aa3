import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListTree from 'lucide-react-native/icons/list-tree';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SaveStatus } from '#features/projects';
import { AppText, Button, IconButton, useIsCompactLayout, useIsPhoneWidth } from '#shared/ui';
import { useExportRequest } from '../../hooks/useExportRequest';
import { useLiveModel, useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { LayoutModeControl } from './LayoutModeControl';
import { OverflowMenu } from './OverflowMenu';
import { ScopeControls } from './ScopeControls';
import { ViewSwitcher } from './ViewSwitcher';

export function TopBar(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const { tools, store } = useWorkspace();
  const requestExport = useExportRequest();
  const canUndo = useToolState(state => state.canUndo);
  const canRedo = useToolState(state => state.canRedo);
  const isCompact = useIsCompactLayout();
  const isPhone = useIsPhoneWidth();

  return (
    <View
      className={`flex-row items-center border-b border-border bg-card py-1.5 ${isPhone ? 'px-1' : 'gap-2 px-3'}`}
    >
      <IconButton label={t('common:actions.back')} icon={ChevronLeft} onPress={navigation.goBack} />
      {isPhone ? <SaveStatus isFailureOnly /> : <ProjectTitle />}
      <IconButton
        label={t('browser.title')}
        icon={ListTree}
        onPress={() => store.setState(state => ({ isBrowserOpen: !state.isBrowserOpen }))}
      />
      <ViewSwitcher />
      {!isCompact && <LayoutModeControl />}
      <View className="grow" />
      <ScopeControls />
      <IconButton
        label={t('tools:keys.undo')}
        icon={Undo2}
        isDisabled={!canUndo}
        onPress={tools.undo}
      />
      <IconButton
        label={t('tools:keys.redo')}
        icon={Redo2}
        isDisabled={!canRedo}
        onPress={tools.redo}
      />
      {!isPhone && (
        <Button variant="primary" label={t('export')} icon={Share} onPress={requestExport} />
      )}
      <OverflowMenu />
    </View>
  );
}

function ProjectTitle(): React.JSX.Element {
  return (
    <View className="min-w-28 max-w-48 shrink lg:max-w-28 xl:max-w-48">
      <AppText variant="strong" numberOfLines={1}>
        {useLiveModel().getProject().name}
      </AppText>
      <SaveStatus />
    </View>
  );
}
