import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import GitFork from 'lucide-react-native/icons/git-fork';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import { listPhaseChoices } from '#features/elements/domain';
import { useEditedOption } from '#features/views';
import { updateView } from '#features/views/application';
import { AppText, Icon, Menu, useLayoutWidth, type Choice, type MenuItem } from '#shared/ui';
import { getActiveViewId } from '../../application';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';

const MINIMUM_LAYOUT_WIDTH = 1180;

/** In a narrower window, phases and design options are reached through the overflow menu. */
export function ScopeControls(): React.JSX.Element | null {
  const { t } = useTranslation('phases');
  const { editor, store } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const viewId = useWorkspaceState(getActiveViewId);
  const isPageOpen = useWorkspaceState(state => state.pageId !== undefined);
  const editedOption = useEditedOption(editor, viewId);
  const phaseId = useStore(editor.store, state => state.document.views.get(viewId)?.phaseId);
  useStore(editor.store, state => state.document.phases);
  if (useLayoutWidth() < MINIMUM_LAYOUT_WIDTH || isPageOpen) {
    return null;
  }
  return (
    <>
      <ScopeMenu
        label={t('phase', { count: 1 })}
        icon={Clock}
        choices={listPhaseChoices(editor.model)}
        value={phaseId}
        onChange={id => runCommand(updateView(viewId, { phaseId: id }))}
        editItem={{
          label: t('phases.manage'),
          onPress: () => store.setState({ dialog: { type: 'phases' } }),
        }}
      />
      <ScopeMenu
        label={t('parameters.designOption')}
        icon={GitFork}
        {...editedOption}
        editItem={{
          label: t('options.manage'),
          onPress: () => store.setState({ dialog: { type: 'designOptions' } }),
        }}
      />
    </>
  );
}

interface ScopeMenuProps<Value> {
  label: string;
  icon: LucideIcon;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  editItem: MenuItem;
}

function ScopeMenu<Value>({
  label,
  icon,
  choices,
  value,
  onChange,
  editItem,
}: ScopeMenuProps<Value>): React.JSX.Element {
  const text = choices.find(choice => choice.value === value)?.label;
  const items = choices.map(choice => ({
    ...choice,
    isChecked: choice.value === value,
    onPress: () => onChange(choice.value),
  }));
  return (
    <View className="shrink-0">
      <Menu
        items={[...items, { ...editItem, icon: Pencil, isGroupStart: true }]}
        renderTrigger={openMenu => (
          <Pressable
            role="combobox"
            aria-label={label}
            aria-valuetext={text}
            onPress={openMenu}
            className="min-h-11 max-w-36 xl:max-w-60 flex-row items-center gap-2 rounded-control border border-border px-3 active:opacity-60"
          >
            <Icon icon={icon} tone="mutedForeground" size={16} />
            <AppText tone="mutedForeground" className="hidden 2xl:flex">
              {label}
            </AppText>
            <AppText variant="label" numberOfLines={1} className="shrink">
              {text}
            </AppText>
            <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
          </Pressable>
        )}
      />
    </View>
  );
}
