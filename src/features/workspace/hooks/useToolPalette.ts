import { useTranslation } from 'react-i18next';
import { listToolEntries, TOOL_TABLE, type ToolTableEntry } from '#features/tools/application';
import { TOOL_GROUPS, type ToolGroup } from '#features/tools/domain';
import { showToast, type Choice } from '#shared/ui';
import { useApplicableActionIds } from './useApplicableActionIds';
import { useHiddenCount } from './useHiddenCount';
import { useToolState, useWorkspace, useWorkspaceState } from './WorkspaceContext';

export interface PaletteItem {
  readonly id: ToolTableEntry['id'];
  readonly group: ToolGroup;
  readonly label: string;
  readonly isActive: boolean;
  readonly isDisabled: boolean;
  /** True if it works only in another kind of view, which `activateItem` then names. */
  readonly isInOtherView?: boolean;
  activateItem(): void;
}

interface ToolPaletteViewModel {
  readonly selectItem: PaletteItem;
  /** The other tools and actions. Those that work in the open drawing come first. */
  readonly items: readonly PaletteItem[];
  readonly groups: readonly Choice<ToolGroup>[];
  readonly activeGroup: ToolGroup;
  setActiveGroup(group: ToolGroup): void;
}

export function useToolPalette(): ToolPaletteViewModel {
  const { t } = useTranslation('tools');
  const { editor, tools, store } = useWorkspace();
  const view = editor.model.getRecord(
    'views',
    useWorkspaceState(state => state.drawingViewId),
  );
  const activeGroup = useWorkspaceState(state => state.toolGroup);
  const activeToolId = useToolState(state => state.toolId);
  const canPaste = useToolState(state => state.canPaste);
  const applicableIds = useApplicableActionIds();
  const hiddenCount = useHiddenCount();

  function isEntryDisabled(entry: ToolTableEntry): boolean {
    return (
      (entry.id === 'paste' && !canPaste) ||
      (entry.id === 'showHidden' && hiddenCount === 0) ||
      ('run' in entry && entry.isSelectionRequired === true && !applicableIds.includes(entry.id))
    );
  }

  const [selectItem, ...items] = listToolEntries(view.kind).map(entry => ({
    id: entry.id,
    group: entry.group,
    label: t(entry.labelKey),
    isActive: entry.id === activeToolId,
    isDisabled: isEntryDisabled(entry),
    activateItem: () => tools.activateTool(entry.id),
  }));

  const otherViewItems = TOOL_TABLE.filter(entry => !entry.viewKinds.includes(view.kind)).map(
    ({ id, group, labelKey, viewKinds }) => {
      const label = t(labelKey);
      const viewKind = viewKinds.includes('plan') ? 'plan' : 'section';
      const activateItem = (): void =>
        showToast(t(`workspace:requiredView.${viewKind}`, { tool: label }));
      return {
        id,
        group,
        label,
        isActive: false,
        isDisabled: false,
        isInOtherView: true,
        activateItem,
      };
    },
  );

  return {
    selectItem,
    items: [...items, ...otherViewItems],
    groups: TOOL_GROUPS.map(value => ({ value, label: t(`groups.${value}`) })),
    activeGroup,
    setActiveGroup: toolGroup => store.setState({ toolGroup }),
  };
}
