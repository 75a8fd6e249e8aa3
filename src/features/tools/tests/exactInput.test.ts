import { createTestDriver } from '#test/builders/createTestDriver';
import { addWall, addWallRectangle } from '#test/builders/walls';

function startWall(options = {}) {
  const driver = createTestDriver({ shortcut: 'WA', ...options });
  driver.tapPoints([0, 0]);
  return driver;
}

/** The room's inner faces are at x = 100, x = 7900, y = 100 and y = 4900. */
function createRoomDriver() {
  const driver = createTestDriver({ shortcut: 'WA', mmPerPoint: 20 });
  addWallRectangle(driver.editor, [0, 0], [8000, 5000]);
  return driver;
}

describe('a typed length', () => {
  it('goes towards the hovering pointer', () => {
    const driver = startWall();
    driver.sendPointer('hover', [-600, 800]);

    driver.typeValues(5000);

    expect(driver.listBaseLines()).toEqual([[0, 0, -3000, 4000]]);
  });

  it('continues the last segment after a stylus hovered to its label', () => {
    const driver = startWall();
    driver.tapPoints([0, 2000]);
    driver.sendPointer('hover', [900, 2600]);
    driver.sendPointer('leave', [900, 2600]);

    expect(driver.getValue('angle')).toBeCloseTo(90);
  });

  it('keeps its label in the bar while a stylus hovers', () => {
    const driver = startWall();
    driver.tapPoints([0, 2000]);

    driver.sendPointer('hover', [900, 2600]);

    expect(driver.getState().values).toContainEqual(
      expect.objectContaining({ key: 'length', isRepeatedInBar: true }),
    );
  });

  it('takes the angle that is typed after Tab', () => {
    const driver = startWall();

    driver.typeValues(5000, 270);

    expect(driver.listBaseLines()).toEqual([[0, 0, 0, -5000]]);
  });

  it('suspends the shortcuts while its unit is typed', () => {
    const driver = startWall({ units: 'm' });

    driver.typeValues('3000mm');

    expect([driver.listBaseLines(), driver.getState().toolId]).toEqual([[[0, 0, 3000, 0]], 'wall']);
  });

  it('is read in feet and inches in an imperial project', () => {
    const driver = startWall({ units: 'ft-in' });

    driver.typeKeys(`8'3"`);

    expect(driver.getState().entry.value).toBe(2514.6);
  });

  it('stays in the entry with a message if it is invalid', () => {
    const driver = startWall();
    driver.typeKeys('30x');

    driver.session.confirmEntry();

    expect(driver.getState().entry).toMatchObject({
      text: '30x',
      error: 'Enter a length, such as 2500',
    });
  });

  it('can be retyped after the wall was refused', () => {
    const driver = startWall();
    driver.typeKeys('5');
    driver.session.confirmEntry();

    driver.typeValues('00');

    expect(driver.listBaseLines()).toEqual([[0, 0, 500, 0]]);
  });

  it('is confirmed by a contact on the canvas, which draws nothing itself', () => {
    const driver = startWall();
    driver.typeKeys('5000');

    driver.tapPoints([9000, 9000]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 5000, 0]]);
  });

  it('is applied before Done ends the chain', () => {
    const driver = startWall();
    driver.typeKeys('5000');

    driver.session.finishTool();

    expect(driver.listBaseLines()).toEqual([[0, 0, 5000, 0]]);
  });

  it('draws the next segment from the bar without a pointer', () => {
    const driver = startWall();
    driver.tapPoints([4000, 0]);

    driver.session.openEntry('length');
    driver.typeValues(3000, 90);

    expect(driver.listBaseLines()[1]).toEqual([4000, 0, 4000, 3000]);
  });
});

describe('a correction of the last segment', () => {
  function drawAndCorrect() {
    const driver = startWall();
    driver.tapPoints([3900, 0]);
    driver.enterValue('last.length', 4130);
    return driver;
  }

  it('moves the point that the chain continues from', () => {
    const driver = drawAndCorrect();

    driver.tapPoints([4130, 3000]);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 4130, 0],
      [4130, 0, 4130, 3000],
    ]);
  });

  it('is part of the undo step of the segment, also when it is repeated', () => {
    const driver = drawAndCorrect();
    driver.enterValue('last.angle', 30);

    driver.session.undo();

    expect([driver.listBaseLines(), driver.editor.store.getState().canUndo]).toEqual([[], false]);
  });

  it('keeps the type that the segment was drawn with', () => {
    const driver = drawAndCorrect();
    driver.session.setDraftType('wall-300');

    driver.enterValue('last.length', 5000);

    expect(driver.listElements('wall')[0].typeId).toBe('wall-200');
  });

  it('changes nothing when no text is typed', () => {
    const driver = drawAndCorrect();
    const { document } = driver.editor.store.getState();

    driver.enterValue('last.length', '');

    expect(driver.editor.store.getState().document).toBe(document);
  });

  it('stays available while the pointer hovers towards its label', () => {
    const driver = drawAndCorrect();

    driver.sendPointer('hover', [2000, 900]);

    expect(driver.getValue('last.length')).toBe(4130);
  });
});

describe('a wall that starts on another wall', () => {
  it('takes its distance from the corner before it is drawn', () => {
    const driver = createRoomDriver();
    driver.tapPoints([2480, 170]);

    driver.enterValue('cornerBefore', 2345);
    driver.enterValue('length', 1500);

    expect(driver.listBaseLines()[4]).toEqual([2445, 100, 2445, 1600]);
  });

  it('takes its distance from the corner after it is drawn', () => {
    const driver = createRoomDriver();
    driver.dragThrough([
      [5480, 170],
      [5550, 4830],
    ]);

    driver.enterValue('last.cornerAfter', 2345);

    expect(driver.listBaseLines()[4]).toEqual([5555, 100, 5555, 4900]);
  });

  it('is measured between the near faces when the stroke overshoots', () => {
    const driver = createRoomDriver();

    driver.dragThrough([
      [2500, -120],
      [2500, 5130],
    ]);

    expect(driver.getValue('last.length')).toBeCloseTo(4800);
  });

  it('keeps its end on a slanted wall when its start moves', () => {
    const driver = createTestDriver({ shortcut: 'WA' });
    addWall(driver.editor, [0, 0], [8000, 0]);
    addWall(driver.editor, [0, 3000], [8000, 7000]);
    driver.dragThrough([
      [2000, 0],
      [2000, 4000],
    ]);

    driver.enterValue('last.cornerBefore', 3000);

    expect(driver.listBaseLines()[2]).toEqual([3000, 0, 3000, 4500]);
  });
});
