import { createTestEditor } from '#test/builders/createTestEditor';
import { addOpening, addRoom, addWindow } from '#test/builders/elements';
import { addWall, addWallChain, createEditorWithWall } from '#test/builders/walls';
import { exportText, importFixture } from './importFixture';

/** A rectangle of 8 × 6 m whose east side is an arc. */
function createEditorWithApse(fields = {}) {
  const editor = createTestEditor();
  const corners = [
    [8000, 6000],
    [0, 6000],
    [0, 0],
    [8000, 0],
  ];
  addWallChain(editor, corners, fields);
  return { editor, arcId: addWall(editor, corners[3], corners[0], { ...fields, bulge: 0.3 }) };
}

function reopenExport(editor) {
  return importFixture(exportText(editor));
}

describe('reopening our own export', () => {
  it.each(['finishExt', 'finishInt'])(
    'keeps the width of a window in an arc that is located on its %s face',
    locationLine => {
      const { editor, arcId } = createEditorWithApse({ locationLine });
      addWindow(editor, arcId, 3000, { width: 1200 });

      const [window] = reopenExport(editor).listElements('window');

      expect(window.width).toBeCloseTo(1200, 0);
    },
  );

  it('keeps the depth of a recess in an arc', () => {
    const { editor, arcId } = createEditorWithApse();
    addOpening(editor, arcId, 3000, { width: 900, recess: { side: 'left', depth: 60 } });

    const [{ recess }] = reopenExport(editor).listElements('opening');

    expect(recess.side).toBe('left');
    expect(Math.abs(recess.depth - 60)).toBeLessThan(2);
  });

  it('adds no separator to a room along an arc', () => {
    const { editor } = createEditorWithApse();
    addRoom(editor, [4000, 3000]);

    const { listElements } = reopenExport(editor);

    expect([listElements('room').length, listElements('roomSeparator').length]).toEqual([1, 0]);
  });

  it('keeps the walls of a junction of an arc and two straight walls editable', () => {
    const { editor } = createEditorWithApse();
    addWall(editor, [8000, 0], [8000, 6000]);

    expect(reopenExport(editor).listElements('wall')).toHaveLength(5);
  });

  it('keeps the slightly skewed end of an imported wall, which the export does not store', () => {
    const { editor } = createEditorWithWall({ joinTypes: ['none', 'none'], endSkews: [0, 0.025] });

    const [{ endSkews }] = reopenExport(editor).listElements('wall');

    expect(endSkews[1]).toBeCloseTo(0.025, 3);
  });

  it('keeps the shape of a wall whose body another application has changed', () => {
    const { editor } = createEditorWithWall({ height: 3000, topConstraint: { kind: 'height' } });
    // The layer set now states 150, while the body is still 200 thick.
    const text = exportText(editor).replace(/(IFCMATERIALLAYER\(#\d+,)200\./, '$1150.');

    const { getCubicMetres } = importFixture(text);

    expect(text).toContain(',150.');
    expect(getCubicMetres('wall') + getCubicMetres('mesh')).toBeCloseTo(3, 5);
  });
});
