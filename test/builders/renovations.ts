import { createScopedEditor, setParameter } from '#features/editor/application';
import { findRoomEnclosure } from '#features/elements/domain';
import { createOptionSet } from '#features/views/application';
import { findAppearance } from '#features/views/domain';
import { createTestDocument } from './createTestDocument';
import { commitCommand, createTestEditor } from './createTestEditor';

/** `editor` works in `phase-new`, and `existing` in `phase-existing` of the same document. */
export function createRenovation() {
  const phases = [{ id: 'phase-existing', name: 'Existing', order: -1 }];
  const editor = createTestEditor(createTestDocument({ phases }));
  return { editor, existing: createScopedEditor(editor, () => ({ phaseId: 'phase-existing' })) };
}

/** Returns the id and an editor of the primary option and of its rival. */
export function addOptionSet(editor) {
  return commitCommand(editor, createOptionSet({ set: 'Set', name: 'A' })).map(id => ({
    id,
    editor: createScopedEditor(editor, () => ({ editedOptionId: id })),
  }));
}

export function demolishElement(editor, id, phaseId = 'phase-new') {
  commitCommand(editor, setParameter([id], 'phaseDemolished', phaseId));
}

export function findPlanAppearance({ model }, elementId, viewFields = {}) {
  const view = { ...model.getRecord('views', 'plan-1'), ...viewFields };
  return findAppearance(model, view, model.getRecord('elements', elementId));
}

export function getRoomAreaM2({ model }, roomId) {
  return findRoomEnclosure(model, roomId).area / 1e6;
}
