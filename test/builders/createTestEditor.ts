import { createEditor, unwrapResult } from '#features/editor/application';
import { loadModel } from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from './createTestDocument';

let idCount = 0;

export function createSequentialId() {
  return `id-${String(++idCount).padStart(7, '0')}`;
}

export function createTestEditor(
  document = createTestDocument(),
  definitions = RECORD_DEFINITIONS,
) {
  return createEditor(completeJob(loadModel(document, definitions)), createSequentialId);
}

/** Returns a model of the editor's current document with an empty cache. */
export function createColdModel(editor) {
  return completeJob(loadModel(editor.store.getState().document, editor.definitions));
}

/** Commits `command` and returns its value. Throws its refusal. */
export function commitCommand(editor, command) {
  return unwrapResult(editor.runTransaction(command));
}
