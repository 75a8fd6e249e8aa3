import {
  deleteRecords,
  setElementType,
  setParameter,
  splitRecord,
} from '#features/editor/application';
import { getBoundsCorners } from '#shared/domain/geometry';
import { findRefusalCode, moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addSlab } from '#test/builders/elements';
import { addColumn, addFooting, getSolidBounds } from '#test/builders/structure';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';
import { createFooting } from '../../application';
import { listHostedParts } from '../../domain';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

describe('pad footing', () => {
  let columnId;

  beforeEach(() => {
    columnId = addColumn(editor, [0, 0]);
  });

  it('has the volume of its pad and its pedestal', () => {
    const id = addFooting(editor, columnId, { stemHeight: 500 });

    expect(getVolumeM3(editor.model, [id])).toBeCloseTo(1.2 * 1 * 0.4 + 0.3 * 0.3 * 0.5, 6);
  });

  it('follows the position, rotation and base of its column', () => {
    const id = addFooting(editor, columnId);

    commitCommand(editor, moveRecords([columnId], [2000, 0]));
    commitCommand(editor, setParameter([columnId], 'rotation', 90));
    commitCommand(editor, setParameter([columnId], 'baseOffset', -600));

    expect(getSolidBounds(editor, id)).toMatchObject({ maxX: 2500, maxY: 600, minZ: -1000 });
  });

  it('is placed below a floor that its column stands in', () => {
    addSlab(editor, [getBoundsCorners({ minX: -2000, minY: -2000, maxX: 2000, maxY: 2000 })]);

    expect(getSolidBounds(editor, addFooting(editor, columnId)).minZ).toBe(-200 - 400);
  });

  it('is deleted with its column', () => {
    const id = addFooting(editor, columnId);

    commitCommand(editor, deleteRecords([columnId]));

    expect(editor.model.findRecord('elements', id)).toBeUndefined();
  });

  it('passes to the column that it is moved onto', () => {
    const id = addFooting(editor, columnId);
    const otherColumnId = addColumn(editor, [5000, 0]);

    commitCommand(editor, moveRecords([id], [5000, 0]));

    expect(editor.model.getRecord('elements', id).hostId).toBe(otherColumnId);
  });

  it.each([
    ['followsHost', id => moveRecords([id], [5000, 0])],
    ['footingAlreadyPlaced', () => createFooting({ hostId: columnId })],
    ['footingTypeMismatch', id => setElementType([id], 'footing-strip')],
    ['footingMissesHost', id => setParameter([id], 'offsetSideways', 600)],
  ])('refuses an edit with %s', (code, createCommand) => {
    const id = addFooting(editor, columnId);

    expect(findRefusalCode(editor, createCommand(id))).toBe(code);
  });
});

describe('strip footing', () => {
  function addFootings(hostIds, fields) {
    return hostIds.map(hostId => addFooting(editor, hostId, fields));
  }

  it('fills the corners of a loop exactly once', () => {
    const ids = addFootings(addWallRectangle(editor, [0, 0], [6000, 4000]), { stemHeight: 500 });

    expect(getVolumeM3(editor.model, ids)).toBeCloseTo(20 * (0.6 * 0.3 + 0.2 * 0.5), 4);
  });

  it('does not overlap the strip that it branches from', () => {
    const ids = addFootings([
      addWall(editor, [0, 0], [6000, 0]),
      addWall(editor, [3000, 0], [3000, 4000]),
    ]);

    expect(getVolumeM3(editor.model, ids)).toBeCloseTo((6 + 3.7) * 0.6 * 0.3, 4);
  });

  it('stops at a pad', () => {
    const [id] = addFootings([addWall(editor, [0, 0], [6000, 0]), addColumn(editor, [0, 0])]);

    expect(getVolumeM3(editor.model, [id])).toBeCloseTo(5.4 * 0.6 * 0.3, 4);
  });

  it('follows an arc', () => {
    const id = addFooting(editor, addWall(editor, [0, 0], [8000, 0], { bulge: 1 }));

    expect(getVolumeM3(editor.model, [id])).toBeCloseTo(Math.PI * 4 * 0.6 * 0.3, 2);
  });

  it('continues under both parts of a split wall', () => {
    const wallId = addWall(editor, [0, 0], [6000, 0]);
    const id = addFooting(editor, wallId);

    const secondId = commitCommand(editor, splitRecord({ id: wallId, point: { x: 2000, y: 0 } }));

    const [second] = listHostedParts(editor.model, secondId, 'footing');
    expect(getVolumeM3(editor.model, [id, second.id])).toBeCloseTo(6 * 0.6 * 0.3, 4);
  });
});
