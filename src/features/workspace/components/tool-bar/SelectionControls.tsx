import Diff from 'lucide-react-native/icons/diff';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Menu, useIsPhoneWidth } from '#shared/ui';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import type { PaletteItem } from '../../hooks/useToolPalette';
import { useSelectedIds, useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { createMenuItem } from '../dialogs/SelectionMenu';
import { TOOL_ICONS } from '../icons/toolIcons';
import { CountButton } from './CountButton';

const PHONE_BUTTON_IDS: readonly PaletteItem['id'][] = ['move', 'copy', 'calibrate', 'delete'];
const BUTTON_IDS: readonly PaletteItem['id'][] = [
  ...PHONE_BUTTON_IDS,
  'roofEdges',
  'editSketch',
  'rotate',
  'mirror',
  'pin',
  'unpin',
];

/** The size of the selection, its common actions as buttons, and the others in a menu. */
export function SelectionControls(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor, tools, store } = useWorkspace();
  const size = useSelectedIds().length;
  const actions = useSelectionActions();
  const isToggling = useToolState(state => state.modeId === 'toggleSelection');
  const buttonIds = useIsPhoneWidth() ? PHONE_BUTTON_IDS : BUTTON_IDS;
  return (
    <View className="shrink grow flex-row items-center">
      <CountButton
        label={t('selectionBar.filter', { size })}
        icon={ListFilter}
        count={size}
        onPress={() => store.setState({ dialog: { type: 'selectionFilter' } })}
      />
      <IconButton
        label={t('tools:modes.toggleSelection')}
        icon={Diff}
        isSelected={isToggling}
        onPress={() => tools.setMode(isToggling ? 'replaceSelection' : 'toggleSelection')}
      />
      <View className="h-6 w-px bg-border" />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {actions
          .filter(({ id }) => buttonIds.includes(id))
          .map(({ id, label, activateItem }) => (
            <IconButton key={id} label={label} icon={TOOL_ICONS[id]} onPress={activateItem} />
          ))}
      </ScrollView>
      <Menu
        items={actions.filter(({ id }) => !buttonIds.includes(id)).map(createMenuItem)}
        renderTrigger={openMenu => (
          <IconButton label={t('selectionBar.more')} icon={Ellipsis} onPress={openMenu} />
        )}
      />
      <IconButton
        label={t('selectionBar.clear')}
        icon={X}
        tone="mutedForeground"
        onPress={() => editor.setSelection([])}
      />
    </View>
  );
}
