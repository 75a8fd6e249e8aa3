import type { Point2 } from '#shared/domain/geometry';
import { ContextMenu, type MenuItem } from '#shared/ui';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import type { PaletteItem } from '../../hooks/useToolPalette';
import { TOOL_ICONS } from '../icons/toolIcons';

export function SelectionMenu(props: { position: Point2; onClose: () => void }): React.JSX.Element {
  return <ContextMenu {...props} items={useSelectionActions().map(createMenuItem)} />;
}

export function createMenuItem({ id, label, activateItem }: PaletteItem): MenuItem {
  return { label, icon: TOOL_ICONS[id], isDestructive: id === 'delete', onPress: activateItem };
}
