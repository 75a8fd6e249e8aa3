import { copyLevel, createLevel } from '#features/datums/application';
import { createCurtainWall } from '#features/elements/application';
import { getLevelElevation } from '#features/model/domain';
import { addStair } from '#test/builders/circulation';
import { addComponent } from '#test/builders/components';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addDoor, addSlab, createRectangleLoop, listElements } from '#test/builders/elements';
import { addWall, addWallRectangle } from '#test/builders/walls';

const { translate } = createTestTextContext();
const STAIR_PATH = [
  [1000, 4000],
  [5160, 4000],
];

let editor;
let southWallId;

beforeEach(() => {
  editor = createTestEditor();
  [southWallId] = addWallRectangle(editor, [0, 0], [8000, 6000]);
});

function copyStorey(levelId = 'level-1', input = {}) {
  return commitCommand(
    editor,
    copyLevel({ levelId, shouldCopyElements: true, translate, ...input }),
  );
}

function listElevations(category) {
  return listElements(editor.model, category)
    .map(({ levelId }) => getLevelElevation(editor.model, levelId))
    .sort((a, b) => a - b);
}

describe('a copy of the ground storey', () => {
  it('has no entrance door', () => {
    addDoor(editor, southWallId, 2000);

    copyStorey();

    expect(listElevations('door')).toEqual([0]);
  });

  it('has the interior doors', () => {
    addDoor(editor, addWall(editor, [0, 1000], [8000, 1000]), 2000);

    copyStorey();

    expect(listElevations('door')).toEqual([0, 3000]);
  });

  it('has the door to a terrace, which becomes a balcony', () => {
    addDoor(editor, southWallId, 2000);
    addSlab(editor, [createRectangleLoop([0, -2000], [4000, -100])]);

    copyStorey();

    expect(listElevations('door')).toEqual([0, 3000]);
  });

  it('has no entrance in a curtain wall', () => {
    const baseLine = [0, 8000].map(x => ({ x, y: 0 }));
    const panelOverrides = [{ u: 2000, v: 100, panelTypeId: 'panel-door' }];
    commitCommand(editor, createCurtainWall({ levelId: 'level-1', baseLine, panelOverrides }));

    const levelId = copyStorey();

    const copy = listElements(editor.model, 'curtainWall').find(wall => wall.levelId === levelId);
    expect(copy.panelOverrides).toEqual([]);
  });

  it.each([
    [[12_000, 3000], [0]],
    [
      [3000, 3000],
      [0, 3000],
    ],
  ])('has a component only if it stands indoors: %j', (point, expectedElevations) => {
    addComponent(editor, 'chair', point);

    copyStorey();

    expect(listElevations('component')).toEqual(expectedElevations);
  });
});

describe('a copy of an upper storey', () => {
  it('has its French window', () => {
    const [wallId] = addWallRectangle(editor, [0, 0], [8000, 6000], { levelId: 'level-2' });
    addDoor(editor, wallId, 2000);

    copyStorey('level-2');

    expect(listElevations('door')).toEqual([3000, 6000]);
  });
});

describe('the stair of a copied storey', () => {
  beforeEach(() => {
    addStair(editor, STAIR_PATH);
  });

  it('is not repeated on the top floor', () => {
    copyStorey();

    expect(listElevations('stair')).toEqual([0]);
  });

  it.each(['level-1', 'level-2'])('is added below a further copy of %s', levelId => {
    copyStorey();

    copyStorey(levelId);

    expect(listElevations('stair')).toEqual([0, 3000]);
  });

  it('is repeated under an existing storey', () => {
    const levelId = commitCommand(editor, createLevel({ translate }));
    addWallRectangle(editor, [0, 0], [8000, 6000], { levelId });

    copyStorey('level-1', { elevation: 3000 });

    expect(listElevations('stair')).toEqual([0, 3000]);
  });
});
