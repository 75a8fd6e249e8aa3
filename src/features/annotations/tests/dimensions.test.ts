import fc from 'fast-check';
import {
  copyRecords,
  deleteRecords,
  setElementType,
  setParameter,
  splitRecord,
} from '#features/editor/application';
import { hideElements } from '#features/views/application';
import { getTextCorners } from '#shared/domain/display-list';
import {
  calculateBounds2,
  createReflection,
  createRotation,
  expandBounds2,
  hasBoundsOverlap2,
} from '#shared/domain/geometry';
import {
  addAnnotation,
  addSection,
  listAnnotationRecords,
  listAnnotationRuns,
  listAnnotationTexts,
} from '#test/builders/annotations';
import { moveRecords, transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addWindow } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function flipWall(id) {
  commitCommand(editor, ({ model, putRecord }) =>
    putRecord('elements', { ...model.getRecord('elements', id), flip: true }),
  );
}

describe('a dimension between the inner faces of two walls', () => {
  const MIRROR = createReflection({ x: -1000, y: 0 }, { x: -1000, y: 1 });
  let westId;
  let eastId;
  let dimensionId;

  beforeEach(() => {
    [westId, eastId] = [0, 4200].map(x => addWall(editor, [x, 0], [x, 5000]));
    dimensionId = addAnnotation(editor, 'dimension', {
      refs: [
        [westId, 'rightFace'],
        [eastId, 'leftFace'],
      ],
      points: [[2000, 4000]],
    });
  });

  it('shows the clear distance', () => {
    expect(listAnnotationTexts(editor)).toEqual([['4000']]);
  });

  it('ignores a wall that is added between them', () => {
    addWall(editor, [2000, 0], [2000, 5000]);

    expect(listAnnotationTexts(editor)).toEqual([['4000']]);
  });

  it('follows a wall that is moved, thickened and flipped', () => {
    const edits = [
      () => commitCommand(editor, moveRecords([eastId], [500, 0])),
      () => commitCommand(editor, setElementType([eastId], 'wall-300')),
      () => flipWall(eastId),
    ];

    const values = edits.flatMap(applyEdit => {
      applyEdit();
      return listAnnotationTexts(editor).flat();
    });

    expect(values).toEqual(['4500', '4450', '4450']);
  });

  it('is deleted with one of the walls', () => {
    commitCommand(editor, deleteRecords([eastId]));

    expect(listAnnotationRecords(editor)).toEqual([]);
  });

  it('is restored by the undo of that deletion', () => {
    commitCommand(editor, deleteRecords([eastId]));

    editor.undo();

    expect(listAnnotationTexts(editor)).toEqual([['4000']]);
  });

  it('follows the part of a split wall that it crosses', () => {
    const northPartId = commitCommand(
      editor,
      splitRecord({ id: eastId, point: { x: 4200, y: 2000 } }),
    );
    commitCommand(editor, deleteRecords([eastId]));

    commitCommand(editor, moveRecords([northPartId], [300, 0]));

    expect(listAnnotationTexts(editor)).toEqual([['4300']]);
  });

  it('moves along when both walls move', () => {
    commitCommand(editor, moveRecords([westId, eastId], [100, 9000]));

    expect(listAnnotationRecords(editor)[0].geometry).toEqual([{ x: 2100, y: 13_000 }]);
  });

  it.each([
    ['rotated', createRotation({ x: 0, y: 0 }, 0.6)],
    ['mirrored', MIRROR],
  ])('keeps its value when the walls are %s', (_name, plan) => {
    commitCommand(editor, transformInPlan([westId, eastId], plan));

    expect(listAnnotationTexts(editor)).toEqual([['4000']]);
  });

  it('measures the copied walls when it is mirrored with them', () => {
    commitCommand(editor, copyRecords([dimensionId, westId, eastId], { plan: MIRROR, offsetZ: 0 }));

    commitCommand(editor, deleteRecords([westId, eastId]));

    expect(listAnnotationTexts(editor)).toEqual([['4000']]);
  });

  it('is not drawn while one of the walls is hidden', () => {
    commitCommand(editor, hideElements({ viewId: 'plan-1', elementIds: [eastId] }));

    expect(listAnnotationTexts(editor)).toEqual([[]]);
  });

  it('can be changed to measure between centre lines', () => {
    commitCommand(editor, setParameter([dimensionId], 'wallLine', 'centre'));

    expect(listAnnotationTexts(editor)).toEqual([['4200']]);
  });

  it.each([
    { isFlipped: false, expected: 4200 - 175 + 200 - 100 },
    { isFlipped: true, expected: 4200 - 175 - 100 },
  ])(
    'measures to the structure of a cavity wall (flipped: $isFlipped)',
    ({ isFlipped, expected }) => {
      commitCommand(editor, setParameter([dimensionId], 'wallLine', 'structure'));

      commitCommand(editor, setElementType([eastId], 'wall-cavity'));
      if (isFlipped) {
        flipWall(eastId);
      }

      expect(listAnnotationTexts(editor)).toEqual([[`${expected}`]]);
    },
  );
});

describe('a chain', () => {
  function addChainOfLines(xs) {
    const lineIds = xs.map(x =>
      addAnnotation(editor, 'detailLine', {
        points: [
          [x, 0],
          [x, 1000],
        ],
      }),
    );
    const chainId = addAnnotation(editor, 'dimension', {
      refs: lineIds.map(id => [id, 'baseLine']),
      points: [[0, 2000]],
    });
    return { lineIds, chainId };
  }

  it('merges two segments when the line between them is deleted', () => {
    const { lineIds } = addChainOfLines([0, 1000, 3000]);

    commitCommand(editor, deleteRecords([lineIds[1]]));

    expect(listAnnotationTexts(editor).flat()).toEqual(['3000']);
  });

  it('keeps the length of a wall that is split', () => {
    const id = addWall(editor, [0, 0], [5000, 0]);
    addAnnotation(editor, 'dimension', {
      refs: [
        [id, 'start'],
        [id, 'end'],
      ],
      points: [[0, 1000]],
    });

    commitCommand(editor, splitRecord({ id, point: { x: 2000, y: 0 } }));

    expect(listAnnotationTexts(editor)).toEqual([['5000']]);
  });

  it('never overlaps its values', () => {
    // The line box of a text includes space above and below its digits.
    const LINE_BOX_TOLERANCE_MM = 30;
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 10, max: 1200 }), { minLength: 2, maxLength: 10 }),
        lengths => {
          editor = createTestEditor();
          const { chainId } = addChainOfLines(
            lengths.reduce((xs, length) => [xs[0] + length, ...xs], [0]),
          );

          const boxes = listAnnotationRuns(editor, chainId).map(run =>
            expandBounds2(calculateBounds2(getTextCorners(run, 100)), -LINE_BOX_TOLERANCE_MM),
          );

          expect(
            boxes.filter(box =>
              boxes.some(other => other !== box && hasBoundsOverlap2(box, other)),
            ),
          ).toEqual([]);
        },
      ),
    );
  });

  it('follows a level and a window in a section', () => {
    const windowId = addWindow(editor, addWall(editor, [0, 0], [0, 5000]), 2500);
    addAnnotation(editor, 'dimension', {
      viewId: addSection(editor, 2500),
      refs: [
        ['level-1', 'line'],
        [windowId, 'bottom'],
        [windowId, 'top'],
        ['level-2', 'line'],
      ],
      points: [[-1000, 0]],
    });

    commitCommand(editor, setParameter([windowId], 'sillHeight', 1000));
    commitCommand(editor, setParameter(['level-2'], 'elevation', 3300));

    expect(listAnnotationTexts(editor)).toEqual([['1000', '1200', '1100']]);
  });

  it('is refused if its lines coincide', () => {
    expect(() => addChainOfLines([500, 500])).toThrow(
      expect.objectContaining({ code: 'nothingToMeasure' }),
    );
  });
});
