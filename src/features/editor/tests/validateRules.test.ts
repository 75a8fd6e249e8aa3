import { createColumn } from '#features/elements/application';
import { createDocument } from '#features/model/domain';
import { findRefusalCode, moveRecords } from '#test/builders/commands';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addBeam, addRebar } from '#test/builders/structure';

function createReinforcedBeam(length) {
  const editor = createTestEditor();
  const beamId = addBeam(editor, [0, 0], [length, 0]);
  return { editor, beamId, rebarId: addRebar(editor, beamId, { shape: 'stirrup' }) };
}

it('refuses a column that trims a beam until its stirrups no longer fit', () => {
  const { editor } = createReinforcedBeam(210);

  const code = findRefusalCode(editor, createColumn({ levelId: 'level-1', point: { x: 0, y: 0 } }));

  expect(code).toBe('neighbourDoesNotFit');
});

it('accepts an edit of a host whose rebar already broke a rule in the file', () => {
  const { editor, beamId, rebarId } = createReinforcedBeam(4000);
  const record = { ...editor.model.getRecord('elements', rebarId), cover: 900 };
  const document = createDocument(
    [{ table: 'elements', record }],
    editor.store.getState().document,
  );

  const code = findRefusalCode(createTestEditor(document), moveRecords([beamId], [0, 1000]));

  expect(code).toBeUndefined();
});
