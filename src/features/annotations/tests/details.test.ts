import { deleteRecords, setParameter, transformRecords } from '#features/editor/application';
import { createReflection, createRotation } from '#shared/domain/geometry';
import {
  addAnnotation,
  listAnnotationPrimitives,
  listAnnotationRuns,
  listAnnotationTexts,
} from '#test/builders/annotations';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createLoop, createRectangleLoop } from '#test/builders/elements';
import { duplicateStyle, updateStyle } from '../application';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

describe('a text', () => {
  let id;

  beforeEach(() => {
    id = addAnnotation(editor, 'text', { text: 'Oak floor\non battens', points: [[1000, 0]] });
  });

  it('has several lines', () => {
    expect(listAnnotationTexts(editor)).toEqual([['Oak floor', 'on battens']]);
  });

  it('keeps its size on paper at another scale', () => {
    const getLinePitch = () =>
      listAnnotationRuns(editor, id).reduce((pitch, run) => run.position.y - pitch, 0);
    const pitchAt100 = getLinePitch();

    commitCommand(editor, ({ model, putRecord }) =>
      putRecord('views', { ...model.getRecord('views', 'plan-1'), scale: 50 }),
    );

    expect(getLinePitch()).toBeCloseTo(pitchAt100 / 2);
  });

  it('gets a tip for each leader', () => {
    commitCommand(editor, setParameter([id], 'leaderCount', 2));

    expect(editor.model.getRecord('annotations', id).geometry).toHaveLength(3);
  });

  it('turns with a rotation', () => {
    commitCommand(editor, transformInPlan([id], createRotation({ x: 0, y: 0 }, Math.PI / 6)));

    expect(listAnnotationRuns(editor, id)[0].rotation).toBeCloseTo(Math.PI / 6);
  });

  it('stays readable when it is mirrored', () => {
    commitCommand(
      editor,
      transformRecords([id], {
        plan: createReflection({ x: 0, y: 0 }, { x: 0, y: 1 }),
        offsetZ: 0,
      }),
    );

    expect(editor.model.getRecord('annotations', id)).toMatchObject({
      rotation: expect.closeTo(0),
      alignment: 'right',
    });
  });

  it('cannot be emptied', () => {
    expect(editor.runTransaction(setParameter([id], 'text', ' \n'))).toMatchObject({
      error: { code: 'emptyText' },
    });
  });
});

describe('a filled region', () => {
  const boundary = [
    createRectangleLoop([0, 0], [3000, 3000]),
    createRectangleLoop([1000, 1000], [2000, 2000]),
  ];

  it('masks with the colour of the paper', () => {
    const id = addAnnotation(editor, 'filledRegion', { boundary });

    expect(listAnnotationPrimitives(editor, id)).toMatchObject([{ fill: { colour: 'paper' } }]);
  });

  it('has no pattern in a hole', () => {
    commitCommand(editor, updateStyle('style-filledRegion', { fillPattern: 'brick' }));

    const [, pattern] = listAnnotationPrimitives(
      editor,
      addAnnotation(editor, 'filledRegion', { boundary }),
    );

    const distances = pattern.contours.map(([a, b]) =>
      Math.max(Math.abs((a.x + b.x) / 2 - 1500), Math.abs((a.y + b.y) / 2 - 1500)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(500);
  });

  it('is refused if it crosses itself', () => {
    const loop = createLoop([
      [0, 0],
      [2000, 2000],
      [2000, 0],
      [0, 1000],
    ]);

    expect(() => addAnnotation(editor, 'filledRegion', { boundary: [loop] })).toThrow(
      expect.objectContaining({ namespace: 'elements' }),
    );
  });
});

describe('a style', () => {
  let lineId;

  beforeEach(() => {
    lineId = addAnnotation(editor, 'detailLine', {
      points: [
        [0, 0],
        [1000, 0],
      ],
    });
  });

  it('changes the annotations that have it', () => {
    commitCommand(editor, updateStyle('style-detailLine', { lineWidth: 0.5, colour: '#C81E1E' }));

    expect(listAnnotationPrimitives(editor, lineId)).toMatchObject([
      { stroke: { width: 0.5, colour: '#C81E1E' } },
    ]);
  });

  it('cannot be given to another kind of annotation', () => {
    commitCommand(editor, setParameter([lineId], 'annotationStyle', 'style-text'));

    expect(editor.model.getRecord('annotations', lineId).styleId).toBe('style-detailLine');
  });

  it('cannot be deleted while it is in use', () => {
    commitCommand(editor, duplicateStyle('style-detailLine'));

    expect(editor.runTransaction(deleteRecords(['style-detailLine']))).toMatchObject({
      error: { code: 'recordInUse' },
    });
  });

  it('cannot be deleted if it is the last of its kind', () => {
    expect(editor.runTransaction(deleteRecords(['style-text']))).toMatchObject({
      error: { code: 'styleRequired' },
    });
  });
});
