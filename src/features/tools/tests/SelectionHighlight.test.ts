import { createTestDriver } from '#test/builders/createTestDriver';
import { addWall } from '#test/builders/walls';
import { installFakeTimers } from '#test/fakes/installFakeTimers';

const WALL_COUNT = 60;

function selectManyWalls() {
  const driver = createTestDriver();
  const wallIds = Array.from({ length: WALL_COUNT }, (_value, index) =>
    addWall(driver.editor, [0, index * 1000], [5000, index * 1000]),
  );
  driver.editor.setSelection(wallIds);
  return driver;
}

beforeEach(() => installFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the highlight of a large selection', () => {
  it('has an outline for each wall once its job has ended', async () => {
    const driver = selectManyWalls();

    await jest.runAllTimersAsync();

    expect(driver.getState().highlight).toHaveLength(WALL_COUNT);
  });

  it('does not appear after the selection is cleared', async () => {
    const driver = selectManyWalls();

    driver.editor.setSelection([]);
    await jest.runAllTimersAsync();

    expect(driver.getState().highlight).toEqual([]);
  });
});
