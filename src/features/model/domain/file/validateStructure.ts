import { collectInBatches, runInBatches, type Job } from '#shared/domain/job';
import { getElement } from '../document';
import type { Model } from '../Model';
import type { Element, TableName } from '../schema';

const REQUIRED_TABLE_NAMES: readonly TableName[] = ['phases', 'levels'];

/**
 * Refuses what no version of the app can have written. It must not run a definition's `validate`:
 * those rules change, and a file that was saved under the old ones has to open.
 */
export function* validateStructure(model: Model): Job<void> {
  const document = model.getDocument();
  const emptyTable = REQUIRED_TABLE_NAMES.find(table => document[table].isEmpty());
  if (emptyTable) {
    throw new RangeError(`table "${emptyTable}" must have at least one record`);
  }
  const emptyType = document.elementTypes.find(
    type => 'layers' in type && type.layers.length === 0,
  );
  if (emptyType) {
    throw new RangeError(`type "${emptyType.id}" must have at least one layer`);
  }
  // `validateReference` allows any table for `viewId`, because a sheet can also place a schedule.
  yield* runInBatches(model.listRecords('annotations'), ({ viewId }) =>
    model.getRecord('views', viewId),
  );
  const elements = yield* collectInBatches(document.elements.values());
  yield* runInBatches(elements, element => validateCategories(model, element));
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
