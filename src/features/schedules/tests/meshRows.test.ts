import { createTestEditor } from '#test/builders/createTestEditor';
import { addMeshElement, addReferenceImport } from '#test/builders/meshes';
import { buildTestTable, listColumnTexts } from '#test/builders/schedules';

describe('a mesh in a schedule', () => {
  it.each([
    ['wall', 'type', 'Wedge'],
    ['wall', 'volume', expect.stringMatching(/^4\.0+\sm³$/)],
    ['wall', 'area', 'Not measured'],
    ['door', 'type', 'Wedge'],
    ['window', 'type', 'Wedge'],
    ['room', 'area', expect.stringMatching(/^2\.0+\sm²$/)],
  ])('of category %s fills the column %s', (representedCategory, key, expectedText) => {
    const editor = createTestEditor();
    addMeshElement(editor, { representedCategory });

    expect(listColumnTexts(buildTestTable(editor, representedCategory), key)).toEqual([
      expectedText,
    ]);
  });

  it('has no row if it belongs to a reference model', () => {
    const editor = createTestEditor();
    addMeshElement(editor, { importId: addReferenceImport(editor) });

    expect(buildTestTable(editor, 'wall').rows).toEqual([]);
  });

  it('has no row among the doors if it represents a curtain wall', () => {
    const editor = createTestEditor();
    addMeshElement(editor, { representedCategory: 'curtainWall' });

    expect(buildTestTable(editor, 'door').rows).toEqual([]);
  });
});
