import { runInScope, type Editor } from '#features/editor/application';
import type { Command } from '#features/model/domain';
import { buildElementMesh, type ElementMesh, type MeshContext } from '../domain';

/** A preview is one uninterrupted step, because its document exists only during the callback. */
const MAXIMUM_PREVIEW_COUNT = 24;

/** Returns the meshes of the elements that `command` would insert or edit; none if it is refused. */
export function buildPreviewMeshes(
  editor: Editor,
  command: Command<unknown>,
  context: MeshContext,
): ElementMesh[] {
  const result = editor.previewTransaction(runInScope(context.view, command), ({ model, change }) =>
    change.recordChanges
      .filter(({ table, after }) => table === 'elements' && after)
      .slice(0, MAXIMUM_PREVIEW_COUNT)
      .flatMap(({ id }) => buildElementMesh({ ...context, model }, id) ?? []),
  );
  return result.isSuccess ? result.value : [];
}
