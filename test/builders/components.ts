import { createComponent } from '#features/elements/application';
import { importFamily } from '#features/families/application';
import { listFamilyTypes } from '#features/families/domain';
import { createLibraryDocument } from '#features/projects/domain';
import { createI18n } from '#shared/i18n';
import { commitCommand, createSequentialId, createTestEditor } from './createTestEditor';

export function createLibraryEditor({ language = 'en', units = 'mm' } = {}) {
  const project = { ...createTestEditor().model.getProject(), units };
  const context = { createId: createSequentialId, translate: createI18n(language).t };
  return createTestEditor(createLibraryDocument(project, context));
}

const LIBRARY = createLibraryEditor().model;

/** Imports a built-in family, and returns the id of its first type. */
export function addLibraryFamily(editor, builderName, library = LIBRARY) {
  const family = library.listRecords('families').find(record => record.builderName === builderName);
  commitCommand(editor, importFamily(library, family));
  return listFamilyTypes(library, family)[0].id;
}

export function addComponent(editor, builderName, [x, y] = [0, 0], fields = {}) {
  const typeId = addLibraryFamily(editor, builderName);
  return commitCommand(
    editor,
    createComponent({ levelId: 'level-1', typeId, point: { x, y }, ...fields }),
  );
}
