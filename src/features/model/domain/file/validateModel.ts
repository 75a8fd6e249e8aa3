import type { Job } from '#shared/domain/job';
import { findDefinition } from '../definition';
import { getElement } from '../document';
import type { Model } from '../Model';
import type { Element, TableName } from '../schema';
import { visitRecords } from '../visitRecords';

const REQUIRED_TABLE_NAMES: readonly TableName[] = ['phases', 'levels'];

/** Applies the rules of a transaction to every record, since geometry relies on them. */
export function* validateModel(model: Model): Job<void> {
  const document = model.getDocument();
  const emptyTable = REQUIRED_TABLE_NAMES.find(table => document[table].isEmpty());
  if (emptyTable) {
    throw new RangeError(`table "${emptyTable}" must have at least one record`);
  }
  yield* visitRecords(document, entry => {
    if (entry.table === 'elements') {
      validateCategories(model, entry.record);
    }
    findDefinition(model.definitions, entry)?.validate?.(entry.record, model);
  });
}

function validateCategories(model: Model, element: Element): void {
  const type =
    element.typeId === null ? undefined : model.getRecord('elementTypes', element.typeId);
  if (type && type.category !== element.category) {
    throw new TypeError(
      `type "${type.id}" has category "${type.category}", expected "${element.category}"`,
    );
  }
  if ('hostWallId' in element) {
    getElement(model, 'wall', element.hostWallId);
  }
}
