import { copyRecords, deleteRecords, setParameter, setPinned } from '#features/editor/application';
import { createTranslation } from '#shared/domain/geometry';
import { findRefusalCode, moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addMeshElement, addReferenceImport } from '#test/builders/meshes';
import { getElementGeometry } from '../../domain';

const countRecords = editor =>
  Object.values(editor.store.getState().document).map(table => table.size);

describe('a reference import', () => {
  let editor;
  let importId;
  let partId;
  const getPartBounds = () => getElementGeometry(editor.model, partId).bounds;

  beforeEach(() => {
    editor = createTestEditor();
    importId = addReferenceImport(editor);
    partId = addMeshElement(editor, { importId, propertySets: [{ name: 'Set', properties: [] }] });
    addMeshElement(editor, { importId });
  });

  it.each([
    ['moving a part', () => moveRecords([partId], [100, 0]), 'recordPinned'],
    ['deleting a part', () => deleteRecords([partId]), 'recordPinned'],
    ['unpinning a part', () => setPinned([partId], false), 'partOfReference'],
    [
      'a new offset while it is pinned',
      () => setParameter([importId], 'offset.x', 500),
      'recordPinned',
    ],
  ])('refuses %s', (_name, createCommand, expectedCode) => {
    expect(findRefusalCode(editor, createCommand())).toBe(expectedCode);
  });

  it('takes its parts along once it is unpinned', () => {
    commitCommand(editor, setPinned([importId], false));

    commitCommand(editor, setParameter([importId], 'offset.x', 500));
    commitCommand(editor, setParameter([importId], 'rotation', 90));

    expect(getPartBounds()).toMatchObject({
      maxX: expect.closeTo(500),
      maxY: expect.closeTo(4000),
    });
  });

  it('keeps its elevation when its level moves', () => {
    commitCommand(editor, setParameter(['level-1'], 'elevation', -200));

    expect(getPartBounds().minZ).toBe(0);
  });

  it('leaves no record behind when it is deleted', () => {
    commitCommand(editor, deleteRecords([importId]));

    expect(countRecords(editor)).toEqual(countRecords(createTestEditor()));
  });

  it('leaves a copy of a part intact when it is deleted', () => {
    const plan = createTranslation({ x: 9000, y: 0 });
    const [copyId] = commitCommand(editor, copyRecords([partId], { plan, offsetZ: 0 }));

    commitCommand(editor, deleteRecords([importId]));

    expect(getElementGeometry(editor.model, copyId).bounds.minX).toBe(9000);
  });
});
