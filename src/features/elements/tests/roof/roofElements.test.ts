import { copyRecords, deleteRecords } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { createRotation, createTranslation } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createRectangleLoop, getParameterValue } from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { addRoof, addRoofElement } from '#test/builders/roofs';
import { getVolumeM3 } from '#test/builders/walls';

const ROOF_AREA_M2 = 12 * 9 * Math.SQRT2;
const VERTICAL_THICKNESS_M = 0.2 * Math.SQRT2;
const DORMER = { width: 2000, height: 1200, slope: 45, wallTypeId: 'wall-100' };

function createRoofEditor(fields = {}) {
  const editor = createTestEditor();
  const boundary = [createRectangleLoop([0, 0], [12_000, 9000])];
  const roofId = addRoof(editor, boundary, { form: 'gable', slope: 45, ...fields });
  const addDormer = (point = [4000, 500], dormerFields = {}) =>
    addRoofElement(editor, 'dormer', roofId, point, { ...DORMER, ...dormerFields });
  return { editor, model: editor.model, roofId, addDormer };
}

describe('a dormer', () => {
  it('cuts the roof up to its valleys', () => {
    const { model, roofId, addDormer } = createRoofEditor();

    addDormer();

    const planArea = 2 * (VERTICAL_THICKNESS_M + 1.2) + (2 * 1) / 2;
    expect(getParameterValue(model, roofId, 'area') / 1e6).toBeCloseTo(
      ROOF_AREA_M2 - planArea * Math.SQRT2,
      4,
    );
  });

  it.each([{ shape: 'gable' }, { shape: 'hip', slope: 30 }, { shape: 'shed', slope: 10 }])(
    'of shape $shape consists of closed solids',
    fields => {
      const { model, roofId, addDormer } = createRoofEditor();

      const solids = [addDormer(undefined, fields), roofId].flatMap(
        id => getElementGeometry(model, id).solids,
      );

      expect(solids.every(({ solid }) => isClosedSolid(solid))).toBe(true);
    },
  );

  it('has a glazed window', () => {
    const { model, addDormer } = createRoofEditor();

    const { solids } = getElementGeometry(model, addDormer());

    expect(solids.map(part => part.materialId)).toContain('glass');
  });

  it('keeps its volume when it is rotated with its roof', () => {
    const { editor, model, roofId, addDormer } = createRoofEditor();
    const dormerId = addDormer();
    const volume = getVolumeM3(model, [dormerId]);

    const plan = createRotation({ x: -20_000, y: 0 }, 1);
    commitCommand(editor, transformInPlan([roofId], plan));

    expect(getVolumeM3(model, [dormerId])).toBeCloseTo(volume, 4);
  });

  it('is deleted with its roof', () => {
    const { editor, model, roofId, addDormer } = createRoofEditor();
    addDormer();

    commitCommand(editor, deleteRecords([roofId]));

    expect(model.listRecords('elements')).toEqual([]);
  });

  it('cannot be copied onto itself', () => {
    const { editor, addDormer } = createRoofEditor();
    const plan = createTranslation({ x: 1500, y: 0 });

    const result = editor.runTransaction(copyRecords([addDormer()], { plan, offsetZ: 0 }));

    expect(result).toMatchObject({ error: { code: 'roofOpeningsOverlap' } });
  });

  it.each([
    ['doesNotFitRoof', {}, [4000, 3000], {}],
    ['dormerNeedsSlope', { form: 'flat' }, [4000, 500], {}],
    ['shedDormerTooSteep', {}, [4000, 500], { shape: 'shed' }],
  ])('is refused with %s', (code, roofFields, point, fields) => {
    const { addDormer } = createRoofEditor(roofFields);

    expect(() => addDormer(point, fields)).toThrow(expect.objectContaining({ code }));
  });
});

describe('a roof window', () => {
  it('cuts its own size out of the roof', () => {
    const { editor, model, roofId } = createRoofEditor();

    addRoofElement(editor, 'roofWindow', roofId, [4000, 2000], { width: 800, height: 1200 });

    expect(getVolumeM3(model, [roofId])).toBeCloseTo((ROOF_AREA_M2 - 0.8 * 1.2) * 0.2, 4);
  });

  it('closes the roof again when it is deleted', () => {
    const { editor, model, roofId } = createRoofEditor();
    const windowId = addRoofElement(editor, 'roofWindow', roofId, [4000, 2000]);
    getElementGeometry(model, roofId);

    commitCommand(editor, deleteRecords([windowId]));

    expect(getVolumeM3(model, [roofId])).toBeCloseTo(ROOF_AREA_M2 * 0.2, 4);
  });
});
