import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText, Icon, Menu, useIsCompactLayout } from '#shared/ui';
import { getActiveViewId, openPage, openView } from '../../application';
import { useOpenPage, usePageGroups } from '../../hooks/usePageGroups';
import { useViewGroups } from '../../hooks/useViewGroups';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { VIEW_ICONS } from '../icons/viewIcons';

export function ViewSwitcher(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor, store } = useWorkspace();
  const views = useViewGroups().flatMap(group => group.views);
  const activeView = editor.model.getRecord('views', useWorkspaceState(getActiveViewId));
  const pages = usePageGroups().flatMap(group => group.pages);
  const activePage = useOpenPage();
  const isCompact = useIsCompactLayout();
  const { id: activeId, name } = activePage ?? activeView;
  const { icon, labelKey } = activePage?.pageKind ?? {
    icon: VIEW_ICONS[activeView.kind],
    labelKey: `viewKinds.${activeView.kind}`,
  };

  return (
    <Menu
      items={[
        ...views.map((view, index) => ({
          label: view.name,
          icon: VIEW_ICONS[view.kind],
          isGroupStart: view.kind !== views[index - 1]?.kind,
          isChecked: view.id === activeId,
          onPress: () => openView(store, editor.model, view.id),
        })),
        ...pages.map((page, index) => ({
          label: page.name,
          icon: page.pageKind.icon,
          isGroupStart: page.pageKind !== pages[index - 1]?.pageKind,
          isChecked: page.id === activeId,
          onPress: () => openPage(store, page.id),
        })),
      ]}
      renderTrigger={openMenu => (
        <Pressable
          role="combobox"
          aria-label={t('openView')}
          aria-valuetext={name}
          onPress={openMenu}
          className="min-h-11 max-w-72 flex-row items-center gap-2 rounded-control border border-border px-3 active:opacity-60"
        >
          {!isCompact && <Icon icon={icon} size={16} />}
          <AppText variant="label" numberOfLines={1} className="shrink">
            {name}
          </AppText>
          <AppText tone="mutedForeground" numberOfLines={1} className="hidden 2xl:flex">
            {t(labelKey, { count: 1 })}
          </AppText>
          <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
        </Pressable>
      )}
    />
  );
}
