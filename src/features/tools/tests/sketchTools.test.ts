import { createTestDriver } from '#test/builders/createTestDriver';
import { getVolumeM3 } from '#test/builders/walls';

const THICKNESS_M = 0.2;

function createSketchDriver(...points) {
  const driver = createTestDriver({ shortcut: 'SB' });
  driver.session.setMode('line');
  driver.tapPoints(...points);
  return driver;
}

function finishAndGetAreaM2(driver) {
  driver.pressKey('Enter');
  return (
    getVolumeM3(
      driver.editor.model,
      driver.listElements('floor').map(floor => floor.id),
    ) / THICKNESS_M
  );
}

function countFaultMarkers(driver) {
  return driver.getState().overlay.filter(primitive => primitive.stroke?.colour === 'error').length;
}

describe('a floor sketch', () => {
  it('has an opening for an inner loop', () => {
    const driver = createSketchDriver();
    driver.session.setMode('rectangle');

    driver.tapPoints([0, 0], [6000, 4000], [1000, 1000], [3000, 2000]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(24 - 2);
  });

  it('combines lines and arcs', () => {
    const driver = createSketchDriver([4000, 2000], [0, 2000], [0, 0], [4000, 0]);

    driver.session.setMode('arc');
    driver.tapPoints([4000, 2000], [5000, 1000]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(8 + Math.PI / 2, 1);
  });

  it('connects lines that are dragged in any order and direction', () => {
    const driver = createSketchDriver();

    driver.dragThrough([
      [0, 0],
      [4000, 0],
    ]);
    driver.dragThrough([
      [0, 3000],
      [4004, 3],
    ]);
    driver.dragThrough([
      [3, -2],
      [-4, 3002],
    ]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(6);
  });

  it('refuses a typed length beyond the size of any model', () => {
    const driver = createSketchDriver([0, 0]);

    expect(() => driver.typeValues(99_999_999_999)).toThrow(
      expect.objectContaining({ code: 'valueOutOfRange' }),
    );
  });

  it('marks both ends of an open outline', () => {
    const driver = createSketchDriver([0, 0], [4000, 0], [4000, 3000]);

    driver.session.finishTool();

    expect(countFaultMarkers(driver)).toBe(2);
  });

  it('marks where the outline crosses itself', () => {
    const driver = createSketchDriver([0, 0], [4000, 3000], [4000, 0], [0, 3000], [0, 0]);

    driver.session.finishTool();

    expect(countFaultMarkers(driver)).toBe(1);
  });

  it('can be completed after a refusal', () => {
    const driver = createSketchDriver([0, 0], [4000, 0], [4000, 3000]);
    expect(() => driver.pressKey('Enter')).toThrow(
      expect.objectContaining({ code: 'sketchNotClosed' }),
    );

    driver.tapPoints([4000, 3000], [0, 0]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(6);
  });

  it('loses only its last line to an undo', () => {
    const driver = createSketchDriver([0, 0], [4000, 0], [9000, 9000]);

    driver.session.undo();
    driver.tapPoints([4000, 3000], [0, 0]);

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(6);
  });

  it('comes back with an undo after it was cancelled', () => {
    const driver = createSketchDriver([0, 0], [4000, 0], [4000, 3000], [0, 0]);
    driver.pressKey('Escape');

    driver.session.undo();

    expect(finishAndGetAreaM2(driver)).toBeCloseTo(6);
  });
});
