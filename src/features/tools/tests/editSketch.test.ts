import { createTestDriver } from '#test/builders/createTestDriver';
import { addSlab, createRectangleLoop, getParameterValue } from '#test/builders/elements';

const OUTLINE = createRectangleLoop([0, 0], [6000, 4000]);

function createEditingDriver(modeId, boundary = [OUTLINE]) {
  const driver = createTestDriver({ mmPerPoint: 10 });
  addSlab(driver.editor, boundary);
  driver.session.activateTool('editSketch');
  driver.tapPoints([5000, 3000]);
  driver.session.setMode(modeId);
  return driver;
}

function finishAndGetAreaM2(driver) {
  driver.pressKey('Enter');
  return getParameterValue(driver.editor.model, driver.listElements('floor')[0].id, 'area') / 1e6;
}

describe('editing the boundary of a floor', () => {
  it('moves an edge', () => {
    const driver = createEditingDriver('moveEdge');

    driver.dragThrough([
      [6000, 2000],
      [7000, 2000],
    ]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(28);
  });

  it('moves a vertex', () => {
    const driver = createEditingDriver('moveEdge');

    driver.dragThrough([
      [6000, 4000],
      [8000, 4000],
    ]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(28);
  });

  it('adds an opening', () => {
    const driver = createEditingDriver('rectangle');

    driver.tapPoints([1000, 1000], [3000, 2000]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(22);
  });

  it('removes an opening', () => {
    const driver = createEditingDriver('eraseEdge', [
      OUTLINE,
      createRectangleLoop([1000, 1000], [3000, 2000]),
    ]);

    driver.tapPoints([2000, 1000], [3000, 1500], [2000, 2000], [1000, 1500]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(24);
  });

  it('replaces an edge with two', () => {
    const driver = createEditingDriver('eraseEdge');
    driver.tapPoints([6000, 2000]);

    driver.session.setMode('line');
    driver.tapPoints([6000, 0], [8000, 2000], [6000, 4000]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(28, 1);
  });

  it('refuses an open outline', () => {
    const driver = createEditingDriver('eraseEdge');

    driver.tapPoints([6000, 2000]);

    expect(() => driver.pressKey('Enter')).toThrow(
      expect.objectContaining({ code: 'sketchNotClosed' }),
    );
  });

  it('returns to the original boundary when it is cancelled', () => {
    const driver = createEditingDriver('eraseEdge');
    driver.tapPoints([6000, 2000]);

    driver.pressKey('Escape');

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(24);
  });
});
