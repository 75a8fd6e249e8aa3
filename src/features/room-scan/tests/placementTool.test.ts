import { EditorDriver } from '#features/tools/application';
import { FIXED_ROOM } from '#test/builders/scans';
import { calculateBounds2 } from '#shared/domain/geometry';
import { createPlacementEntry, proposePlacement } from '../application';
import {
  createPendingScan,
  createScanEditor,
  listElements,
  listRoomAreas,
  placeTestScan,
  text,
} from './placeTestScan';

function getViewId({ model }, name) {
  return model.listRecords('views').find(view => view.name === name).id;
}

function startPlacing(editor = createScanEditor()) {
  const driver = new EditorDriver({
    editor,
    text,
    format: text.format,
    viewId: getViewId(editor, 'Level 1'),
    mmPerPoint: 10,
  });
  const scan = createPendingScan(editor, FIXED_ROOM);
  const initialPose = proposePlacement(editor.model, scan).pose;
  driver.session.activateEntry(createPlacementEntry({ scan, initialPose, onPlaced: jest.fn() }));
  return { driver, editor };
}

/** Presses Done, and returns the bounds of the base lines of all walls. */
function finishPlacing({ driver, editor }) {
  driver.session.finishTool();
  const walls = listElements(editor.model, 'wall');
  const { minX, minY, maxX, maxY } = calculateBounds2(walls.flatMap(wall => wall.baseLine));
  return [minX, minY, maxX, maxY].map(value => Math.round(value) + 0);
}

describe('the tool that places a scan', () => {
  it('brings the anchor to a tapped point', () => {
    const placing = startPlacing();

    placing.driver.tapPoints([7000, 5000]);

    expect(finishPlacing(placing)).toEqual([7000, 5000, 11_000, 8000]);
  });

  it('takes a typed origin and angle', () => {
    const placing = startPlacing();

    ['90', '1000', '2000'].forEach(value => {
      placing.driver.typeKeys(value);
      placing.driver.pressKey('Tab');
    });

    expect(finishPlacing(placing)).toEqual([-2000, 2000, 1000, 6000]);
  });

  it('turns the scan by its handle, which snaps to a right angle', () => {
    const placing = startPlacing();

    placing.driver.dragThrough([
      [960, 0],
      [500, 500],
      [20, 1500],
    ]);

    expect(finishPlacing(placing)).toEqual([-3000, 0, 0, 4000]);
  });

  it('snaps a dragged corner to the model', () => {
    const placing = startPlacing(placeTestScan({ walls: FIXED_ROOM.walls }).editor);

    placing.driver.dragThrough([
      [9500, 0],
      [5000, 1000],
      [-130, 1520],
    ]);

    expect(finishPlacing(placing)).toEqual([-4100, 0, 4000, 4500]);
  });

  it('snaps a door to the other side of a door in the model', () => {
    const placing = startPlacing(placeTestScan(FIXED_ROOM).editor);
    placing.driver.typeKeys('180');
    placing.driver.pressKey('Enter');

    placing.driver.tapPoints([8160, 1760]);

    expect(finishPlacing(placing)).toEqual([0, -1300, 8100, 3000]);
    expect(listElements(placing.editor.model, 'door')).toHaveLength(1);
    expect(listRoomAreas(placing.editor.model)).toEqual([12, 12]);
  });

  it('follows the user to the plan of another level', () => {
    const placing = startPlacing();
    const { model } = placing.editor;

    placing.driver.openView(getViewId(placing.editor, 'Level 2'));
    finishPlacing(placing);

    expect(model.getRecord('levels', listElements(model, 'room')[0].levelId).name).toBe('Level 2');
  });

  it('changes nothing if it is cancelled', () => {
    const { driver, editor } = startPlacing();
    driver.tapPoints([7000, 5000]);

    driver.pressKey('Escape');

    expect(driver.session.store.getState().toolId).toBe('select');
    expect(editor.store.getState().canUndo).toBe(false);
  });
});
