import { createGrid } from '#features/datums/application';
import { deleteRecords } from '#features/editor/application';
import { createWall } from '#features/elements/application';
import { getTotalArea } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addDoor,
  addRoom,
  addSlab,
  addWindow,
  createLoop,
  createRectangleLoop,
} from '#test/builders/elements';
import { addWall, addWallRectangle } from '#test/builders/walls';
import { getRecordOutline } from '../domain';
import { getBoundsAround } from '../domain/picking/ElementSource';
import { createFrontView, openView, PLAN, TEXT } from './drawTestScene';

/** A 12 x 8 m room with a door and a window in its south wall. `view` is its south elevation. */
function openRoom(viewId) {
  const editor = createTestEditor(createTestDocument({ views: [createFrontView()] }));
  const [southId, eastId] = addWallRectangle(editor, [0, 0], [12_000, 8000]);
  const drawing = openView(editor.model, viewId);
  return {
    editor,
    drawing,
    context: drawing.context,
    southId,
    eastId,
    doorId: addDoor(editor, southId, 2000),
    windowId: addWindow(editor, southId, 6000),
    floorId: addSlab(editor, [createRectangleLoop([0, 0], [12_000, 8000])]),
    roomId: addRoom(editor, [2000, 4000]),
  };
}

function listSnapRecordIds(context, x, y) {
  const candidates = context.getSnapCandidates(getBoundsAround({ x, y }, 50));
  return Array.from(new Set(candidates.map(candidate => candidate.recordId)));
}

function listSnapEndpoints(context, x, y) {
  return context
    .getSnapCandidates(getBoundsAround({ x, y }, 50))
    .flatMap(({ curve }) => [curve.start, curve.end])
    .map(point => [Math.round(point.x), Math.round(point.y)]);
}

describe('the context of a plan', () => {
  it('picks a wall within the tolerance before the room around the point', () => {
    const { context, eastId } = openRoom('plan-1');

    expect(context.pickRecords({ x: 11_850, y: 4000 }, 100)[0]).toBe(eastId);
  });

  it('picks a room far from its label, and then its floor', () => {
    const { context, roomId, floorId } = openRoom('plan-1');

    expect(context.pickRecords({ x: 10_000, y: 6000 }, 100)).toEqual([roomId, floorId]);
  });

  it('picks a door in its opening, even next to the jamb', () => {
    const { context, doorId } = openRoom('plan-1');

    expect(context.pickRecords({ x: 2380, y: 0 }, 200)[0]).toBe(doorId);
  });

  it('picks a wall before a grid that runs along it', () => {
    const { editor, context, eastId } = openRoom('plan-1');
    const gridId = commitCommand(
      editor,
      createGrid({ start: { x: 12_000, y: -2000 }, end: { x: 12_000, y: 9000 } }),
    );

    expect(context.pickRecords({ x: 12_000, y: 4000 }, 50)).toEqual([eastId, gridId]);
  });

  it('selects only what lies entirely inside a window', () => {
    const { context, windowId } = openRoom('plan-1');

    expect(context.pickRecordsInBounds(getBoundsAround({ x: 6000, y: 0 }, 1000), 'window')).toEqual(
      [windowId],
    );
  });

  it('selects what a crossing rectangle touches, not what its bounds overlap', () => {
    const { editor, context, eastId } = openRoom('plan-1');
    addWall(editor, [13_000, 0], [20_000, 7000]);

    expect(
      context.pickRecordsInBounds(getBoundsAround({ x: 13_000, y: 6000 }, 950), 'crossing'),
    ).toEqual([eastId]);
  });

  it('offers the joined outer corner of two walls', () => {
    const { context } = openRoom('plan-1');

    expect(listSnapEndpoints(context, 12_100, -100)).toContainEqual([12_100, -100]);
  });

  it('follows a commit without an update', () => {
    const { editor, context, eastId } = openRoom('plan-1');
    expect(listSnapRecordIds(context, 12_100, 4000)).toEqual([eastId]);

    commitCommand(editor, deleteRecords([eastId]));

    expect(listSnapRecordIds(context, 12_100, 4000)).toEqual([]);
  });

  it('does not offer a wall of the storey below once a floor hides it', () => {
    const { editor, context, eastId } = openRoom('plan-2');
    expect(listSnapRecordIds(context, 12_000, 4000)).toEqual([eastId]);

    addSlab(editor, [createRectangleLoop([-500, -500], [12_500, 8500])], { levelId: 'level-2' });

    expect(listSnapRecordIds(context, 12_000, 4000)).toEqual([]);
  });

  it('picks a low object before the room that it stands in', () => {
    const { editor, context, roomId } = openRoom('plan-1');
    const platformId = addSlab(editor, [createRectangleLoop([7000, 3000], [9000, 5000])], {
      heightOffset: 400,
    });

    expect(context.pickRecords({ x: 8000, y: 4000 }, 50)).toEqual([platformId, roomId]);
  });

  it('converts a point to the level', () => {
    expect(openRoom('plan-2').context.convertToModelPoint({ x: 1, y: 2 })).toEqual({
      x: 1,
      y: 2,
      z: 3000,
    });
  });
});

describe.each([
  ['before it is drawn', () => {}],
  ['after it is drawn', drawing => completeJob(drawing.updateDisplayList())],
])('the context of an elevation %s', (_name, prepareDrawing) => {
  function openElevation() {
    const room = openRoom('view');
    prepareDrawing(room.drawing);
    return room;
  }

  it('picks only what is visible', () => {
    const { context, windowId } = openElevation();

    expect(context.pickRecords({ x: 6000, y: 1500 }, 50)).toEqual([windowId]);
  });

  it('selects only what is visible', () => {
    const { context, southId } = openElevation();

    expect(
      context.pickRecordsInBounds(getBoundsAround({ x: 12_000, y: 1500 }, 500), 'crossing'),
    ).toEqual([southId]);
  });

  it('offers the corner of a window', () => {
    expect(listSnapEndpoints(openElevation().context, 6600, 2100)).toContainEqual([6600, 2100]);
  });

  it('does not offer a hidden edge', () => {
    expect(listSnapRecordIds(openElevation().context, 11_900, 1500)).toEqual([]);
  });

  it('converts a point to the visible surface', () => {
    expect(openElevation().context.convertToModelPoint({ x: 9000, y: 1500 })).toEqual({
      x: 9000,
      y: -100,
      z: 1500,
    });
  });
});

describe('getRecordOutline', () => {
  it('outlines a wall that exists only in a preview', () => {
    const baseLine = createLoop([
      [0, 0],
      [3000, 4000],
    ]);

    const result = createTestEditor().previewTransaction(
      createWall({ levelId: 'level-1', typeId: 'wall-cavity', baseLine }),
      ({ model, value }) => getRecordOutline(model, PLAN, value, TEXT),
    );

    expect(getTotalArea(result.value.regions)).toBeCloseTo(5000 * 350, 0);
  });
});
