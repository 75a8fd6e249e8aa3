import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { addSlab, createRectangleLoop, getParameterValue } from '#test/builders/elements';

function createSketchingDriver() {
  const driver = createTestDriver({ mmPerPoint: 10 });
  driver.session.activateTool('floor');
  driver.session.setMode('rectangle');
  driver.tapPoints([0, 0], [6000, 4000]);
  return driver;
}

function finishAndListAreasM2(driver) {
  driver.pressKey('Enter');
  return driver
    .listElements('floor')
    .map(({ id }) => getParameterValue(driver.editor.model, id, 'area') / 1e6);
}

describe('an unfinished sketch', () => {
  it('continues after another tool was used', () => {
    const driver = createSketchingDriver();

    driver.session.activateTool('wall');
    driver.session.activateTool('floor');

    expect(finishAndListAreasM2(driver)).toEqual([24]);
  });

  it('continues after a mode that does not sketch', () => {
    const driver = createSketchingDriver();

    driver.session.setMode('enclosure');
    driver.session.setMode('line');

    expect(finishAndListAreasM2(driver)).toEqual([24]);
  });

  it('continues after another view was open', () => {
    const driver = createSketchingDriver();

    openSouthElevation(driver);
    driver.openView('plan-1');
    driver.session.activateTool('floor');
    driver.tapPoints([1000, 1000], [3000, 2000]);

    expect(finishAndListAreasM2(driver)).toEqual([24 - 2]);
  });

  it('is reported as kept when its tool is left', () => {
    const driver = createSketchingDriver();

    driver.session.activateTool('wall');

    expect(driver.requests).toEqual([{ type: 'reportSketchKept' }]);
  });

  it('is still in the tool state after another view was opened', () => {
    const driver = createSketchingDriver();

    openSouthElevation(driver);

    expect(driver.getState().hasUnfinishedSketch).toBe(true);
  });

  it('is not in the tool state after it was finished', () => {
    const driver = createSketchingDriver();

    driver.pressKey('Enter');

    expect(driver.getState().hasUnfinishedSketch).toBe(false);
  });

  it('does not return after it was cancelled', () => {
    const driver = createSketchingDriver();

    while (driver.getState().toolId === 'floor') {
      driver.pressKey('Escape');
    }
    driver.session.activateTool('floor');

    expect(driver.getState().canFinish).toBe(false);
  });

  it('continues when the same floor is edited again', () => {
    const driver = createTestDriver({ mmPerPoint: 10 });
    driver.editor.setSelection([
      addSlab(driver.editor, [createRectangleLoop([0, 0], [6000, 4000])]),
    ]);
    driver.session.activateTool('editSketch');
    driver.dragThrough([
      [6000, 2000],
      [7000, 2000],
    ]);

    driver.session.activateTool('wall');
    driver.session.activateTool('editSketch');
    driver.tapPoints([5000, 3000]);

    expect(finishAndListAreasM2(driver)).toEqual([28]);
  });
});
