import { copyToLevels, splitRecord } from '#features/editor/application';
import { moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { getParameterValue } from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { addBeam, addColumn, getSolidBounds } from '#test/builders/structure';
import { getBaseLineEnds, getVolumeM3 } from '#test/builders/walls';
import { getElementGeometry } from '../../domain';

const I_SECTION_AREA_M2 = (2 * 200 * 15 + 170 * 10) / 1e6;

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

describe('beam', () => {
  it('lies under the floor of the level above', () => {
    const id = addBeam(editor, [0, 0], [6000, 0]);

    expect(getSolidBounds(editor, id)).toMatchObject({ minZ: 2300, maxZ: 2800 });
  });

  describe.each([
    ['beam-300x500', 0.3 * 0.5, 0.3],
    ['beam-i', I_SECTION_AREA_M2, 0.2],
    ['beam-hollow', 0.2 * 0.1 - 0.18 * 0.08, 0.2],
  ])('of type %s', (typeId, areaM2, widthM) => {
    it('is cut back at the columns at its ends and along it', () => {
      [0, 3000, 6000].forEach(x => addColumn(editor, [x, 0]));

      const id = addBeam(editor, [0, 0], [6000, 0], { typeId });

      expect(getVolumeM3(editor.model, [id])).toBeCloseTo(areaM2 * 5.4, 6);
    });

    it('has the volume of its sloped length', () => {
      const id = addBeam(editor, [0, 0], [4000, 0], { typeId, endOffset: 3000 });

      expect(getVolumeM3(editor.model, [id])).toBeCloseTo(areaM2 * 5, 6);
    });

    it('is mitred with the next beam of a chain', () => {
      const id = addBeam(editor, [0, 0], [4000, 0], { typeId });
      addBeam(editor, [4000, 0], [4000, 3000], { typeId });

      expect(getSolidBounds(editor, id).maxX).toBe(4000 + 500 * widthM);
      expect(getVolumeM3(editor.model, [id])).toBeCloseTo(areaM2 * 4, 6);
    });

    it('fills a crossing of four beams exactly once', () => {
      const ends = [
        [3000, 0],
        [0, 3000],
        [-3000, 0],
        [0, -3000],
      ];

      const ids = ends.map(end => addBeam(editor, [0, 0], end, { typeId }));

      expect(getVolumeM3(editor.model, ids)).toBeCloseTo(areaM2 * (12 - widthM), 6);
    });

    it('stops at the side of a beam that it ends in', () => {
      addBeam(editor, [0, 0], [6000, 0], { typeId });

      const id = addBeam(editor, [3000, 4000], [3000, 0], { typeId });

      expect(getVolumeM3(editor.model, [id])).toBeCloseTo(areaM2 * (4 - widthM / 2), 6);
    });
  });

  it.each(['beam-300x500', 'beam-i', 'beam-round', 'beam-pipe'])(
    'of type %s is closed when it is skewed and sloped',
    typeId => {
      addColumn(editor, [0, 0], { typeId: 'column-round' });
      addBeam(editor, [5000, 1700], [6000, 6000], { typeId, startOffset: -400 });

      const id = addBeam(editor, [0, 0], [5000, 1700], { typeId, endOffset: -400 });

      expect(
        getElementGeometry(editor.model, id).solids.map(({ solid }) => isClosedSolid(solid)),
      ).toEqual([true]);
    },
  );

  it('is not cut by a column that it rests on', () => {
    addColumn(editor, [0, 0], { height: 2300, topConstraint: { kind: 'height' } });

    const id = addBeam(editor, [0, 0], [6000, 0]);

    expect(getParameterValue(editor.model, id, 'cutLength')).toBe(6000);
  });

  it('follows a moved column', () => {
    const columnId = addColumn(editor, [6000, 0]);
    const id = addBeam(editor, [0, 0], [6000, 0]);

    commitCommand(editor, moveRecords([columnId], [1000, 500]));

    expect(getBaseLineEnds(editor, id)[1]).toEqual([7000, 500]);
  });

  it('keeps its height above the level when it is copied to the top level', () => {
    const id = addBeam(editor, [0, 0], [6000, 0]);

    const [copyId] = commitCommand(editor, copyToLevels([id], ['level-2']));

    expect(getSolidBounds(editor, copyId).maxZ).toBe(5800);
  });

  it('keeps its slope when it is split', () => {
    const id = addBeam(editor, [0, 0], [4000, 0], { endOffset: 1000 });

    const secondId = commitCommand(editor, splitRecord({ id, point: { x: 1000, y: 0 } }));

    expect(editor.model.getRecord('elements', id).endOffset).toBe(250);
    expect(editor.model.getRecord('elements', secondId).startOffset).toBe(250);
  });

  it('is not rebuilt when a column of another bay moves', () => {
    const columnId = addColumn(editor, [12_000, 0]);
    const id = addBeam(editor, [0, 0], [6000, 0]);
    const geometry = getElementGeometry(editor.model, id);

    commitCommand(editor, moveRecords([columnId], [100, 0]));

    expect(getElementGeometry(editor.model, id)).toBe(geometry);
  });
});
