import type { View } from '#features/model/domain';
import { createDisplayList } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList } from '#shared/domain/display-list';

/** A realistic view keeps its true colours in the dark theme, so it needs dark lines on paper. */
export function createViewDisplayList(groups: readonly DisplayGroup[], view: View): DisplayList {
  const displayList = createDisplayList(groups, view.scale);
  return view.style === 'realistic' ? { ...displayList, isOnPaper: true } : displayList;
}
