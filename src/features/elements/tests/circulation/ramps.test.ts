import { setParameter } from '#features/editor/application';
import { addRamp } from '#test/builders/circulation';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { getMaterialVolume, getParameterValue } from '#test/builders/elements';
import { getElementGeometry } from '../../domain';
import { buildPlanSymbol } from '../buildPlanSymbol';

/** Two flights of 3000 around a landing of 1200. The default rise is 450. */
const L_PATH = [
  [0, 0],
  [3600, 0],
  [3600, 3600],
];

let editor;
beforeEach(() => {
  editor = createTestEditor();
});

describe('ramp', () => {
  it('leaves landings out of its slope', () => {
    expect(getParameterValue(editor.model, addRamp(editor, L_PATH), 'rampSlope')).toBeCloseTo(
      7.5,
      9,
    );
  });

  it('states its slope in plan', () => {
    const id = addRamp(editor, L_PATH);

    expect(buildPlanSymbol(editor, id)).toContainEqual(expect.objectContaining({ text: '7.5%' }));
  });

  it('lengthens its last leg for a gentler slope', () => {
    const id = addRamp(editor, L_PATH);

    commitCommand(editor, setParameter([id], 'rampSlope', 5));

    expect(editor.model.getRecord('elements', id).path[2]).toEqual({ x: 3600, y: 6600 });
  });

  it('reaches its top level', () => {
    const topConstraint = { kind: 'level', levelId: 'level-2', offset: 0 };

    const id = addRamp(
      editor,
      [
        [0, 0],
        [20_000, 0],
      ],
      { topConstraint },
    );

    expect(getElementGeometry(editor.model, id).bounds).toMatchObject({ minZ: 0, maxZ: 3000 });
  });

  it('is filled down to its base if it is solid', () => {
    const id = addRamp(editor, L_PATH);

    expect(getMaterialVolume(editor, id, 'concrete')).toBeCloseTo(1200 * 7200 * 225, 0);
  });

  it('is the difference of two wedges if it is a slab', () => {
    const depth = 150 * Math.hypot(1, 0.1);

    const id = addRamp(
      editor,
      [
        [0, 0],
        [4500, 0],
      ],
      { typeId: 'slabRamp' },
    );

    expect(getMaterialVolume(editor, id, 'concrete')).toBeCloseTo(
      (1200 * (450 ** 2 - (450 - depth) ** 2)) / 0.2,
      0,
    );
  });

  it('refuses a slope of 0', () => {
    const result = editor.runTransaction(setParameter([addRamp(editor, L_PATH)], 'rampSlope', 0));

    expect(result.error.code).toBe('slopeOutOfRange');
  });
});
