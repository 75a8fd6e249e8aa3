import { getComponentFootprint } from '#features/elements/domain';
import { addComponent, addLibraryFamily } from '#test/builders/components';
import { createTestDriver } from '#test/builders/createTestDriver';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addWall, addWallRectangle } from '#test/builders/walls';

/** The room's clear size is 6000 × 4000, with a corner at the origin. */
function startPlacing(builderName) {
  const editor = createTestEditor();
  addWallRectangle(editor, [-100, -100], [6100, 4100]);
  const typeId = addLibraryFamily(editor, builderName);
  const driver = createTestDriver({ editor, shortcut: 'CM', mmPerPoint: 10 });
  driver.session.setDraftType(typeId);
  return driver;
}

const getLastComponent = driver => driver.listElements('component').at(-1);

describe('the component tool', () => {
  it.each([
    ['north', [3000, 3800], { x: 3000, y: 3550 }, 0],
    ['west', [200, 2000], { x: 450, y: 2000 }, 90],
    ['south', [3000, -50], { x: 3000, y: 450 }, 180],
    ['east', [5500, 2000], { x: 5550, y: 2000 }, 270],
  ])('backs a sofa onto the %s wall', (_name, tap, point, rotation) => {
    const driver = startPlacing('sofa');

    driver.runStep({ tap });

    expect(getLastComponent(driver)).toMatchObject({ point, rotation });
  });

  it('leaves a component unrotated in the middle of the room', () => {
    const driver = startPlacing('table');

    driver.runStep({ tap: [2500, 1500] });

    expect(getLastComponent(driver)).toMatchObject({ point: { x: 2500, y: 1500 }, rotation: 0 });
  });

  it('slides a component out of a corner', () => {
    const driver = startPlacing('sofa');

    driver.runStep({ tap: [400, 3900] });

    expect(getLastComponent(driver).point).toEqual({ x: 1100, y: 3550 });
  });

  it('closes the gap to the previous kitchen unit', () => {
    const driver = startPlacing('kitchenUnit');
    driver.runStep({ tap: [300, 3900] });

    driver.runStep({ tap: [970, 3900] });

    expect(getLastComponent(driver).point).toEqual({ x: 900, y: 3700 });
  });

  it('hangs a wall cabinet over a kitchen unit without moving aside', () => {
    const driver = startPlacing('wallCabinet');
    addComponent(driver.editor, 'kitchenUnit', [2500, 3700]);

    driver.runStep({ tap: [3000, 3900] });

    expect(getLastComponent(driver).point).toEqual({ x: 3000, y: 3825 });
  });

  it('turns a component to a slanted wall', () => {
    const driver = startPlacing('kitchenUnit');
    addWall(driver.editor, [10_000, 0], [14_000, 4000]);

    driver.runStep({ tap: [12_200, 1800] });

    expect(getLastComponent(driver).rotation).toBe(45);
  });

  it('keeps the back corners out of a concave wall', () => {
    const driver = startPlacing('sofa');
    addWall(driver.editor, [23_000, 0], [17_000, 0], { bulge: 1 });

    driver.runStep({ tap: [20_000, 2800] });

    const radii = getComponentFootprint(getLastComponent(driver)).map(({ x, y }) =>
      Math.hypot(x - 20_000, y),
    );
    expect(Math.max(...radii)).toBeCloseTo(2900, 1);
  });

  it('moves the last component to a typed distance from the corner', () => {
    const driver = startPlacing('sofa');
    driver.runStep({ tap: [2000, 3900] });

    driver.enterValue('last.leftGap', 1500);
    driver.enterValue('last.leftGap', 350);

    expect(driver.listElements('component')).toMatchObject([{ point: { x: 1450, y: 3550 } }]);
  });

  it('gives the last component a typed rotation', () => {
    const driver = startPlacing('table');
    driver.runStep({ tap: [2500, 1500] });

    driver.enterValue('last.rotation', 33);

    expect(driver.listElements('component')).toMatchObject([{ rotation: 33 }]);
  });

  it('turns the front towards a drag in the rotate mode', () => {
    const driver = startPlacing('chair');
    driver.session.setMode('dragToRotate');

    driver.runStep({
      drag: [
        [2500, 1500],
        [3000, 1700],
        [3500, 2500],
      ],
    });

    expect(getLastComponent(driver)).toMatchObject({ point: { x: 2500, y: 1500 }, rotation: 135 });
  });

  it('places a component at the size of its options', () => {
    const driver = startPlacing('sofa');
    driver.session.setDraftParameter('depth', 1000);

    driver.runStep({ tap: [3000, 3900] });

    expect(getLastComponent(driver)).toMatchObject({ depth: 1000, point: { x: 3000, y: 3500 } });
  });
});

it('moves a selected component to a typed distance from a wall', () => {
  const driver = startPlacing('table');
  driver.runStep({ tap: [2000, 1500] });
  driver.typeKeys('MD');
  driver.runStep({ tap: [2200, 1600] });

  driver.enterValue('sideDistance', 1000);

  expect(getLastComponent(driver).point).toEqual({ x: 1800, y: 1500 });
});
