import { ELEMENT_DEFINITIONS } from '#features/elements/domain';
import { createPlanView } from '#features/views/domain';
import { getSignedArea } from '#shared/domain/geometry';
import {
  createLayeredType,
  createMaterial,
  createTestDocument,
} from '#test/builders/createTestDocument';
import { createColdModel, createTestEditor } from '#test/builders/createTestEditor';
import { addDoor, addSlab, addWindow, createRectangleLoop } from '#test/builders/elements';
import { addWall, addWallRectangle, createEditorWithWall } from '#test/builders/walls';
import { drawModel, PLAN } from './drawTestScene';
import { getLineLength, getPathLength, listContours, listPaths } from './measureDrawing';

function drawCorner(secondMaterialId) {
  const elementTypes = [createLayeredType('other-200', 'wall', [[secondMaterialId, 200]])];
  const editor = createTestEditor(createTestDocument({ elementTypes }));
  addWall(editor, [0, 0], [4000, 0]);
  addWall(editor, [4000, 0], [4000, 3000], { typeId: 'other-200' });
  return drawModel(editor);
}

/** A table, a stool that is pushed 100 under it, and a shelf above the cut. */
function drawFurniture() {
  const editor = createTestEditor();
  addSlab(editor, [createRectangleLoop([0, 0], [1600, 800])], { heightOffset: 750 });
  addSlab(editor, [createRectangleLoop([600, 700], [1000, 1100])], { heightOffset: 450 });
  addSlab(editor, [createRectangleLoop([0, 0], [1600, 300])], { heightOffset: 1800 });
  return drawModel(editor);
}

function drawCavityWall(detailLevel) {
  const { editor } = createEditorWithWall({ length: 5000, typeId: 'wall-cavity' });
  return drawModel(editor, { ...PLAN, detailLevel });
}

describe('the cut of a plan', () => {
  it('is one polygon for two joined walls of different types and one material', () => {
    const rings = listContours(drawCorner('concrete'), 'cutFill');

    expect(rings.map(ring => ring.length)).toEqual([6]);
    expect(getSignedArea(rings[0])).toBeCloseTo(1_400_000);
  });

  it('has no mitre line between walls of one material', () => {
    expect(getLineLength(drawCorner('concrete'))).toBeCloseTo(2 * (4100 + 3100));
  });

  it('has one region for each material', () => {
    expect(listContours(drawCorner('brick'), 'cutFill')).toHaveLength(2);
  });

  it('has one heavy outline and fine layer lines', () => {
    const drawing = drawCavityWall('medium');

    expect(getLineLength(drawing, 'cut')).toBeCloseTo(2 * (5000 + 350));
    expect(getLineLength(drawing, 'fine')).toBeCloseTo(2 * 5000);
  });

  it('is filled solid at the coarse detail level', () => {
    const drawing = drawCavityWall('coarse');

    expect(listPaths(drawing, 'cutFill').map(path => path.fill.colour)).toEqual(['ink']);
    expect(getLineLength(drawing, 'fine')).toBe(0);
  });

  it('is hatched only at the fine detail level', () => {
    expect(listPaths(drawCavityWall('medium'), 'cutPattern')).toEqual([]);
    expect(listPaths(drawCavityWall('fine'), 'cutPattern')).not.toEqual([]);
  });

  it('passes through a window whose sill is exactly at its height', () => {
    const { editor, wallId } = createEditorWithWall();
    addWindow(editor, wallId, 2500, { sillHeight: 1200 });

    expect(listContours(drawModel(editor), 'cutFill')).toHaveLength(2);
  });
});

describe('a plan', () => {
  it('lets a table hide a stool, and a shelf above the cut hide nothing', () => {
    expect(getLineLength(drawFurniture())).toBeCloseTo(4800 + 1000);
  });

  it('draws an item above the cut dashed', () => {
    const dashedPaths = listPaths(drawFurniture(), 'symbol').filter(path => path.stroke.dashes);

    expect(getPathLength(dashedPaths)).toBeCloseTo(2 * (1600 + 300));
  });

  it("draws a door's symbol instead of its solids", () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });
    addDoor(editor, wallId, 2500);

    const drawing = drawModel(editor);

    expect(getLineLength(drawing)).toBeCloseTo(2 * (5000 - 900) + 4 * 200);
    expect(listPaths(drawing, 'symbol')).not.toEqual([]);
  });

  it('hides the tops of the walls below under a floor that is flush with them', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [1000, 1000], [4000, 3000]);
    addSlab(editor, [createRectangleLoop([0, 0], [5000, 4000])], { levelId: 'level-2' });

    expect(getLineLength(drawModel(editor, { ...PLAN, levelId: 'level-2' }))).toBeCloseTo(18_000);
  });

  it('draws the outline of the walls of its underlay level in grey', () => {
    const { editor } = createEditorWithWall({ length: 5000, typeId: 'wall-cavity' });

    const drawing = drawModel(editor, { ...PLAN, levelId: 'level-2', underlayLevelId: 'level-1' });

    const greyPaths = listPaths(drawing, 'visibleLine').filter(
      path => path.stroke.colour === 'muted',
    );
    expect(getPathLength(greyPaths)).toBeCloseTo(2 * (5000 + 350));
  });

  it('leaves out a hidden element', () => {
    const { editor, wallId } = createEditorWithWall();

    expect(drawModel(editor, { ...PLAN, hiddenElementIds: [wallId] }).groups).toEqual([]);
  });

  it('marks an element whose geometry throws, and draws the others', () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    addSlab(editor, [createRectangleLoop([0, 1000], [5000, 4000])]);
    jest.spyOn(ELEMENT_DEFINITIONS.floor, 'buildSolids').mockImplementationOnce(() => {
      throw new Error('test failure');
    });

    const drawing = drawModel({ model: createColdModel(editor) });

    expect(getLineLength(drawing)).toBeCloseTo(2 * (5000 + 200));
    expect(listPaths(drawing, 'symbol').map(path => path.stroke.colour)).toEqual(['error']);
  });
});

describe('a ceiling plan', () => {
  function drawTiledCeiling() {
    const materials = [createMaterial('tile', { surfacePattern: 'tiles600' })];
    const elementTypes = [createLayeredType('tiled', 'ceiling', [['tile', 20, 'finish']])];
    const editor = createTestEditor(createTestDocument({ materials, elementTypes }));
    const fields = { category: 'ceiling', typeId: 'tiled', heightOffset: 2600 };
    addSlab(editor, [createRectangleLoop([100, 100], [2100, 1100])], fields);
    const { id, name, phaseId, levelId } = PLAN;
    return drawModel(editor, createPlanView({ id, name, phaseId, levelId, kind: 'ceilingPlan' }));
  }

  it('keeps the orientation of the floor plan', () => {
    expect(drawTiledCeiling().bounds).toMatchObject({
      minX: expect.closeTo(100),
      maxY: expect.closeTo(1100),
    });
  });

  it('centres the tile grid on the ceiling', () => {
    const positions = listContours(drawTiledCeiling(), 'surfacePattern')
      .filter(([start, end]) => Math.abs(start.x - end.x) < 1)
      .map(([start]) => Math.round(start.x));

    expect(positions.sort((a, b) => a - b)).toEqual([500, 1100, 1700]);
  });
});
