import { getTotalArea } from '#shared/domain/geometry';
import { createLayeredType, createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addSlab, addWindow, createRectangleLoop } from '#test/builders/elements';
import { addWall, addWallRectangle, createEditorWithWall } from '#test/builders/walls';
import { createTwoStoreyHouse } from './createTwoStoreyHouse';
import { createBox, createFrontView, drawModel, drawSolids } from './drawTestScene';
import { getLineLength, getPathLength, listContours, listPaths } from './measureDrawing';

const SECTION = createFrontView(500);
const ELEVATION = createFrontView();
const BRICK_CUT_COLOUR = '#F6D9CC';

/** Cuts a brick wall of 200 x 3000 where a 200 thick concrete slab crosses it. */
function drawCrossing(wallFunction, slabFunction) {
  const centreLine = { start: { x: 100, y: 0 }, end: { x: 100, y: 1000 } };
  const wall = {
    ...createBox([0, 0, 0], [200, 1000, 3000], 'brick'),
    layer: { thickness: 200, function: wallFunction, centreLine },
  };
  const slab = {
    ...createBox([-1000, 0, 1000], [1000, 1000, 1200]),
    layer: { thickness: 200, function: slabFunction },
  };
  return drawSolids([wall, slab], SECTION);
}

function getBrickArea(drawing) {
  const paths = listPaths(drawing, 'cutFill');
  return getTotalArea([paths.find(path => path.fill.colour === BRICK_CUT_COLOUR).contours]);
}

describe('a section', () => {
  it('lets the layer of higher priority pass through', () => {
    expect(getBrickArea(drawCrossing('structure', 'finish'))).toBeCloseTo(200 * 3000);
  });

  it('lets the slab pass through a wall layer of equal priority', () => {
    expect(getBrickArea(drawCrossing('structure', 'structure'))).toBeCloseTo(200 * 2800);
  });

  it('merges an overlapping wall and floor of one material into one polygon', () => {
    const editor = createTestEditor();
    addWall(editor, [0, 0], [0, 1000]);
    addSlab(editor, [createRectangleLoop([0, 0], [4000, 1000])], { levelId: 'level-2' });

    const rings = listContours(drawModel(editor, SECTION), 'cutFill');

    expect(rings.map(ring => ring.length)).toEqual([6]);
    expect(getTotalArea([rings])).toBeCloseTo(200 * 3000 + 3900 * 200);
  });

  it.each([
    ['stops a wall at the structure of the floor on it', ['level-1'], 4000],
    ['continues stacked walls through the floor finish', ['level-1', 'level-2'], 3800],
  ])('%s', (_name, wallLevelIds, expectedFinishLength) => {
    const floorType = createLayeredType('paved', 'floor', [
      ['brick', 50, 'finish'],
      ['concrete', 200],
    ]);
    const editor = createTestEditor(createTestDocument({ elementTypes: [floorType] }));
    wallLevelIds.forEach(levelId => addWall(editor, [2000, 0], [2000, 1000], { levelId }));
    addSlab(editor, [createRectangleLoop([0, 0], [4000, 1000])], {
      levelId: 'level-2',
      typeId: 'paved',
    });

    expect(getBrickArea(drawModel(editor, SECTION))).toBeCloseTo(50 * expectedFinishLength);
  });

  it('keeps the heavy outline off the frame and glass of a window', () => {
    const editor = createTestEditor();
    addWindow(editor, addWall(editor, [0, -1000], [0, 2000]), 1500);

    expect(getLineLength(drawModel(editor, SECTION), 'cut')).toBeCloseTo(2 * 1800 + 4 * 200);
  });

  it('is the same when the building and the section line are rotated together', () => {
    const [drawing, rotatedDrawing] = [0, 17].map(degrees => {
      const { editor } = createTwoStoreyHouse(degrees);
      return drawModel(editor, editor.model.getRecord('views', 'section'));
    });

    for (const weight of ['cut', 'visible', 'fine']) {
      expect(getLineLength(rotatedDrawing, weight)).toBeCloseTo(getLineLength(drawing, weight), 0);
    }
  });
});

describe('an elevation', () => {
  it('shows no seam at mitres or between stacked walls', () => {
    const editor = createTestEditor();
    for (const levelId of ['level-1', 'level-2']) {
      addWallRectangle(editor, [0, 0], [5000, 4000], { typeId: 'wall-cavity', levelId });
    }

    expect(getLineLength(drawModel(editor, ELEVATION))).toBeCloseTo(2 * (5350 + 6000));
  });

  it('draws brick courses at true size on the visible part of a face', () => {
    const wall = createBox([10, 0, 10], [1010, 100, 760], 'brick');
    const screen = createBox([-500, -200, 0], [410, -100, 1000]);

    const courses = listContours(drawSolids([wall, screen], ELEVATION), 'surfacePattern').filter(
      ([start, end]) => Math.abs(start.y - end.y) < 1,
    );

    expect(getPathLength([{ contours: courses }])).toBeCloseTo((750 / 75) * 600);
  });

  it('fills a face that faces the viewer with its material colour in the shaded style', () => {
    const { editor } = createEditorWithWall();

    const paths = listPaths(drawModel(editor, { ...ELEVATION, style: 'shaded' }), 'surfaceFill');

    expect(paths.map(path => path.fill.colour)).toEqual(['#c8c8c4']);
  });
});
