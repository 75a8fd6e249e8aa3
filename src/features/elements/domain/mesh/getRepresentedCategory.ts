import type { Element, RepresentedCategory } from '#features/model/domain';

/** Returns the category that the user sees: `wall` for a native wall and for the mesh of one. */
export function getRepresentedCategory(element: Element): RepresentedCategory {
  return element.category === 'mesh' ? element.representedCategory : element.category;
}
