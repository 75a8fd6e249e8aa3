import type { View } from '#features/model/domain';
import { calculateGroupBounds, createDisplayList, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList } from '#shared/domain/display-list';

/** A realistic view keeps its true colours in the dark theme, so it needs dark lines on paper. */
export function createViewDisplayList(groups: readonly DisplayGroup[], view: View): DisplayList {
  // A camera can stand far from the building, and must not shrink a fitted plan.
  const fittedGroups = groups.filter(group => group.paintOrder !== PAINT_ORDER.cameraMarker);
  const bounds = calculateGroupBounds(fittedGroups);
  const displayList = { ...createDisplayList(groups, view.scale), bounds };
  return view.style === 'realistic' ? { ...displayList, isOnPaper: true } : displayList;
}
