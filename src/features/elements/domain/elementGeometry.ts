import isEqual from 'fast-deep-equal';
import {
  createModelError,
  selectElementScope,
  type Element,
  type Id,
  type ModelChange,
  type ModelReader,
} from '#features/model/domain';
import { ignoreRuleError, RuleError } from '#shared/domain/errors';
import { createElementGeometry } from './createElementGeometry';
import type { ElementGeometry, ElementInstance } from './ElementDefinition';
import { getElementDefinition } from './elementDefinitions';

function buildElementGeometry(
  model: ModelReader,
  elementId: Id,
  previousGeometry?: ElementGeometry,
): ElementGeometry {
  const element = model.getRecord('elements', elementId);
  const elementModel = selectElementScope(model, element);
  if (elementModel !== model) {
    return getElementGeometry(elementModel, elementId);
  }
  const solids = buildSolids(model, element);
  return previousGeometry && isEqual(previousGeometry.solids, solids)
    ? previousGeometry
    : createElementGeometry(solids);
}

function buildSolids(model: ModelReader, element: Element): ElementGeometry['solids'] {
  const context = { model, getGeometry: (id: Id) => getElementGeometry(model, id) };
  try {
    return getElementDefinition(element.category).buildSolids?.(element, context) ?? [];
  } catch (error) {
    if (error instanceof RuleError) {
      throw error;
    }
    const cause = error instanceof Error ? error.stack : String(error);
    throw createModelError('geometryFailed', `cannot build element "${element.id}": ${cause}`);
  }
}

function buildElementInstance(model: ModelReader, elementId: Id): ElementInstance | undefined {
  const element = model.getRecord('elements', elementId);
  const { findInstance } = getElementDefinition(element.category);
  return findInstance?.(element, selectElementScope(model, element));
}

/** Cached, and much smaller than the geometry. Undefined if the element cannot share its solids. */
export function findElementInstance(
  model: ModelReader,
  { id, category }: Element,
): ElementInstance | undefined {
  return getElementDefinition(category).findInstance && model.derive(buildElementInstance, id);
}

/** Cached: the result keeps its identity through an edit that leaves its solids as they were. */
export function getElementGeometry(model: ModelReader, elementId: Id): ElementGeometry {
  return model.derive(buildElementGeometry, elementId);
}

/** For readers that only look at nearby elements, and must not fail because one of them does. */
export function getGeometryOrEmpty(model: ModelReader, elementId: Id): ElementGeometry {
  return ignoreRuleError(() => getElementGeometry(model, elementId)) ?? createElementGeometry([]);
}

/** Returns the elements that `change` inserted, edited or deleted, or whose geometry it discarded. */
export function listChangedElementIds(change: ModelChange): Id[] {
  const editedIds = change.recordChanges
    .filter(({ table }) => table === 'elements')
    .map(({ id }) => id);
  const discardedIds = [buildElementGeometry, buildElementInstance].flatMap(derivation =>
    change.getInvalidatedKeys(derivation),
  );
  return Array.from(new Set(editedIds.concat(discardedIds)));
}
