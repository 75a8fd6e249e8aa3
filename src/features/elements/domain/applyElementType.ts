import type { Draft } from 'immer';
import type { Element, Id, ModelReader } from '#features/model/domain';
import { getElementDefinition } from './elementDefinitions';

/** Sets the type of an element, together with the values that come from it. */
export function applyElementType(draft: Draft<Element>, typeId: Id, model: ModelReader): void {
  draft.typeId = typeId;
  getElementDefinition(draft.category).applyType?.(draft, model);
}
