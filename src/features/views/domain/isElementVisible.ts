import type { Element, View } from '#features/model/domain';

/** Applies the view's settings. Whether the element is within the view's range is not tested. */
export function isElementVisible(view: View, element: Element): boolean {
  return (
    !view.hiddenCategories.includes(element.category) && !view.hiddenElementIds.includes(element.id)
  );
}
