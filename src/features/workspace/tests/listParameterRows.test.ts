import { listParameterRows } from '#features/workspace/domain';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';

function getRowsByKey(editor, ids) {
  const entries = ids.map(id => editor.model.locateRecord(id));
  const rows = listParameterRows(editor.model, editor.definitions, entries);
  return Object.fromEntries(rows.map(row => [row.parameter.key, row]));
}

function getRowsOfTwoWalls() {
  const editor = createTestEditor();
  const ids = [addWall(editor, [0, 0], [4000, 0]), addWall(editor, [0, 2000], [6000, 2000])];
  return getRowsByKey(editor, ids);
}

describe('listParameterRows', () => {
  it('gives the value that all records share', () => {
    expect(getRowsOfTwoWalls().height).toMatchObject({ value: 3000, isMixed: false });
  });

  it('marks different values as mixed', () => {
    expect(getRowsOfTwoWalls().length).toMatchObject({ value: null, isMixed: true });
  });

  it('adds up volumes', () => {
    expect(getRowsOfTwoWalls().volume.value).toBeCloseTo((4000 + 6000) * 200 * 3000);
  });

  it('omits parameters that one of the records lacks', () => {
    const editor = createTestEditor();

    const rows = getRowsByKey(editor, [addWall(editor, [0, 0], [4000, 0]), 'level-1']);

    expect(Object.keys(rows)).toEqual(['pinned']);
  });
});
