import { createElevation, createSection } from '#features/views/application';
import { setParameter } from '#features/editor/application';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addRoom, addSlabInEnclosure } from '#test/builders/elements';
import { addWallRectangle } from '#test/builders/walls';

const { translate } = createTestTextContext();
let driver, editor, southId, eastId, northId, westId;

const getSelection = () => [...editor.store.getState().selectedIds].sort();

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
  [southId, eastId, northId, westId] = addWallRectangle(editor, [0, 0], [6000, 4000]);
});

describe('a tap', () => {
  it('replaces the selection', () => {
    driver.tapPoints([3000, 0], [6000, 2000]);

    expect(getSelection()).toEqual([eastId]);
  });

  it('clears the selection where nothing is drawn', () => {
    driver.tapPoints([3000, 0], [9000, 9000]);

    expect(getSelection()).toEqual([]);
  });

  it('cycles through overlapping elements when it is repeated', () => {
    const roomId = addRoom(editor, [3000, 2000]);
    const floorId = addSlabInEnclosure(editor, [3000, 2000]);

    const selections = [1, 2, 3].flatMap(() => {
      driver.tapPoints([1000, 3000]);
      return getSelection();
    });

    expect(selections).toEqual([roomId, floorId, roomId]);
  });
});

describe('a box', () => {
  it('selects what it encloses when it is drawn to the right', () => {
    driver.dragThrough([
      [-1000, -1000],
      [7000, 1000],
    ]);

    expect(getSelection()).toEqual([southId]);
  });

  it('also selects what it crosses when it is drawn to the left', () => {
    driver.dragThrough([
      [7000, 1000],
      [-1000, -1000],
    ]);

    expect(getSelection()).toEqual([southId, eastId, westId]);
  });

  it('keeps the selection when a pinch interrupts it', () => {
    editor.setSelection([northId]);

    driver.sendPointer('down', [-1000, -1000]);
    driver.sendPointer('move', [7000, 1000]);
    driver.sendPointer('interrupt', [7000, 1000]);

    expect(getSelection()).toEqual([northId]);
  });
});

describe('the add or remove mode', () => {
  beforeEach(() => {
    editor.setSelection([southId, eastId]);
    driver.session.setMode('toggleSelection');
  });

  it('adds a tapped element', () => {
    driver.tapPoints([3000, 4000]);

    expect(getSelection()).toEqual([southId, eastId, northId]);
  });

  it('removes a tapped element that is selected', () => {
    driver.tapPoints([3000, 0]);

    expect(getSelection()).toEqual([eastId]);
  });

  it('ends with the selection', () => {
    driver.pressKey('Escape');

    expect(driver.getState().modeId).toBe('replaceSelection');
  });
});

it('clears the selection with Escape', () => {
  driver.tapPoints([3000, 0]);

  driver.pressKey('Escape');

  expect(getSelection()).toEqual([]);
});

it('selects the elements of the open plan with Ctrl+A', () => {
  addWallRectangle(editor, [0, 0], [6000, 4000], { levelId: 'level-2' });

  driver.pressKey('a', { hasCommandModifier: true });

  expect(getSelection()).toEqual([southId, eastId, northId, westId]);
});

describe('a marker', () => {
  const addElevation = () =>
    commitCommand(
      editor,
      createElevation({ levelId: 'level-1', point: { x: 3000, y: -3000 }, translate }),
    );

  it('opens its view when its head is tapped', () => {
    const viewId = addElevation();

    driver.tapPoints([3000, -3000]);

    expect(driver.requests).toEqual([{ type: 'openView', viewId }]);
  });

  it('is selected by a drag from its head', () => {
    const viewId = addElevation();

    driver.dragThrough([
      [3000, -3000],
      [3200, -3000],
    ]);

    expect(getSelection()).toEqual([viewId]);
  });

  it('is selected by a tap on its section line', () => {
    const viewId = commitCommand(
      editor,
      createSection({ start: { x: -2000, y: 2000 }, end: { x: 8000, y: 2000 }, translate }),
    );

    driver.tapPoints([2000, 2000]);

    expect(getSelection()).toEqual([viewId]);
  });
});

describe('the crop box of the open view', () => {
  const getCropBox = () => editor.model.getRecord('views', 'plan-1').cropBox;

  beforeEach(() => {
    commitCommand(editor, setParameter(['plan-1'], 'isCropped', true));
    driver.tapPoints([getCropBox().maxX, 500]);
  });

  it('follows its handle', () => {
    const { maxX } = getCropBox();

    driver.dragThrough([
      [maxX, 2000],
      [maxX + 1000, 2300],
    ]);

    expect(getCropBox().maxX).toBe(maxX + 1000);
  });

  it('is deselected when another view opens', () => {
    driver.openView('plan-2');

    expect(getSelection()).toEqual([]);
  });

  it('is not deleted', () => {
    driver.pressKey('Delete');

    expect(getSelection()).toEqual(['plan-1']);
  });

  it('is no selection for a modify tool', () => {
    driver.typeKeys('MV');

    expect(driver.getState().promptKey).toBe('tools:prompts.pickElements');
  });
});
