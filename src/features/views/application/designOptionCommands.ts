import {
  copyToClipboard,
  deleteRecords,
  insertTransformedCopies,
} from '#features/editor/application';
import {
  createBulkCommand,
  listDesignOptions,
  processEditItems,
  runCommandInSteps,
} from '#features/model/domain';
import type {
  Command,
  DesignOption,
  Id,
  ModelReader,
  RecordEntry,
  RecordReader,
} from '#features/model/domain';
import { createTranslation } from '#shared/domain/geometry';
import { mapJobs } from '#shared/domain/job';
import { createSequentialName } from '#shared/domain/naming';
import { validateUniqueName } from '../domain';

function listSetOptions(records: RecordReader, set: string): DesignOption[] {
  return listDesignOptions(records).filter(option => option.set === set);
}

export function listOptionElementIds(model: ModelReader, optionId: Id): Id[] {
  return model
    .listDependents(optionId)
    .flatMap(({ table, record }) => (table === 'elements' ? record.id : []));
}

/** The first option of a set creates the set, and is its primary. */
export function createDesignOption({ set, name }: Pick<DesignOption, 'set' | 'name'>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const existingOptions = listSetOptions(model, set);
    const id = createId();
    putRecord('designOptions', {
      id,
      set,
      name: createSequentialName(name, existingOptions),
      primary: existingOptions.length === 0,
    });
    return id;
  };
}

/** Creates a set of two options, and returns their ids. */
export function createOptionSet({ set, name }: Pick<DesignOption, 'set' | 'name'>): Command<Id[]> {
  return transaction => {
    const sets = listDesignOptions(transaction.model).map(option => ({ name: option.set }));
    const addOption = createDesignOption({ set: createSequentialName(set, sets), name });
    return [addOption(transaction), addOption(transaction)];
  };
}

export function renameOptionSet({ set, name }: Pick<DesignOption, 'set' | 'name'>): Command {
  return ({ model, putRecord }) => {
    const sets = listDesignOptions(model).map(option => ({ id: option.set, name: option.set }));
    validateUniqueName({ id: set, name: name.trim() }, sets);
    listSetOptions(model, set).forEach(option =>
      putRecord('designOptions', { ...option, set: name.trim() }),
    );
  };
}

export function setPrimaryOption(optionId: Id): Command {
  return ({ model, putRecord }) => {
    for (const option of listSetOptions(model, model.getRecord('designOptions', optionId).set)) {
      putRecord('designOptions', { ...option, primary: option.id === optionId });
    }
  };
}

/** Deletes the option with its elements. The first remaining option replaces a deleted primary. */
export function deleteDesignOption(optionId: Id): Command {
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    const { set, primary } = model.getRecord('designOptions', optionId);
    const ids = [...listOptionElementIds(model, optionId), optionId];
    yield* runCommandInSteps(deleteRecords(ids), transaction);
    const [successor] = listSetOptions(model, set);
    if (primary && successor) {
      setPrimaryOption(successor.id)(transaction);
    }
  });
}

/** Moves the elements of the primary option into the main model, and deletes the rest of the set. */
export function acceptPrimaryOption(set: string): Command {
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    yield* mapJobs(listSetOptions(model, set), function* ({ id, primary }) {
      if (primary) {
        yield* runCommandInSteps(moveToOption(listOptionElementIds(model, id), null), transaction);
      }
      yield* runCommandInSteps(deleteDesignOption(id), transaction);
    });
  });
}

/** Null is the main model. Hosted elements follow, and ids of other records are ignored. */
export function moveToOption(ids: readonly Id[], designOptionId: Id | null): Command {
  return createBulkCommand(({ model, putRecord }) =>
    processEditItems(
      ids.flatMap(id => model.findRecord('elements', id) ?? []),
      element => putRecord('elements', { ...element, designOptionId }),
    ),
  );
}

/**
 * Copies the elements in place, with those that they host. An original in the main model would
 * coincide with its copy, so it moves to the option, and each other option gets a copy.
 */
export function copyToOption(ids: readonly Id[], optionId: Id): Command {
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    const elements = ids.flatMap(id => model.findRecord('elements', id) ?? []);
    const mainIds = elements.flatMap(({ id, designOptionId }) => (designOptionId ? [] : id));
    const otherIds = elements.flatMap(({ id, designOptionId }) =>
      designOptionId && designOptionId !== optionId ? id : [],
    );
    const otherOptions = listSetOptions(
      model,
      model.getRecord('designOptions', optionId).set,
    ).filter(option => option.id !== optionId);
    const commands = [
      insertCopies(otherIds, optionId),
      ...otherOptions.map(option => insertCopies(mainIds, option.id)),
      moveToOption(mainIds, optionId),
    ];
    yield* mapJobs(commands, command => runCommandInSteps(command, transaction));
  });
}

function insertCopies(ids: readonly Id[], designOptionId: Id): Command {
  return createBulkCommand(function* (transaction) {
    const entries = copyToClipboard(transaction, ids).entries.flatMap((entry): RecordEntry[] =>
      entry.table === 'elements' ? [{ ...entry, record: { ...entry.record, designOptionId } }] : [],
    );
    const identity = { plan: createTranslation({ x: 0, y: 0 }), offsetZ: 0 };
    yield* insertTransformedCopies(transaction, entries, () => identity);
  });
}

/** Starts to edit an option in every view. Undefined returns to the main model. */
export function setEditedOption(optionId: Id | undefined): Command {
  return ({ model, updateRecord }) => {
    for (const view of model.listRecords('views')) {
      updateRecord('views', view, draft => {
        if (optionId) {
          draft.editedOptionId = optionId;
        } else {
          delete draft.editedOptionId;
        }
      });
    }
  };
}
