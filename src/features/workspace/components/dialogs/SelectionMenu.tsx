import type { Point2 } from '#shared/domain/geometry';
import { ContextMenu } from '#shared/ui';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import { TOOL_ICONS } from '../icons/toolIcons';

export function SelectionMenu(props: { position: Point2; onClose: () => void }): React.JSX.Element {
  const items = useSelectionActions().map(({ id, label, activate }) => ({
    label,
    icon: TOOL_ICONS[id],
    onPress: activate,
  }));
  return <ContextMenu {...props} items={items} />;
}
