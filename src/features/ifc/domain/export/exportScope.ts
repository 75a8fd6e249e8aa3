import { isElementInScope, isOptionInScope } from '#features/model/domain';
import type { Element, Id, ModelReader } from '#features/model/domain';

export interface IfcExportScope {
  /** The building as it stands at the end of this phase. Null exports the elements of all phases. */
  readonly phaseId: Id | null;
  /** A set that is not listed has its primary option. */
  readonly designOptionIds: readonly Id[];
}

/** An opening is exported with its wall. The lines have no counterpart in a building model. */
const OMITTED_CATEGORIES = ['opening', 'roomSeparator', 'propertyLine'];

export function selectExportScope(model: ModelReader, scope: IfcExportScope): ModelReader {
  return model.selectScope({ ...scope, phaseId: scope.phaseId ?? undefined });
}

/** `model` is from `selectExportScope`. A reference import is another author's work, so it is omitted. */
export function isExported(model: ModelReader, element: Element, scope: IfcExportScope): boolean {
  const isInScope = scope.phaseId
    ? isElementInScope(model, element)
    : isOptionInScope(model, element.designOptionId, model.scope);
  return (
    isInScope &&
    !OMITTED_CATEGORIES.includes(element.category) &&
    !(element.category === 'mesh' && element.importId)
  );
}
