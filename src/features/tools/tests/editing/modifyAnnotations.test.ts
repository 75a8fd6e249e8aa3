import { createSectionView } from '#features/views/domain';
import { addAnnotation, listAnnotationRecords } from '#test/builders/annotations';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { createRectangleLoop } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

let driver;
let editor;

/** The section's x axis is the model's y axis, so a move in model coordinates would be wrong. */
beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
  const sectionLine = [-5000, 15_000].map(y => ({ x: 0, y }));
  const view = createSectionView({
    id: 'section',
    kind: 'section',
    name: 'Section A',
    phaseId: 'phase-new',
    sectionLine,
  });
  commitCommand(editor, ({ putRecord }) => putRecord('views', view));
  driver.openView(view.id);
  addLine([1000, 1000], [3000, 1000]);
  driver.tapPoints([1400, 1000]);
});

function addLine(...points) {
  return addAnnotation(editor, 'detailLine', { viewId: 'section', points });
}

function listLines() {
  return listAnnotationRecords(editor).map(({ geometry }) =>
    geometry.flatMap(({ x, y }) => [x, y]),
  );
}

it.each([
  {
    name: 'moves',
    keys: 'MV',
    taps: [
      [1000, 1000],
      [1000, 1500],
    ],
    expected: [1000, 1500, 3000, 1500],
  },
  {
    name: 'copies',
    keys: 'CO',
    taps: [
      [1000, 1000],
      [4000, 1000],
    ],
    expected: [4000, 1000, 6000, 1000],
  },
  {
    name: 'arrays',
    keys: 'AR',
    taps: [
      [1000, 1000],
      [4000, 1000],
    ],
    expected: [4000, 1000, 6000, 1000],
  },
  {
    name: 'mirrors',
    keys: 'DM',
    taps: [
      [4000, 500],
      [4000, 2000],
    ],
    expected: [7000, 1000, 5000, 1000],
  },
  { name: 'splits', keys: 'SL', taps: [[2000, 1000]], expected: [2000, 1000, 3000, 1000] },
])('$name a detail line in a section', ({ keys, taps, expected }) => {
  driver.typeKeys(keys);

  driver.tapPoints(...taps);

  expect(listLines()).toContainEqual(expected);
});

it('rotates a detail line in the plane of a section', () => {
  driver.typeKeys('RO');

  driver.typeValues(90);

  expect(listLines()).toEqual([[2000, 0, 2000, 2000]]);
});

it('trims two detail lines to a corner', () => {
  addLine([4000, 1500], [4000, 2500]);
  driver.typeKeys('TR');

  driver.tapPoints([2000, 1000], [4000, 2000]);

  expect(listLines()).toEqual([
    [1000, 1000, 4000, 1000],
    [4000, 1000, 4000, 2500],
  ]);
});

it('drags the end of a detail line by its handle', () => {
  driver.dragThrough([
    [3000, 1000],
    [4000, 1000],
  ]);

  expect(listLines()).toEqual([[1000, 1000, 4000, 1000]]);
});

it('drags the edge of a filled region by its handle', () => {
  const id = addAnnotation(editor, 'filledRegion', {
    viewId: 'section',
    boundary: [createRectangleLoop([6000, 500], [8000, 2500])],
  });
  driver.tapPoints([7000, 1700]);

  driver.dragThrough([
    [8000, 1500],
    [9000, 1500],
  ]);

  expect(editor.model.getRecord('annotations', id).boundary).toEqual([
    createRectangleLoop([6000, 500], [9000, 2500]),
  ]);
});

it('refuses to move a pinned annotation', () => {
  driver.typeKeys('PNMV');

  expect(() => driver.tapPoints([1000, 1000], [1000, 1500])).toThrow(
    expect.objectContaining({ code: 'recordPinned' }),
  );
});

it('does not rotate a wall in a section', () => {
  editor.setSelection([addWall(editor, [-1000, 5000], [1000, 5000])]);

  driver.typeKeys('RO');

  expect(driver.getState()).toMatchObject({
    promptKey: 'annotations:prompts.pickAnnotations',
    canFinish: false,
  });
});
