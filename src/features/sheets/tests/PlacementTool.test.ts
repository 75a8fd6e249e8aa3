import { unwrapResult } from '#features/editor/application';
import { duplicateView } from '#features/views/application';
import { addSheet, drawTestSheet } from '#test/builders/sheets';
import { createEditorWithWall } from '#test/builders/walls';
import { PlacementTool } from '../application';
import { SHEET_SCALE } from '../domain';

/** Drags the first of two plans from its middle at (125, 200), at one point per paper mm. */
function dragPlan([x, y], lastPhase = 'up') {
  const { editor } = createEditorWithWall({ length: 5000 });
  const otherViewId = unwrapResult(editor.runTransaction(duplicateView({ viewId: 'plan-1' })));
  const sheetId = addSheet(editor, {
    placements: [
      { viewId: 'plan-1', origin: { x: 100, y: 200 } },
      { viewId: otherViewId, origin: { x: 300, y: 100 } },
    ],
  });
  const tool = new PlacementTool(editor);
  tool.setDrawing(drawTestSheet(editor, sheetId));
  const sendInput = (phase, paperX, paperY) =>
    tool.handlePointer({
      phase,
      kind: 'stylus',
      point: { x: paperX * SHEET_SCALE, y: paperY * SHEET_SCALE },
      mmPerPoint: SHEET_SCALE,
    });
  sendInput('down', 125, 200);
  sendInput('move', x, y);
  sendInput(lastPhase, x, y);
  return { tool, origin: editor.model.getRecord('sheets', sheetId).placements[0].origin };
}

describe('PlacementTool', () => {
  it('moves a view with the pointer', () => {
    expect(dragPlan([155, 240]).origin).toEqual({ x: 130, y: 240 });
  });

  it('aligns a view with another one', () => {
    expect(dragPlan([155, 104]).origin).toEqual({ x: 130, y: 100 });
  });

  it('selects a view without moving it on an unsteady tap', () => {
    const { tool, origin } = dragPlan([127, 201]);

    expect(tool.store.getState().selectedViewId).toBe('plan-1');
    expect(origin).toEqual({ x: 100, y: 200 });
  });

  it('moves nothing if a pinch interrupts the drag', () => {
    expect(dragPlan([155, 240], 'interrupt').origin).toEqual({ x: 100, y: 200 });
  });
});
