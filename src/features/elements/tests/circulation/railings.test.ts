import {
  copyRecords,
  offsetRecord,
  splitRecord,
  transformRecords,
  trimToBoundary,
} from '#features/editor/application';
import { createReflection, createTranslation } from '#shared/domain/geometry';
import {
  addHostedRailing,
  addRailing,
  addStair,
  L_PATH,
  STRAIGHT_PATH,
  U_PATH,
} from '#test/builders/circulation';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { getMaterialVolume, listMaterialSolids } from '#test/builders/elements';
import { getElementGeometry } from '../../domain';

const CORNER_PATH = [
  [0, 0],
  [2400, 0],
  [2400, 1200],
];
const TRANSLATION = { plan: createTranslation({ x: 0, y: 5000 }), offsetZ: 0 };

let editor;
beforeEach(() => {
  editor = createTestEditor();
});

function getPath(id) {
  return editor.model.getRecord('elements', id).path.map(({ x, y }) => [x, y]);
}

describe('railing along a path', () => {
  it('has a mitred handrail with the volume of its centre line', () => {
    expect(getMaterialVolume(editor, addRailing(editor, CORNER_PATH), 'timber')).toBeCloseTo(
      3600 * 50 * 50,
      0,
    );
  });

  it('has one post at each corner and bay of a closed path', () => {
    const id = addRailing(editor, [...CORNER_PATH, [0, 1200], [0, 0]], { typeId: 'postRailing' });

    expect(listMaterialSolids(editor, id, 'steel')).toHaveLength(6);
  });

  it('is split within the picked leg', () => {
    const id = addRailing(editor, CORNER_PATH);

    const secondId = commitCommand(editor, splitRecord({ id, point: { x: 1000, y: 0 } }));

    expect([id, secondId].map(getPath)).toEqual([
      [
        [0, 0],
        [1000, 0],
      ],
      [
        [1000, 0],
        [2400, 0],
        [2400, 1200],
      ],
    ]);
  });

  it('is extended to a boundary', () => {
    const id = addRailing(editor, CORNER_PATH);
    const boundary = { start: { x: 0, y: 3000 }, end: { x: 1, y: 3000 } };

    commitCommand(editor, trimToBoundary({ id, point: { x: 2400, y: 1000 } }, boundary));

    expect(getPath(id)).toEqual([
      [0, 0],
      [2400, 0],
      [2400, 3000],
    ]);
  });

  it('is offset as a whole', () => {
    const id = addRailing(editor, CORNER_PATH);

    commitCommand(
      editor,
      offsetRecord({ id, point: { x: 1000, y: -10 }, distance: 300, isCopy: false }),
    );

    expect(getPath(id)).toEqual([
      [0, -300],
      [2700, -300],
      [2700, 1200],
    ]);
  });

  it('refuses an empty path', () => {
    expect(() => addRailing(editor, [])).toThrow(
      expect.objectContaining({ code: 'pathLengthOutOfRange' }),
    );
  });
});

describe('hosted railing', () => {
  it('has one handrail solid around the outside of a U', () => {
    const id = addHostedRailing(editor, addStair(editor, U_PATH), 'right');

    expect(listMaterialSolids(editor, id, 'timber')).toHaveLength(1);
  });

  it('ends at its height above the upper level', () => {
    const id = addHostedRailing(editor, addStair(editor, L_PATH), 'left', { height: 900 });

    expect(getElementGeometry(editor.model, id).bounds.maxZ).toBe(3900);
  });

  it('stands every upright on the tread below it', () => {
    const id = addHostedRailing(editor, addStair(editor, STRAIGHT_PATH), 'left');

    for (const { bounds } of listMaterialSolids(editor, id, 'steel')) {
      const treadNumber = Math.ceil(((bounds.minX + bounds.maxX) / 2 - 0.1) / 260);
      expect(bounds.minZ).toBeCloseTo((treadNumber * 3000) / 17, 3);
    }
  });

  it('has 42 faces for glass along a straight flight: 5 posts, a handrail and a panel', () => {
    const id = addHostedRailing(editor, addStair(editor, STRAIGHT_PATH), 'left', {
      typeId: 'glassRailing',
    });

    expect(
      getElementGeometry(editor.model, id).solids.flatMap(({ solid }) => solid.faces),
    ).toHaveLength(42);
  });

  it('changes side when its stair is mirrored', () => {
    const stairId = addStair(editor, L_PATH);
    const id = addHostedRailing(editor, stairId, 'left');
    const plan = createReflection({ x: 0, y: 0 }, { x: 1, y: 0 });

    commitCommand(editor, transformInPlan([stairId], plan));

    expect(editor.model.getRecord('elements', id).side).toBe('right');
  });

  it('is copied with its stair', () => {
    const stairId = addStair(editor, L_PATH, { railingSides: ['left'] });

    const [stairCopyId, railingCopyId] = commitCommand(editor, copyRecords([stairId], TRANSLATION));

    expect(editor.model.getRecord('elements', railingCopyId).hostId).toBe(stairCopyId);
  });

  it('cannot be moved without its stair', () => {
    const id = addHostedRailing(editor, addStair(editor, L_PATH), 'left');

    expect(editor.runTransaction(transformRecords([id], TRANSLATION)).error.code).toBe(
      'railingFollowsHost',
    );
  });

  it('is refused on a side that has one', () => {
    const stairId = addStair(editor, L_PATH, { railingSides: ['left'] });

    expect(() => addHostedRailing(editor, stairId, 'left')).toThrow(
      expect.objectContaining({ code: 'railingAlreadyPlaced' }),
    );
  });
});
