import { runInScope, type Editor } from '#features/editor/application';
import type { Command, Id, RecordChange } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { buildElementMesh, findSeamInput, SeamTable } from '../domain';
import type { ElementMesh, MeshContext } from '../domain';

/** A preview is one uninterrupted step, because its document exists only during the callback. */
const MAXIMUM_PREVIEW_COUNT = 24;

/** Returns the meshes of the elements that `command` would insert or edit; none if it is refused. */
export function buildPreviewMeshes(
  editor: Editor,
  command: Command<unknown>,
  context: MeshContext,
): ElementMesh[] {
  const result = editor.previewTransaction(runInScope(context.view, command), ({ model, change }) =>
    buildSeparateMeshes({ ...context, model }, listPreviewedIds(change.recordChanges)),
  );
  return result.isSuccess ? result.value : [];
}

/** The openings of a stretched wall change their offsets only to stay where they are. */
function listPreviewedIds(changes: readonly RecordChange[]): Id[] {
  const changedIds = new Set(changes.map(({ id }) => id));
  return changes
    .filter(({ table, after }) => table === 'elements' && after)
    .filter(
      ({ before }) => !(before && 'hostWallId' in before && changedIds.has(before.hostWallId)),
    )
    .slice(0, MAXIMUM_PREVIEW_COUNT)
    .map(({ id }) => id);
}

/** Keeps the edges where `ids` meet other elements, so it builds the solids of no other element. */
function buildSeparateMeshes(context: MeshContext, ids: readonly Id[]): ElementMesh[] {
  const seams = new SeamTable();
  ids.forEach(id => seams.replaceElement(id, findSeamInput(context.model, context.view, id)));
  return ids.flatMap(id => completeJob(buildElementMesh(context, seams, id)) ?? []);
}
