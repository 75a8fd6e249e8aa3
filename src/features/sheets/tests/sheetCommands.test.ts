import { deleteRecords, setParameter, unwrapResult } from '#features/editor/application';
import { duplicateView } from '#features/views/application';
import { getBoundsCentre2, hasBoundsOverlap2 } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { addSheet, createTestDrawer, drawTestSheet } from '#test/builders/sheets';
import { createEditorWithWall } from '#test/builders/walls';
import {
  addPlacement,
  createSheetInput,
  preparePlacement,
  setPlacementScale,
} from '../application';

function placeView(editor, sheetId, viewId) {
  const sheet = editor.model.getRecord('sheets', sheetId);
  const placement = completeJob(preparePlacement(createTestDrawer(editor), { sheet, viewId }));
  editor.runTransaction(addPlacement(sheetId, placement));
  return placement;
}

function addPlan(editor) {
  return unwrapResult(editor.runTransaction(duplicateView({ viewId: 'plan-1' })));
}

describe('sheet commands', () => {
  it('continues the set with the next number and the same format', () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    addSheet(editor, { number: 'A-109', size: 'A2', layout: 'strip' });

    const input = createSheetInput(editor.model, { name: '', date: '' });

    expect(input).toMatchObject({ number: 'A-110', size: 'A2', layout: 'strip' });
  });

  it('refuses the number of another sheet', () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    addSheet(editor);
    const sheetId = addSheet(editor, { number: 'A-102' });

    const result = editor.runTransaction(setParameter([sheetId], 'number', 'A-101'));

    expect(result).toMatchObject({ isSuccess: false, error: { code: 'duplicateNumber' } });
  });

  it('removes the placement of a deleted view', () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const viewId = addPlan(editor);
    const sheetId = addSheet(editor, { placements: [{ viewId }, { viewId: 'plan-1' }] });

    editor.runTransaction(deleteRecords([viewId]));

    expect(editor.model.getRecord('sheets', sheetId).placements).toMatchObject([
      { viewId: 'plan-1' },
    ]);
  });

  it('places a 60 m building on A3 at 1:200', () => {
    const { editor } = createEditorWithWall({ length: 60_000 });

    expect(placeView(editor, addSheet(editor), 'plan-1').scale).toBe(200);
  });

  it('places a second view clear of the first', () => {
    const { editor } = createEditorWithWall({ length: 25_000 });
    const sheetId = addSheet(editor);

    placeView(editor, sheetId, 'plan-1');
    placeView(editor, sheetId, addPlan(editor));

    const [first, second] = drawTestSheet(editor, sheetId).layouts;
    expect(hasBoundsOverlap2(first.bounds, second.bounds)).toBe(false);
  });

  it('keeps the centre of a view whose scale changes', () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const sheetId = addSheet(editor, {
      placements: [{ viewId: 'plan-1', origin: { x: 100, y: 150 } }],
    });

    editor.runTransaction(
      setPlacementScale(sheetId, drawTestSheet(editor, sheetId).layouts[0], 50),
    );

    const [{ contentBounds }] = drawTestSheet(editor, sheetId).layouts;
    expect(getBoundsCentre2(contentBounds)).toEqual({
      x: expect.closeTo(125),
      y: expect.closeTo(150),
    });
  });
});
