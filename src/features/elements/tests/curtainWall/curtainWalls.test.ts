import { setParameter, splitRecord } from '#features/editor/application';
import { getSolidVolume } from '#shared/domain/geometry';
import { dragHandle, findRefusalCode, moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addRoom, getMaterialVolume, listMaterialSolids } from '#test/builders/elements';
import { addCurtainWall, getSolidBounds } from '#test/builders/structure';
import { addWall, addWallChain, getBaseLineEnds, getVolumeM3 } from '#test/builders/walls';
import { addCurtainGridLine, removeCurtainGridLine, setCurtainPanel } from '../../application';
import { findRoomEnclosure, getCurtainGrid } from '../../domain';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function getGrid(id) {
  const { u, v } = getCurtainGrid(editor.model.getRecord('elements', id), editor.model);
  return { u: u.map(Math.round), v: v.map(Math.round) };
}

function setPanel(wallId, u, kind) {
  commitCommand(editor, setCurtainPanel({ wallId, position: { u, v: 1000 }, kind }));
}

function dragGridLine(id, handleKey, x) {
  commitCommand(editor, dragHandle(id, handleKey, [x, 0]));
}

describe('curtain wall grid', () => {
  it('divides 9100 at a maximum spacing of 1500 into 7 bays of 1300', () => {
    const id = addCurtainWall(editor, [0, 0], [9100, 0], { gridU: 1500 });

    expect(getGrid(id).u).toEqual([0, 1300, 2600, 3900, 5200, 6500, 7800, 9100]);
  });

  it('takes an added line', () => {
    const wallId = addCurtainWall(editor, [0, 0], [3000, 0], { gridV: 2000 });

    commitCommand(editor, addCurtainGridLine({ wallId, axis: 'v', offset: 2200 }));

    expect(getGrid(wallId).v).toEqual([0, 1500, 2200, 3000]);
  });

  it('refuses a line that leaves no room for a panel', () => {
    const wallId = addCurtainWall(editor, [0, 0], [3000, 0]);

    expect(findRefusalCode(editor, addCurtainGridLine({ wallId, axis: 'u', offset: 1550 }))).toBe(
      'gridLineTooClose',
    );
  });

  it('loses a removed line', () => {
    const wallId = addCurtainWall(editor, [0, 0], [4500, 0]);

    commitCommand(editor, removeCurtainGridLine({ wallId, axis: 'u', offset: 1500 }));

    expect(getGrid(wallId).u).toEqual([0, 3000, 4500]);
  });

  it('moves a single line', () => {
    const id = addCurtainWall(editor, [0, 0], [4500, 0]);

    dragGridLine(id, 'u:1', 1000);

    expect(getGrid(id).u).toEqual([0, 1000, 3000, 4500]);
  });

  it('keeps an overridden panel in its cell when a line passes its centre', () => {
    const id = addCurtainWall(editor, [0, 0], [4500, 0]);
    setPanel(id, 700, 'solidPanel');

    dragGridLine(id, 'u:1', 500);

    expect(listMaterialSolids(editor, id, 'timber')[0].bounds).toMatchObject({
      minX: 50,
      maxX: 475,
    });
  });

  it('keeps an overridden panel in place when the wall is split', () => {
    const id = addCurtainWall(editor, [0, 0], [6000, 0]);
    setPanel(id, 4000, 'solidPanel');

    const secondId = commitCommand(editor, splitRecord({ id, point: { x: 1500, y: 0 } }));

    const panels = [id, secondId].flatMap(wallId => listMaterialSolids(editor, wallId, 'timber'));
    expect(panels.map(({ bounds }) => bounds.minX)).toEqual([3025]);
  });

  it.each([
    [0, 'spacingTooSmall'],
    [250, 'tooManyCells'],
  ])('refuses a spacing of %d with %s', (spacing, code) => {
    const id = addCurtainWall(editor, [0, 0], [300_000, 0]);

    expect(findRefusalCode(editor, setParameter([id], 'gridU', spacing))).toBe(code);
  });
});

describe('curtain wall solids', () => {
  it('has the volume of its interior and border mullions', () => {
    const id = addCurtainWall(editor, [0, 0], [3000, 0], { borderMullionTypeId: 'mullion-80' });

    const borderLength = 2 * 3000 + 2 * (3000 - 2 * 80 - 50);
    expect(getMaterialVolume(editor, id, 'steel')).toBeCloseTo(
      borderLength * 80 * 200 + 3000 * 50 * 150,
      0,
    );
  });

  it('has the volume of glass between the mullions', () => {
    const id = addCurtainWall(editor, [0, 0], [3000, 0], { gridV: 1500 });

    expect(getMaterialVolume(editor, id, 'glass')).toBeCloseTo(2850 * 2850 * 20, 0);
  });

  it('leaves an empty cell open', () => {
    const id = addCurtainWall(editor, [0, 0], [3000, 0]);

    setPanel(id, 700, 'emptyPanel');

    expect(getMaterialVolume(editor, id, 'glass')).toBeCloseTo(1425 * 2900 * 20, 0);
  });

  it('has no sill under a door', () => {
    const id = addCurtainWall(editor, [0, 0], [3000, 0]);
    const volume = getMaterialVolume(editor, id, 'steel');

    setPanel(id, 700, 'doorPanel');

    expect(volume - getMaterialVolume(editor, id, 'steel')).toBeCloseTo(1425 * 50 * 150, 0);
  });

  it('has one flat pane for each chord of an arc', () => {
    const id = addCurtainWall(editor, [0, 0], [8000, 0], { bulge: 1 });

    const chordLength = 2 * 4000 * Math.sin(Math.PI / 18);
    expect(getMaterialVolume(editor, id, 'glass')).toBeCloseTo(
      (9 * chordLength - 10 * 50) * 2900 * 20,
      -1,
    );
  });

  it('shares a square post at a corner', () => {
    const ids = [
      addCurtainWall(editor, [0, 0], [3000, 0]),
      addCurtainWall(editor, [0, 0], [0, 3000]),
    ];

    const halves = ids.map(id => listMaterialSolids(editor, id, 'steel')[0]);

    expect(getSolidVolume(halves[0]) + getSolidVolume(halves[1])).toBeCloseTo(150 * 150 * 3000, 0);
    expect(halves[0].bounds).toMatchObject({ minX: -75, minY: -75, maxX: 75, maxY: 75 });
  });

  it('leaves no gap where it turns off the end of a wall', () => {
    addWall(editor, [-3000, -3000], [0, 0]);

    expect(getSolidBounds(editor, addCurtainWall(editor, [0, 0], [3000, 0])).minX).toBe(0);
  });

  it('stops at the face of a wall that it ends in', () => {
    addWall(editor, [0, -2000], [0, 2000]);

    expect(getSolidBounds(editor, addCurtainWall(editor, [0, 0], [3000, 0])).minX).toBe(100);
  });
});

describe('curtain wall and its neighbours', () => {
  it('cuts a wall that it is drawn inside', () => {
    const wallId = addWall(editor, [0, 0], [8000, 0]);

    addCurtainWall(editor, [5000, 0], [2000, 0], {
      height: 2400,
      topConstraint: { kind: 'height' },
    });

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((8 * 3 - 3 * 2.4) * 0.2, 6);
  });

  it('does not cut a wall that it crosses', () => {
    const wallId = addWall(editor, [0, 0], [8000, 0]);

    addCurtainWall(editor, [3000, -2000], [4000, 2000]);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(8 * 3 * 0.2, 6);
  });

  it('bounds a room at the plane of its panels', () => {
    addWallChain(editor, [
      [-100, 0],
      [-100, 5100],
      [4100, 5100],
      [4100, 0],
    ]);
    addCurtainWall(editor, [-100, 0], [4100, 0]);

    expect(findRoomEnclosure(editor.model, addRoom(editor, [2000, 2000])).area).toBeCloseTo(
      20e6,
      0,
    );
  });

  it('keeps its corner when it is moved', () => {
    const id = addCurtainWall(editor, [0, 0], [3000, 0]);
    const otherId = addCurtainWall(editor, [3000, 0], [3000, 3000]);

    commitCommand(editor, moveRecords([id], [0, -500]));

    expect(getBaseLineEnds(editor, otherId)[0]).toEqual([3000, -500]);
  });
});

describe('the corner of a wall and a curtain wall', () => {
  let wallId;
  let curtainWallId;

  beforeEach(() => {
    wallId = addWall(editor, [6000, 4000], [6000, 0]);
    curtainWallId = addCurtainWall(editor, [0, 0], [6000, 0]);
  });

  it('stays closed when the wall moves', () => {
    commitCommand(editor, moveRecords([wallId], [1200, 0]));

    expect(getBaseLineEnds(editor, curtainWallId)[1]).toEqual([7200, 0]);
  });

  it('stays closed when the curtain wall moves', () => {
    commitCommand(editor, moveRecords([curtainWallId], [0, -800]));

    expect(getBaseLineEnds(editor, wallId)[1]).toEqual([6000, -800]);
  });

  it('opens when the wall leaves the line of the curtain wall', () => {
    commitCommand(editor, moveRecords([wallId], [1200, 2000]));

    expect(getBaseLineEnds(editor, curtainWallId)[1]).toEqual([6000, 0]);
  });
});
