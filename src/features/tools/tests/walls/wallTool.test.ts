import { findEnclosure, getWallLayout } from '#features/elements/domain';
import { findArc } from '#shared/domain/geometry';
import { createTestDriver } from '#test/builders/createTestDriver';

function createWallDriver(modeId = 'line', options = {}) {
  const driver = createTestDriver({ shortcut: 'WA', ...options });
  driver.session.setMode(modeId);
  return driver;
}

describe('a chain of walls', () => {
  it('gets one wall for each tap after the first', () => {
    const driver = createWallDriver();

    driver.tapPoints([0, 0], [4000, 0], [4000, 3000]);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 4000, 0],
      [4000, 0, 4000, 3000],
    ]);
  });

  it('starts anew with each drag', () => {
    const driver = createWallDriver();

    driver.dragThrough([
      [0, 0],
      [4000, 0],
    ]);
    driver.dragThrough([
      [0, 2000],
      [4000, 2000],
    ]);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 4000, 0],
      [0, 2000, 4000, 2000],
    ]);
  });

  it('takes the end of a drag as its next point after a tap', () => {
    const driver = createWallDriver();

    driver.tapPoints([0, 0]);
    driver.dragThrough([
      [3500, 200],
      [4000, 0],
    ]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 4000, 0]]);
  });

  it('gives way to a long drag elsewhere', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0], [4000, 0]);

    driver.dragThrough([
      [0, 2000],
      [3000, 2000],
    ]);

    expect(driver.listBaseLines()[1]).toEqual([0, 2000, 3000, 2000]);
  });

  it('ends when it closes', () => {
    const driver = createWallDriver();

    driver.tapPoints([0, 0], [4000, 0], [4000, 3000], [0, 0]);

    expect(driver.getState().promptKey).toBe('tools:prompts.startPoint');
  });

  it('ends when its last point is tapped again', () => {
    const driver = createWallDriver();

    driver.tapPoints([0, 0], [4000, 0], [4002, 1], [0, 2000]);

    expect(driver.listBaseLines()).toHaveLength(1);
  });

  it('keeps its walls and the tool when it is cancelled', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0], [4000, 0]);

    driver.pressKey('Escape');

    expect([driver.listBaseLines().length, driver.getState().toolId]).toEqual([1, 'wall']);
  });

  it('continues from the previous point after an undo', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0], [4000, 0], [4000, 3000]);

    driver.session.undo();
    driver.tapPoints([4000, -2000]);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 4000, 0],
      [4000, 0, 4000, -2000],
    ]);
  });

  it('continues from the restored end after a redo', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0], [4000, 0]);

    driver.session.undo();
    driver.session.redo();
    driver.tapPoints([4000, 3000]);

    expect(driver.listBaseLines()[1]).toEqual([4000, 0, 4000, 3000]);
  });

  it('gives up its start point to an undo before any earlier wall', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0], [4000, 0], [4000, 0], [0, 2000]);

    driver.session.undo();

    expect([driver.listBaseLines().length, driver.getState().overlay]).toEqual([1, []]);
  });

  it('continues from its end when the mode changes to arc', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0], [4000, 0]);

    driver.session.setMode('arc');
    driver.tapPoints([4000, 2000], [5000, 1000]);

    expect(driver.listElements('wall')[1]).toMatchObject({
      baseLine: [
        { x: 4000, y: 0 },
        { x: 4000, y: 2000 },
      ],
      bulge: expect.closeTo(1),
    });
  });

  it('offers the wall under the pointer as a preview command', () => {
    const driver = createWallDriver();
    driver.tapPoints([0, 0]);

    driver.sendPointer('hover', [2500, 0]);

    const preview = driver.editor.previewTransaction(
      driver.getState().previewCommand,
      ({ model }) => model.listRecords('elements'),
    );
    expect(preview.value).toMatchObject([{ baseLine: [{ x: 0 }, { x: 2500 }] }]);
  });
});

describe('a rectangle of walls', () => {
  it.each([
    [
      [0, 0],
      [5000, 4000],
    ],
    [
      [5000, 0],
      [0, 4000],
    ],
  ])('has its exterior outside when it is dragged from %j to %j', (start, end) => {
    const driver = createWallDriver('rectangle');
    driver.session.setDraftParameter('locationLine', 'finishInt');

    driver.dragThrough([start, end]);

    expect(findEnclosure(driver.editor.model, 'level-1', { x: 1000, y: 1000 }).area).toBeCloseTo(
      5000 * 4000,
    );
  });

  it('is one undo step', () => {
    const driver = createWallDriver('rectangle');
    driver.tapPoints([0, 0], [5000, 4000]);

    driver.session.undo();

    expect(driver.listBaseLines()).toEqual([]);
  });

  it('asks for the depth after a typed width', () => {
    const driver = createWallDriver('rectangle');
    driver.tapPoints([0, 0]);

    driver.enterValue('width', 5000);

    expect(driver.getState().entry.label.key).toBe('depth');
  });

  it('keeps its first corner when its size is corrected', () => {
    const driver = createWallDriver('rectangle');
    driver.dragThrough([
      [0, 0],
      [-4700, 3900],
    ]);

    driver.typeValues(5000, 4000);

    expect(driver.listBaseLines()).toContainEqual([-5000, 4000, 0, 4000]);
  });
});

describe('an arc wall', () => {
  const getRadius = driver =>
    findArc(getWallLayout(driver.listElements('wall')[0], driver.editor.model).curve).radius;

  it('takes a typed radius in place of its third point', () => {
    const driver = createWallDriver('arc');
    driver.dragThrough([
      [0, 0],
      [4000, 0],
    ]);

    driver.enterValue('radius', 2500);

    expect(getRadius(driver)).toBeCloseTo(2500);
  });

  it('stays on its side when its radius is corrected', () => {
    const driver = createWallDriver('arc');
    driver.tapPoints([0, 0], [4000, 0], [2000, -700]);

    driver.enterValue('last.radius', 2500);

    // The rise is 2500 - 1500, over a half chord of 2000.
    expect(driver.listElements('wall')[0].bulge).toBeCloseTo(0.5);
  });

  it('refuses a radius below half its chord', () => {
    const driver = createWallDriver('arc');
    driver.tapPoints([0, 0], [4000, 0]);

    expect(() => driver.enterValue('radius', 1900)).toThrow(
      expect.objectContaining({ code: 'radiusTooSmall' }),
    );
  });
});
