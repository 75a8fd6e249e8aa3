import { copyLevel, createLevel, setStoreyHeight } from '#features/datums/application';
import { setParameter } from '#features/editor/application';
import { listLevels } from '#features/model/domain';
import { findRefusalCode } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createRectangleLoop } from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { addColumn, addFooting, addRebar, getSolidBounds } from '#test/builders/structure';
import { addWall } from '#test/builders/walls';

const { translate } = createTestTextContext();

let editor;

beforeEach(() => {
  editor = createTestEditor();
  addWall(editor, [0, 0], [6000, 0], {
    topConstraint: { kind: 'level', levelId: 'level-2', offset: 0 },
  });
});

function copyFirstStorey(input = {}) {
  commitCommand(
    editor,
    copyLevel({ levelId: 'level-1', shouldCopyElements: true, translate, ...input }),
  );
}

function addFlatRoof(fields = {}) {
  const boundary = [createRectangleLoop([-500, -500], [6500, 4000])];
  addRoof(editor, boundary, { levelId: 'level-2', heightOffset: 0, form: 'flat', ...fields });
}

/** Returns `base-top` of each element, from the lowest. */
function listExtents(category) {
  return editor.model
    .listRecords('elements')
    .filter(element => element.category === category)
    .map(({ id }) => getSolidBounds(editor, id))
    .sort((a, b) => a.minZ - b.minZ)
    .map(({ minZ, maxZ }) => `${minZ}-${maxZ}`);
}

function listLevelNames() {
  return listLevels(editor.model).map(level => level.name);
}

describe('copying a level with its elements', () => {
  it('stacks the storeys without a gap', () => {
    copyFirstStorey();
    copyFirstStorey();

    expect(listExtents('wall')).toEqual(['0-3000', '3000-6000', '6000-9000']);
  });

  it('keeps numbered levels in ascending order', () => {
    copyFirstStorey();

    expect(listLevelNames()).toEqual(['Level 1', 'Level 2', 'Level 3']);
  });

  it('keeps a level with a name of its own on top', () => {
    commitCommand(editor, setParameter(['level-2'], 'name', 'Roof'));

    copyFirstStorey();

    expect(listLevelNames()[2]).toBe('Roof');
  });

  it.each([
    ['Level 1', 'Level 2'],
    ['First floor', 'Second floor'],
    ['Workshop', 'Level 3'],
  ])('names the storey between "%s" and the roof "%s"', (lowerName, expectedName) => {
    commitCommand(editor, setParameter(['level-1'], 'name', lowerName));
    commitCommand(editor, setParameter(['level-2'], 'name', 'Roof'));

    copyFirstStorey();

    expect(listLevelNames()).toEqual([lowerName, expectedName, 'Roof']);
  });

  it.each(['Level 2', 'Roof'])('raises the roof of "%s" onto the new storey', name => {
    commitCommand(editor, setParameter(['level-2'], 'name', name));
    addFlatRoof();

    copyFirstStorey();

    expect(listExtents('roof')).toEqual(['6000-6200']);
    expect(listExtents('wall')).toEqual(['0-3000', '3000-6000']);
  });

  it('raises a roof that was drawn on the copied level, instead of repeating it', () => {
    addFlatRoof({ levelId: 'level-1', heightOffset: 3000 });

    copyFirstStorey();

    expect(listExtents('roof')).toEqual(['6000-6200']);
  });

  it('fills the lowest of two empty levels', () => {
    commitCommand(editor, createLevel({ translate }));
    addFlatRoof();

    copyFirstStorey();

    expect(listExtents('wall')).toEqual(['0-3000', '3000-6000']);
    expect(listExtents('roof')).toEqual(['6000-6200']);
  });

  it('leaves out reinforced footings', () => {
    addRebar(editor, addFooting(editor, addColumn(editor, [3000, 3000])), { shape: 'mat' });

    copyFirstStorey();

    expect(listExtents('footing')).toEqual(['-400-0']);
    expect(listExtents('rebar')).toHaveLength(1);
  });

  it('raises a parapet like a roof', () => {
    addWall(editor, [0, 0], [6000, 0], { levelId: 'level-2', height: 900 });

    copyFirstStorey();

    expect(listExtents('wall')).toEqual(['0-3000', '3000-6000', '6000-6900']);
  });

  it('goes above a storey that stands on the highest level', () => {
    addWall(editor, [0, 0], [6000, 0], { levelId: 'level-2', height: 2800 });

    copyFirstStorey();

    expect(listExtents('wall')).toEqual(['0-3000', '3000-5800', '6000-9000']);
  });

  it('uses the level that is already at the given elevation', () => {
    copyFirstStorey({ elevation: 3000 });

    expect(listLevelNames()).toEqual(['Level 1', 'Level 2']);
    expect(listExtents('wall')).toEqual(['0-3000', '3000-6000']);
  });
});

describe('setStoreyHeight', () => {
  it('keeps the heights of the storeys above', () => {
    copyFirstStorey();

    commitCommand(editor, setStoreyHeight({ levelId: 'level-1', height: 4200 }));

    expect(listExtents('wall')).toEqual(['0-4200', '4200-7200']);
  });

  it('refuses a height of 0', () => {
    const command = setStoreyHeight({ levelId: 'level-1', height: 0 });

    expect(findRefusalCode(editor, command)).toBe('spacingNotPositive');
  });
});
