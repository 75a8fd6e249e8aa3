import { useApplicableActionIds } from './useApplicableActionIds';
import { useToolPalette, type PaletteItem } from './useToolPalette';

const VIEW_ACTION_IDS: readonly PaletteItem['id'][] = [
  'paste',
  'selectAll',
  'showHidden',
  'zoomToFit',
];

/** Returns what applies to the selection in the open drawing, or else to the drawing itself. */
export function useSelectionActions(): PaletteItem[] {
  const { items } = useToolPalette();
  const applicableIds = useApplicableActionIds();
  return (applicableIds.length > 0 ? applicableIds : VIEW_ACTION_IDS).flatMap(id =>
    items.filter(item => item.id === id && !item.isDisabled),
  );
}
