import assert from 'node:assert';
import isEqual from 'fast-deep-equal';
import { drawView } from '#features/drawing/domain';
import type { Editor } from '#features/editor/application';
import { findRoomEnclosure, getElementGeometry } from '#features/elements/domain';
import { findDefinition, loadProjectFile, serializeProjectFile } from '#features/model/domain';
import { TABLE_NAMES, type Document, type Element, type ModelReader } from '#features/model/domain';
import { drawSchedule } from '#features/schedules/domain';
import { SheetDrawer } from '#features/sheets/application';
import type { TextContext } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';

/** Saves and opens the document, and compares its records and geometry with those of `editor`. */
export function checkReopenedModel({ model, store, definitions }: Editor): void {
  const { document } = store.getState();
  const fileText = completeJob(serializeProjectFile({ document, revisionId: 'fuzz' }));
  const coldModel = completeJob(loadProjectFile(fileText, definitions)).model;
  for (const table of TABLE_NAMES) {
    for (const record of model.listRecords(table)) {
      const isSame = isEqual(omitUndefinedFields(record), coldModel.getRecord(table, record.id));
      assert(isSame, `record "${record.id}" of table "${table}" differs after reopening`);
    }
  }
  for (const record of model.listRecords('elements')) {
    checkGeometry(record, model, coldModel);
    const definition = findDefinition(definitions, { table: 'elements', record });
    definition?.validate?.(record, coldModel);
    definition?.parameters
      .filter(({ isAvailable }) => isAvailable?.(record, model) ?? true)
      .forEach(({ key, getValue }) =>
        assert(!Number.isNaN(getValue(record, model)), `${record.category} has ${key} NaN`),
      );
  }
}

function omitUndefinedFields(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}

function checkGeometry(
  { id, category }: Element,
  model: ModelReader,
  coldModel: ModelReader,
): void {
  const geometry = getElementGeometry(model, id);
  assert(
    geometry.solids.every(({ solid }) =>
      solid.vertices.every(({ x, y, z }) => Number.isFinite(x + y + z)),
    ),
    `${category} "${id}" has a vertex that is not finite`,
  );
  assert(
    isEqual(geometry, getElementGeometry(coldModel, id)),
    `${category} "${id}" has stale geometry`,
  );
  if (category === 'room') {
    const [area, coldArea] = [model, coldModel].map(source => findRoomEnclosure(source, id)?.area);
    assert(
      Math.abs((area ?? 0) - (coldArea ?? 0)) < 1,
      `room "${id}" has area ${area}, expected ${coldArea}`,
    );
  }
}

/** Leaves out shadows, which would take most of the run. */
export function checkViews({ model }: Editor, text: TextContext): void {
  for (const view of model.listRecords('views')) {
    completeJob(drawView(model, { ...view, sun: { ...view.sun, hasShadows: false } }, text));
  }
}

export function checkPages(editor: Editor, text: TextContext): void {
  const { model } = editor;
  const drawer = new SheetDrawer(editor, text, { style: 'hidden' });
  model.listRecords('schedules').forEach(item => completeJob(drawSchedule(model, item, text)));
  model.listRecords('sheets').forEach(sheet => completeJob(drawer.drawSheet(sheet)));
}

/** `before` is the document that the last command started from. */
export function checkUndo(editor: Editor, before: Document): void {
  const after = editor.store.getState().document;
  const isCurrent = (document: Document): boolean =>
    TABLE_NAMES.every(table => editor.store.getState().document[table].equals(document[table]));
  if (after !== before) {
    editor.undo();
    assert(isCurrent(before), 'undo did not restore the previous document');
    editor.redo();
    assert(isCurrent(after), 'redo did not restore the edited document');
  }
}
