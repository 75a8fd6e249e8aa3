import type { Element, ModelReader, RepresentedCategory } from '#features/model/domain';
import { listCurtainDoors } from './curtainWall/panels/listCurtainDoors';
import { getRepresentedCategory } from './mesh';

/** Returns the element's category, and `door` for each door panel, as schedules and IFC count them. */
export function listCountedCategories(element: Element, model: ModelReader): RepresentedCategory[] {
  const doors = element.category === 'curtainWall' ? listCurtainDoors(element, model) : [];
  return [getRepresentedCategory(element), ...doors.map(() => 'door' as const)];
}
