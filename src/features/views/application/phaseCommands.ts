import { replaceReferencedIds } from '#features/editor/application';
import { listPhases, type Command, type Id } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';

/** Adds a phase after all others. */
export function createPhase(name: string): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const phases = listPhases(model);
    const id = createId();
    const order = phases[phases.length - 1].order + 1;
    putRecord('phases', { id, name: createUniqueName(name, phases), order });
    return id;
  };
}

/** Refused if an element would then be demolished before it is created. */
export function swapPhases(firstId: Id, secondId: Id): Command {
  return ({ model, putRecord }) => {
    const [first, second] = [firstId, secondId].map(id => model.getRecord('phases', id));
    putRecord('phases', { ...first, order: second.order });
    putRecord('phases', { ...second, order: first.order });
  };
}

/** Deletes a phase, and gives its elements, views and schedules to `targetId`. */
export function mergePhase({ phaseId, targetId }: { phaseId: Id; targetId: Id }): Command {
  return ({ model, putRecord, deleteRecord }) => {
    const newIds = new Map([[phaseId, targetId]]);
    for (const { table, record } of model.listDependents(phaseId)) {
      putRecord(table, replaceReferencedIds(record, newIds));
    }
    deleteRecord(phaseId);
  };
}

/** Demolishes the element in `phaseId`, or restores it if that phase already demolishes it. */
export function toggleDemolition({ elementId, phaseId }: { elementId: Id; phaseId: Id }): Command {
  return ({ model, putRecord }) => {
    const element = model.getRecord('elements', elementId);
    const phaseDemolishedId = element.phaseDemolishedId === phaseId ? null : phaseId;
    putRecord('elements', { ...element, phaseDemolishedId });
  };
}
