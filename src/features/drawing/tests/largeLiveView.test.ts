import { deleteRecords } from '#features/editor/application';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';
import { createFrontView, openView } from './drawTestScene';
import { getLineLength } from './measureDrawing';

jest.mock('../domain/regions/divideView', () => ({
  ...jest.requireActual('../domain/regions/divideView'),
  shouldDivideView: () => true,
}));

const WHOLE_VIEW = { minX: -20_000, minY: -20_000, maxX: 20_000, maxY: 20_000 };

function openWallElevation() {
  const editor = createTestEditor(createTestDocument({ views: [createFrontView(-1000)] }));
  const wallId = addWall(editor, [0, 0], [5000, 0]);
  const drawing = openView(editor.model, 'view');
  completeJob(drawing.updateDisplayList());
  return { editor, wallId, drawing };
}

describe('an open view with too many elements to keep', () => {
  it('draws a new wall', () => {
    const { editor, drawing } = openWallElevation();

    addWall(editor, [6000, 0], [7000, 0]);

    expect(getLineLength(completeJob(drawing.updateDisplayList()))).toBeCloseTo(
      2 * (5000 + 1000) + 4 * 3000,
    );
  });

  it('picks a wall at a point', () => {
    const { wallId, drawing } = openWallElevation();

    expect(drawing.context.pickRecords({ x: 2500, y: 1500 }, 10)).toEqual([wallId]);
  });

  it('does not select a deleted wall that is still drawn', () => {
    const { editor, wallId, drawing } = openWallElevation();

    commitCommand(editor, deleteRecords([wallId]));

    expect(drawing.context.pickRecordsInBounds(WHOLE_VIEW, 'crossing')).not.toContain(wallId);
  });
});
