import { createTestDriver } from '#test/builders/createTestDriver';
import { addWall } from '#test/builders/walls';

function createDriverWithWall(fields) {
  const driver = createTestDriver({ shortcut: 'WA' });
  addWall(driver.editor, [0, 0], [6000, 0], { typeId: 'wall-200', ...fields });
  return driver;
}

describe('drawing along an existing wall', () => {
  it.each([
    ['part of it', [1000, 0], [4000, 0]],
    ['all of it', [0, 0], [6000, 0]],
  ])('refuses a wall inside %s', (_, start, end) => {
    expect(() => createDriverWithWall().tapPoints(start, end)).toThrow(
      expect.objectContaining({ code: 'wallAlreadyPlaced' }),
    );
  });

  it('accepts a wall that rises above it', () => {
    const driver = createDriverWithWall({ height: 1000 });

    driver.tapPoints([0, 0], [6000, 0]);

    expect(driver.listElements('wall')).toHaveLength(2);
  });

  it('leaves out the side that a rectangle shares with it', () => {
    const driver = createDriverWithWall();

    driver.session.setMode('rectangle');
    driver.tapPoints([0, 0], [6000, 4000]);

    expect(driver.listElements('wall')).toHaveLength(1 + 3);
  });
});
