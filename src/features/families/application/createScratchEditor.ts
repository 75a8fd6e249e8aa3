import { createEditor, type Editor } from '#features/editor/application';
import { EMPTY_DOCUMENT, loadModel } from '#features/model/domain';
import type { DefinitionTable, Document } from '#features/model/domain';
import type { Job } from '#shared/domain/job';

export interface EditorContent {
  readonly document: Document;
  readonly definitions: DefinitionTable;
}

/** Returns an editor with the types of `document` and no elements. No id there has `idPrefix`. */
export function* createScratchEditor(
  { document, definitions }: EditorContent,
  idPrefix: string,
): Job<Editor> {
  const { project, phases, levels, chunks, textures, materials, families, elementTypes } = document;
  const tables = { project, phases, levels, chunks, textures, materials, families, elementTypes };
  const model = yield* loadModel({ ...EMPTY_DOCUMENT, ...tables }, definitions);
  let idCount = 0;
  return createEditor(model, () => `${idPrefix}-${++idCount}`);
}
