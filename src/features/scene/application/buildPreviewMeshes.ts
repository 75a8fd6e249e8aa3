import { runInScope, type Editor } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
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
  const result = editor.previewTransaction(
    runInScope(context.view, command),
    ({ model, change }) => {
      const ids = change.recordChanges
        .filter(({ table, after }) => table === 'elements' && after)
        .slice(0, MAXIMUM_PREVIEW_COUNT)
        .map(({ id }) => id);
      return buildSeparateMeshes({ ...context, model }, ids);
    },
  );
  return result.isSuccess ? result.value : [];
}

/** Keeps the edges where `ids` meet other elements, so it builds the solids of no other element. */
function buildSeparateMeshes(context: MeshContext, ids: readonly Id[]): ElementMesh[] {
  const seams = new SeamTable();
  ids.forEach(id => seams.replaceElement(id, findSeamInput(context.model, context.view, id)));
  return ids.flatMap(id => completeJob(buildElementMesh(context, seams, id)) ?? []);
}
