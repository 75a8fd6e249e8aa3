import type { Category, Element, ElementOf } from '#features/model/domain';
import { doorDefinition } from './door/doorDefinition';
import type { ElementDefinition } from './ElementDefinition';
import { openingDefinition } from './opening/openingDefinition';
import { wallDefinition } from './wall/wallDefinition';
import { windowDefinition } from './window/windowDefinition';

/** A project that contains a category without a definition is refused when it is opened. */
export const ELEMENT_DEFINITIONS: { readonly [C in Category]?: ElementDefinition<ElementOf<C>> } = {
  wall: wallDefinition,
  door: doorDefinition,
  window: windowDefinition,
  opening: openingDefinition,
};

export function getElementDefinition(category: Category): ElementDefinition<Element> {
  const definition = ELEMENT_DEFINITIONS[category];
  if (!definition) {
    throw new Error(`category "${category}" has no definition`);
  }
  return definition as ElementDefinition<Element>;
}
