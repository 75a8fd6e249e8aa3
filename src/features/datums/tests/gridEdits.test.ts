import { createGrid, setGridSpacing } from '#features/datums/application';
import { getGridPosition, listGrids } from '#features/datums/domain';
import { setParameter, setPinned, transformRecords } from '#features/editor/application';
import { createTranslation } from '#shared/domain/geometry';
import { commitCommand } from '#test/builders/createTestEditor';
import { createRenovation } from '#test/builders/renovations';
import { addBeam, addColumn } from '#test/builders/structure';
import { getBaseLineEnds } from '#test/builders/walls';

let editor;
/** Three vertical grids, 6000 apart, and a horizontal one at y = 0. */
let gridIds;

beforeEach(() => {
  editor = createRenovation().editor;
  gridIds = [
    ...[0, 6000, 12_000].map(x => ({ start: { x, y: -2000 }, end: { x, y: 8000 } })),
    { start: { x: -2000, y: 0 }, end: { x: 14_000, y: 0 } },
  ].map(line => commitCommand(editor, createGrid(line)));
});

function getPoint(columnId) {
  return editor.model.getRecord('elements', columnId).point;
}

function moveDiagonally(ids) {
  commitCommand(
    editor,
    transformRecords(ids, { plan: createTranslation({ x: 500, y: 300 }), offsetZ: 0 }),
  );
}

describe('setGridSpacing', () => {
  it('keeps the following bays', () => {
    commitCommand(editor, setGridSpacing({ gridId: gridIds[1], spacing: 7200 }));

    expect(listGrids(editor.model).slice(1, 3).map(getGridPosition)).toEqual([7200, 13_200]);
  });

  it('keeps a beam on its columns when one of them takes the position of the next', () => {
    [0, 6000, 12_000].forEach(x => addColumn(editor, [x, 0]));
    const beamId = addBeam(editor, [0, 0], [6000, 0]);

    commitCommand(editor, setGridSpacing({ gridId: gridIds[1], spacing: 12_000 }));

    expect(getBaseLineEnds(editor, beamId)[1]).toEqual([12_000, 0]);
  });
});

describe('a column on a moved grid', () => {
  it('follows it sideways', () => {
    const columnId = addColumn(editor, [6000, 4000]);

    commitCommand(editor, setParameter([gridIds[1]], 'position', 6500));

    expect(getPoint(columnId)).toEqual({ x: 6500, y: 4000 });
  });

  it('stays on its intersection when both grids move', () => {
    const columnId = addColumn(editor, [6000, 0]);

    moveDiagonally(gridIds);

    expect(getPoint(columnId)).toEqual({ x: 6500, y: 300 });
  });

  it('moves once if it is selected too', () => {
    const columnId = addColumn(editor, [6000, 4000]);

    moveDiagonally([...gridIds, columnId]);

    expect(getPoint(columnId)).toEqual({ x: 6500, y: 4300 });
  });

  it('stays if it is pinned', () => {
    const columnId = addColumn(editor, [6000, 0]);
    commitCommand(editor, setPinned([columnId], true));

    moveDiagonally(gridIds);

    expect(getPoint(columnId)).toEqual({ x: 6000, y: 0 });
  });

  it('stays if it is from an earlier phase', () => {
    const columnId = addColumn(editor, [6000, 0], { phaseCreatedId: 'phase-existing' });

    moveDiagonally(gridIds);

    expect(getPoint(columnId)).toEqual({ x: 6000, y: 0 });
  });
});
