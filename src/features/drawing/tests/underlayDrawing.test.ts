import { setPinned } from '#features/editor/application';
import {
  setLayerVisibility,
  setUnderlayAppearance,
  setUnderlayVisibility,
} from '#features/underlays/application';
import { applyMatrix, PAINT_ORDER } from '#shared/domain/display-list';
import { createRotation } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { exportTestFile } from '#test/builders/exports';
import { addPhotoUnderlay, addUnderlay, createLinePath } from '#test/builders/underlays';
import { addWall } from '#test/builders/walls';
import { createViewDrawing } from '../application';

const WALLS = { name: 'Walls', paths: [createLinePath(0, 0, 6000, 0)] };
const NOTES = {
  name: 'Site|Notes',
  texts: [{ text: 'Kuchyně', position: { x: 1000, y: 0 }, size: 300, rotation: 0 }],
};

let editor;
let drawing;

beforeEach(() => {
  editor = createTestEditor();
  const text = createTestTextContext();
  drawing = createViewDrawing({ model: editor.model, viewId: 'plan-1', text });
});

function listGroups(paintOrder = PAINT_ORDER.underlayLine) {
  return completeJob(drawing.updateDisplayList()).groups.filter(
    group => group.paintOrder === paintOrder,
  );
}

const listPrimitives = paintOrder => listGroups(paintOrder).flatMap(group => group.primitives);

function updateRecord(table, id, fields) {
  commitCommand(editor, ({ model, putRecord }) =>
    putRecord(table, { ...model.getRecord(table, id), ...fields }),
  );
}

describe('a plan', () => {
  it('fits the underlay of its level', () => {
    addUnderlay(editor, [WALLS]);

    expect(completeJob(drawing.updateDisplayList()).bounds).toEqual({
      minX: 0,
      minY: 0,
      maxX: 6000,
      maxY: 0,
    });
  });

  it('omits the underlay of another level', () => {
    addUnderlay(editor, [WALLS], { levelId: 'level-2' });

    expect(listPrimitives()).toEqual([]);
  });

  it('omits an underlay that it hides', () => {
    commitCommand(editor, setUnderlayVisibility(addUnderlay(editor, [WALLS]), 'plan-1', false));

    expect(listPrimitives()).toEqual([]);
  });

  it('drops a layer once it is hidden', () => {
    const id = addUnderlay(editor, [WALLS, NOTES]);
    listPrimitives();

    commitCommand(editor, setLayerVisibility(id, [0], false));

    expect(listPrimitives()).toMatchObject([{ text: 'Kuchyně' }]);
  });

  it('crops an underlay to its crop box', () => {
    addUnderlay(editor, [WALLS]);

    updateRecord('views', 'plan-1', { cropBox: { minX: 1000, minY: -500, maxX: 2500, maxY: 500 } });

    expect(listGroups()[0].bounds).toMatchObject({ minX: 1000, maxX: 2500 });
  });

  it('omits a stray line far from the rest of the drawing', () => {
    const strayLayer = { paths: [createLinePath(900_000, 0, 901_000, 0)] };
    addUnderlay(editor, [WALLS, strayLayer], {
      mainBounds: { minX: 0, minY: 0, maxX: 6000, maxY: 0 },
    });

    expect(listGroups()[0].bounds.maxX).toBe(6000);
  });

  it('opens although a chunk is damaged', () => {
    const { geometry } = editor.model.getRecord('imports', addUnderlay(editor, [WALLS]));

    updateRecord('chunks', geometry.chunkIds[0], { data: '{"minX":' });

    expect(listPrimitives()).toEqual([]);
  });

  it.each([
    ['a wall is added', () => addWall(editor, [0, 0], [3000, 0])],
    ['the underlay is pinned', id => commitCommand(editor, setPinned([id], true))],
  ])('reuses the groups of an underlay after %s', (_name, edit) => {
    const id = addUnderlay(editor, [WALLS]);
    const [group] = listGroups();

    edit(id);

    expect(listGroups()[0]).toBe(group);
  });
});

describe('an underlay', () => {
  it('turns its text with it, at its size in the model', () => {
    const id = addUnderlay(editor, [WALLS, NOTES]);

    commitCommand(editor, transformInPlan([id], createRotation({ x: 0, y: 0 }, Math.PI / 2)));

    expect(listPrimitives()[1]).toMatchObject({
      position: { x: expect.closeTo(0), y: expect.closeTo(1000) },
      rotation: expect.closeTo(Math.PI / 2),
      size: 3,
    });
  });

  it('has its dashes in paper mm', () => {
    addUnderlay(editor, [{ ...WALLS, style: { dashes: [400, 200] } }]);

    expect(listPrimitives()[0].stroke.dashes).toEqual([4, 2]);
  });

  it('darkens yellow, which white paper would hide', () => {
    addUnderlay(editor, [{ ...WALLS, style: { colour: '#FFFF00' } }]);

    // A luma of 120 needs 120 / (0.2126 + 0.7152) = 129 of red and of green.
    expect(listPrimitives()[0].stroke.colour).toBe('#818100');
  });

  it('is grey in halftone', () => {
    const id = addUnderlay(editor, [{ ...WALLS, style: { colour: '#FF0000' } }]);

    commitCommand(editor, setUnderlayAppearance(id, { isHalftone: true }));

    expect(listPrimitives()[0].stroke.colour).toBe('muted');
  });

  it('shows a photo upright', () => {
    addPhotoUnderlay(editor);

    const { matrix } = listPrimitives(PAINT_ORDER.underlayPhoto)[0].fill.texture;

    expect(applyMatrix(matrix, { x: 0, y: 0 })).toEqual({ x: -10_000, y: 5000 });
    expect(applyMatrix(matrix, { x: 1, y: 1 })).toEqual({ x: 10_000, y: -5000 });
  });

  it.each([
    ['svg', />Kuchyně<\/text>/],
    ['dxf', /\nTEXT\n[^]*?\n8\nSite_Notes\n[^]*?\n1\nKuchyně\n/],
  ])('keeps its text as text in %s', async (format, expectedPattern) => {
    addUnderlay(editor, [WALLS, NOTES]);

    const { content } = await exportTestFile(editor, ['plan-1'], format);

    expect(content).toMatch(expectedPattern);
  });

  it.each(['LWPOLYLINE', 'TEXT'])('keeps the colour of a %s in DXF', async entityType => {
    const style = { colour: '#FF0000' };
    addUnderlay(editor, [
      { ...WALLS, style },
      { ...NOTES, style },
    ]);

    const { content } = await exportTestFile(editor, ['plan-1'], 'dxf');

    const [commonTags] = content.split(`\n0\n${entityType}\n`)[1].split(/AcDb(Polyline|Text)/);
    expect(commonTags).toContain(`\n420\n${0xff0000}\n`);
  });
});
