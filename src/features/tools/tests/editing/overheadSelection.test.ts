import { addComponent } from '#test/builders/components';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addSlab, createRectangleLoop } from '#test/builders/elements';
import { addWallRectangle } from '#test/builders/walls';

const AROUND_ROOM = [
  [-1000, -1000],
  [7000, 5000],
];

let driver;
let ceilingId;
let lightId;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  addWallRectangle(driver.editor, [0, 0], [6000, 4000]);
  ceilingId = addCeiling('level-1');
  lightId = addComponent(driver.editor, 'ceilingLight', [3000, 2000], { heightOffset: 2500 });
});

function addCeiling(levelId) {
  const boundary = [createRectangleLoop([100, 100], [5900, 3900])];
  return addSlab(driver.editor, boundary, { category: 'ceiling', levelId, heightOffset: 2600 });
}

const getSelectedIds = () => driver.editor.store.getState().selectedIds;

describe('a selection box in a floor plan', () => {
  it('takes the ceiling and the light of an enclosed room', () => {
    driver.dragThrough(AROUND_ROOM);

    expect(getSelectedIds()).toEqual(expect.arrayContaining([ceilingId, lightId]));
  });

  it('lets Copy repeat the ceiling', () => {
    driver.typeKeys('CO');
    driver.dragThrough(AROUND_ROOM);
    driver.pressKey('Enter');

    driver.tapPoints([0, 0], [10_000, 0]);

    expect(driver.listElements('ceiling')[1].boundary[0]).toContainEqual({ x: 10_100, y: 100 });
  });

  it('leaves a ceiling that it only crosses', () => {
    driver.dragThrough([
      [7000, -1000],
      [5000, 5000],
    ]);

    expect(getSelectedIds()).not.toContain(ceilingId);
  });

  it('leaves the light above a piece of furniture', () => {
    const tableId = addComponent(driver.editor, 'table', [3000, 2000]);

    driver.dragThrough([
      [1000, 1000],
      [5000, 3000],
    ]);

    expect(getSelectedIds()).toEqual([tableId]);
  });

  it('leaves the ceiling of another storey', () => {
    const upperCeilingId = addCeiling('level-2');

    driver.dragThrough(AROUND_ROOM);

    expect(getSelectedIds()).not.toContain(upperCeilingId);
  });

  it('leaves ceilings if the plan hides their category', () => {
    const plan = {
      ...driver.editor.model.getRecord('views', 'plan-1'),
      hiddenCategories: ['ceiling'],
    };
    commitCommand(driver.editor, transaction => transaction.putRecord('views', plan));

    driver.dragThrough(AROUND_ROOM);

    expect(getSelectedIds()).not.toContain(ceilingId);
  });
});

describe('Select all in a floor plan', () => {
  it('takes the ceilings of the storey', () => {
    driver.pressKey('a', { hasCommandModifier: true });

    expect(getSelectedIds()).toContain(ceilingId);
  });
});
