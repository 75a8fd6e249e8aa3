import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText, Icon, Menu, useIsCompactLayout } from '#shared/ui';
import { getActiveViewId, openView } from '../../application';
import { useViewGroups } from '../../hooks/useViewGroups';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { VIEW_ICONS } from '../icons/viewIcons';

export function ViewSwitcher(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor, store } = useWorkspace();
  const views = useViewGroups().flatMap(group => group.views);
  const activeView = editor.model.getRecord('views', useWorkspaceState(getActiveViewId));
  const isCompact = useIsCompactLayout();

  return (
    <Menu
      items={views.map(view => ({
        label: view.name,
        icon: VIEW_ICONS[view.kind],
        isChecked: view.id === activeView.id,
        onPress: () => openView(store, editor.model, view.id),
      }))}
      renderTrigger={openMenu => (
        <Pressable
          role="combobox"
          aria-label={t('openView')}
          aria-valuetext={activeView.name}
          onPress={openMenu}
          className="min-h-11 max-w-72 flex-row items-center gap-2 rounded-control border border-border px-3 active:opacity-60"
        >
          {!isCompact && <Icon icon={VIEW_ICONS[activeView.kind]} size={16} />}
          <AppText variant="label" numberOfLines={1} className="shrink">
            {activeView.name}
          </AppText>
          {!isCompact && (
            <AppText tone="mutedForeground" numberOfLines={1}>
              {t(`viewKinds.${activeView.kind}`, { count: 1 })}
            </AppText>
          )}
          <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
        </Pressable>
      )}
    />
  );
}
