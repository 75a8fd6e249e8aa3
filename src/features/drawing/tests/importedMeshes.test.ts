import { createTestEditor } from '#test/builders/createTestEditor';
import { addMeshElement } from '#test/builders/meshes';
import { createBox, drawModel, drawSolids, PLAN } from './drawTestScene';
import { getDistanceToLines, getPathLength, listPaths } from './measureDrawing';

describe('a plan of imported meshes', () => {
  it('shows a member within a larger solid, whichever comes first', () => {
    const roof = createBox([0, 0, 0], [5000, 400, 3000]);
    const rafter = createBox([1000, 100, 0], [1080, 300, 3000], 'timber');

    const distances = [
      [roof, rafter],
      [rafter, roof],
    ].map(parts => getDistanceToLines(drawSolids(parts, PLAN), { x: 1000, y: 200 }));

    expect(distances).toEqual([0, 0]);
  });

  it('dashes the whole outline of a stair that rises through the cut', () => {
    const editor = createTestEditor();
    addMeshElement(editor, { representedCategory: 'stair' });

    const paths = listPaths(drawModel(editor), 'symbol').filter(path => path.stroke?.dashes);

    expect(getPathLength(paths)).toBeCloseTo(4000 + 1000 + Math.hypot(4000, 1000));
  });
});
