import { createTestEditor } from '#test/builders/createTestEditor';
import { addSlab, createRectangleLoop } from '#test/builders/elements';
import { addBeam, addColumn } from '#test/builders/structure';
import { exportText, importFixture } from './importFixture';

/** The columns and the beam are centred on the edge of a floor, and reach its top. */
function reopenFrame(fields) {
  const editor = createTestEditor();
  addSlab(editor, [createRectangleLoop([0, 0], [6000, 4000])], { levelId: 'level-2' });
  addColumn(editor, [0, 0], fields);
  addColumn(editor, [6000, 0], fields);
  addColumn(editor, [6000, 4000], { ...fields, typeId: 'column-round' });
  addBeam(editor, [0, 0], [6000, 0], { ...fields, startOffset: 200, endOffset: 200 });
  return importFixture(exportText(editor));
}

describe.each([
  ['is joined with', {}, 0.3 * 0.5 - 0.15 * 0.2],
  ['overlaps', { shouldKeepOverlaps: true }, 0.3 * 0.5],
])('a reopened concrete frame that %s its floor', (_name, fields, beamSectionArea) => {
  it('has editable columns', () => {
    expect(reopenFrame(fields).listElements('column')).toHaveLength(3);
  });

  it('has an editable beam of the same volume', () => {
    expect(reopenFrame(fields).getCubicMetres('beam')).toBeCloseTo(5.7 * beamSectionArea, 5);
  });
});
