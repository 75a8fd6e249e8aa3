import { setParameter } from '#features/editor/application';
import { createReflection } from '#shared/domain/geometry';
import {
  addStair,
  getWalkwayLayoutById,
  L_PATH,
  STRAIGHT_PATH,
  U_PATH,
} from '#test/builders/circulation';
import { dragHandle, transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { getMaterialVolume } from '#test/builders/elements';
import { getElementDefinition, getElementGeometry } from '../../domain';

const RISER = 3000 / 17;

let editor;
beforeEach(() => {
  editor = createTestEditor();
});

function listRiserCounts(id) {
  return getWalkwayLayoutById(editor, id).flights.map(flight => flight.riserCount);
}

function listWarningCodes(id) {
  const stair = editor.model.getRecord('elements', id);
  return getElementDefinition('stair')
    .listWarnings(stair, editor.model)
    .map(({ code }) => code);
}

describe('stair layout', () => {
  it('lays out flights of 9 and 8 risers around a landing of 1000', () => {
    const id = addStair(editor, [
      [0, 0],
      [2580, 0],
      [4900, 0],
    ]);

    const { riserHeight, landings, flights, topElevation } = getWalkwayLayoutById(editor, id);
    const { minX, maxX } = getElementGeometry(editor.model, id).bounds;
    expect(listRiserCounts(id)).toEqual([9, 8]);
    expect(riserHeight).toBeCloseTo(176.47, 2);
    expect(landings[0].elevation).toBeCloseTo(1588.24, 2);
    expect(maxX - minX).toBeCloseTo(4900, 6);
    expect(flights[1].topElevation).toBeCloseTo(3000, 9);
    expect(topElevation).toBe(3000);
  });

  it('merges the two corners of a U into one landing', () => {
    expect(getWalkwayLayoutById(editor, addStair(editor, U_PATH)).landings).toHaveLength(1);
  });

  it('adds risers to the last flight when the level above rises', () => {
    const id = addStair(editor, L_PATH);

    commitCommand(editor, setParameter(['level-2'], 'elevation', 3500));

    expect(listRiserCounts(id)).toEqual([9, 11]);
  });

  it('never leaves a single riser for the last flight', () => {
    const id = addStair(editor, [
      [0, 0],
      [15 * 260 + 500, 0],
      [15 * 260 + 500, 2000],
    ]);

    expect(listRiserCounts(id)).toEqual([15, 2]);
  });

  it('lies to the left of a path that is its right edge', () => {
    const id = addStair(
      editor,
      [
        [0, 0],
        [3080, 0],
        [3080, 2820],
      ],
      { locationLine: 'right' },
    );

    expect(getElementGeometry(editor.model, id).bounds).toMatchObject({
      minY: 0,
      maxX: 3080,
      maxY: 2820,
    });
  });

  it.each([
    [
      'legTooShort',
      [
        [0, 0],
        [2580, 0],
        [2580, 900],
        [0, 900],
      ],
    ],
    [
      'turnTooSharp',
      [
        [0, 0],
        [2580, 0],
        [0, 500],
      ],
    ],
    [
      'curveTooTight',
      [
        [0, 0, 1],
        [900, 0],
      ],
    ],
    ['pathLengthOutOfRange', []],
  ])('refuses a path with %s', (code, path) => {
    expect(() => addStair(editor, path, { railingSides: ['left'] })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('stair volumes', () => {
  it('equals the steps plus the slab above the floor for a monolithic flight', () => {
    const gradient = RISER / 260;
    const depth = 150 * Math.hypot(1, gradient);
    const sectionArea = (16 * 260 * RISER) / 2 + 16 * 260 * depth - depth ** 2 / gradient / 2;

    const id = addStair(editor, STRAIGHT_PATH);

    expect(getMaterialVolume(editor, id, 'concrete')).toBeCloseTo(1000 * sectionArea, 0);
  });

  it('equals 15 treads and a landing for an open L', () => {
    const id = addStair(editor, L_PATH, { typeId: 'openTreadStair' });

    expect(getMaterialVolume(editor, id, 'timber')).toBeCloseTo((15 * 285 + 1000) * 1000 * 40, 0);
  });

  it('is within 1% of the straight flight for a spiral of more than a full turn', () => {
    const spiralId = addStair(editor, [
      [0, 0, 1],
      [1200, 0],
    ]);
    const straightId = addStair(editor, STRAIGHT_PATH);

    const [spiral, straight] = [spiralId, straightId].map(id =>
      getMaterialVolume(editor, id, 'concrete'),
    );
    expect(Math.abs(spiral / straight - 1)).toBeLessThan(0.01);
  });
});

describe('riser warning', () => {
  it.each([
    [175, []],
    [150, []],
    [200, ['riserOutsideProjectRange']],
    [140, ['riserOutsideProjectRange']],
  ])('for a target riser of %d is %j', (riser, expectedCodes) => {
    expect(listWarningCodes(addStair(editor, STRAIGHT_PATH, { riser }))).toEqual(expectedCodes);
  });

  it('follows the range of the project', () => {
    const id = addStair(editor, STRAIGHT_PATH, { riser: 200 });

    commitCommand(editor, setParameter([editor.model.getProject().id], 'maximumRiser', 200));

    expect(listWarningCodes(id)).toEqual([]);
  });
});

describe('stair edits', () => {
  it('keeps its footprint when it is flipped, although its path was drawn short', () => {
    const id = addStair(editor, [
      [0, 0],
      [1000, 0],
    ]);

    commitCommand(editor, dragHandle(id, 'flip', [0, 0]));

    expect(editor.model.getRecord('elements', id).path).toEqual([
      { x: 4160, y: 0 },
      { x: 0, y: 0 },
    ]);
  });

  it('widens about its centre line by the width handle', () => {
    const id = addStair(editor, STRAIGHT_PATH);

    commitCommand(editor, dragHandle(id, 'width', [2000, 600]));

    expect(editor.model.getRecord('elements', id).width).toBe(1200);
  });

  it('is mirrored as a whole when its path is an edge', () => {
    const id = addStair(editor, STRAIGHT_PATH, { locationLine: 'right' });
    const plan = createReflection({ x: 0, y: 0 }, { x: 1, y: 0 });

    commitCommand(editor, transformInPlan([id], plan));

    expect(getElementGeometry(editor.model, id).bounds).toMatchObject({ minY: -1000, maxY: 0 });
  });
});
