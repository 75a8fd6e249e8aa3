import type { Element, Id } from '#features/model/domain';
import { getElementDefinition } from './elementDefinitions';

/** Returns the host that `element` lies inside, as reinforcement does, or null. */
export function getEmbeddingHostId(element: Element): Id | null {
  const definition = getElementDefinition(element.category);
  return definition.isEmbeddedInHost ? (definition.getHostId?.(element) ?? null) : null;
}
