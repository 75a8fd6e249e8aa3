import { getElementDefinition } from '#features/elements/domain';
import { getLevelElevation, type Element, type Id } from '#features/model/domain';
import { isElementVisible, isPlanView } from '#features/views/domain';
import type { AnnotationContext } from '../AnnotationContext';

/** Returns undefined if the element is deleted, hidden, or outside the range of a plan. */
export function findShownElement({ model, view }: AnnotationContext, id: Id): Element | undefined {
  const element = model.findRecord('elements', id);
  if (!element || !isElementVisible(model, view, element)) {
    return undefined;
  }
  if (!isPlanView(view)) {
    return element;
  }
  const elevation = getLevelElevation(model, view.levelId);
  const { minZ, maxZ } = getElementDefinition(element.category).getBounds(element, model);
  const isInRange =
    minZ <= elevation + view.viewRange.top && maxZ >= elevation + view.viewRange.bottom;
  return isInRange ? element : undefined;
}
