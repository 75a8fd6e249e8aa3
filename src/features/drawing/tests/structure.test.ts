import { createTestEditor } from '#test/builders/createTestEditor';
import { addBeam, addColumn, addFooting, addRebar } from '#test/builders/structure';
import { addWall, addWallChain } from '#test/builders/walls';
import { createFrontView, drawModel, PLAN } from './drawTestScene';
import { getLineLength, getPathLength, listPaths } from './measureDrawing';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function listSymbolPaths(view = PLAN) {
  return listPaths(drawModel(editor, view), 'symbol');
}

describe('structure in plan', () => {
  it('merges a column with a wall of the same material', () => {
    addWall(editor, [0, 0], [4000, 0]);
    addColumn(editor, [2000, 0]);

    expect(getLineLength(drawModel(editor))).toBeCloseTo(2 * (4000 + 200) + 4 * 50);
  });

  it('dashes a beam that is above the view range', () => {
    addBeam(editor, [0, 0], [6000, 0], { startOffset: 100, endOffset: 100 });

    const dashedPaths = listSymbolPaths().filter(path => path.stroke.dashes);

    expect(getPathLength(dashedPaths)).toBeCloseTo(2 * (6000 + 300));
  });

  it('dashes joined footings as one outline', () => {
    addWallChain(editor, [
      [0, 0],
      [4000, 0],
      [4000, 3000],
    ]).forEach(id => addFooting(editor, id, { stemHeight: 800 }));

    expect(getPathLength(listSymbolPaths())).toBeCloseTo(2 * (4300 + 3300), -2);
  });
});

describe('reinforcement in section', () => {
  const SECTION = createFrontView(500);

  function addReinforcedBeam(start, end) {
    const beamId = addBeam(editor, start, end);
    addRebar(editor, beamId, { count: 3 });
    addRebar(editor, beamId, { shape: 'stirrup', count: 10 });
  }

  it('is dots inside one stirrup across a beam', () => {
    addReinforcedBeam([0, 0], [0, 4000]);

    const paths = listSymbolPaths(SECTION);

    expect(paths.filter(path => path.fill)).toHaveLength(6);
    expect(getPathLength(paths.filter(path => path.stroke))).toBeCloseTo(2 * (230 + 430));
  });

  it('is two bars and every stirrup along a beam', () => {
    addReinforcedBeam([0, 500], [4000, 500]);

    expect(listSymbolPaths(SECTION).flatMap(path => path.contours)).toHaveLength(2 + 10);
  });

  it('is hidden in a beam beyond the cut', () => {
    addReinforcedBeam([0, 2000], [4000, 2000]);

    expect(listSymbolPaths(SECTION)).toEqual([]);
  });
});
