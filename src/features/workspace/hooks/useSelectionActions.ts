import type { PaletteItem } from './useToolPalette';
import { useToolPalette } from './useToolPalette';

/** In descending order of use. */
const SELECTION_ACTION_IDS: readonly PaletteItem['id'][] = ['delete'];

/** Returns the tools and actions that apply to the selection in the open drawing. */
export function useSelectionActions(): PaletteItem[] {
  const { items } = useToolPalette();
  return SELECTION_ACTION_IDS.flatMap(id => items.filter(item => item.id === id));
}
