import fc from 'fast-check';
import { insertHostedElement } from '#features/elements/application';
import { sumBy } from '#shared/domain/collections';
import { getLength3, subtract3 } from '#shared/domain/geometry';
import { commitCommand } from '#test/builders/createTestEditor';
import { addOpening } from '#test/builders/elements';
import { addWall, addWallChain } from '#test/builders/walls';
import { createTestScene, listShownEdges, setRecordFields, VIEW_ID } from './createTestScene';

const HEIGHT = 3000;

function measureEdges({ renderer, updateScene }) {
  updateScene();
  return sumBy(listShownEdges(renderer), ([start, end]) => getLength3(subtract3(end, start)));
}

function measureTopEdges({ renderer, updateScene }) {
  updateScene();
  const topEdges = listShownEdges(renderer).filter(edge => edge.every(({ z }) => z === HEIGHT));
  return sumBy(topEdges, ([start, end]) => Math.hypot(end.x - start.x, end.y - start.y));
}

describe('scene edges', () => {
  it('outlines a single wall with the twelve edges of its box', () => {
    const scene = createTestScene();
    addWall(scene.editor, [0, 0], [5000, 0]);

    expect(measureEdges(scene)).toBe(4 * (5000 + 200 + HEIGHT));
  });

  it('draws no mitre on top of a corner, at any rotation', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 6.28, noNaN: true }), angle => {
        const scene = createTestScene();
        const [x, y] = [Math.cos(angle), Math.sin(angle)];
        addWallChain(scene.editor, [
          [5000 * x, 5000 * y],
          [0, 0],
          [-4000 * y, 4000 * x],
        ]);

        expect(measureTopEdges(scene)).toBeCloseTo(2 * (5100 + 4100), 0);
      }),
      { numRuns: 30 },
    );
  });

  it('removes only the shared part of an edge at a T-junction', () => {
    const scene = createTestScene();
    addWall(scene.editor, [0, 0], [5000, 0]);
    addWall(scene.editor, [2000, 0], [2000, 4000]);

    expect(measureTopEdges(scene)).toBeCloseTo(2 * (5000 + 4100), 0);
  });

  it('draws nothing at the corners of the rectangle around a round opening', () => {
    const { editor, renderer, updateScene } = createTestScene();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    addOpening(editor, wallId, 2000, {
      shape: 'round',
      width: 1000,
      height: 1000,
      sillHeight: 500,
    });

    updateScene();

    const innerPoints = listShownEdges(renderer)
      .flat()
      .filter(({ z }) => z > 0 && z < HEIGHT);
    const radii = innerPoints.map(({ x, z }) => Math.hypot(x - 2000, z - 1000));
    expect(Math.max(...radii)).toBeCloseTo(500, 0);
  });

  it('draws no line between stacked walls of one material', () => {
    const scene = createTestScene();
    addWall(scene.editor, [0, 0], [5000, 0]);
    addWall(scene.editor, [0, 0], [5000, 0], { levelId: 'level-2', height: HEIGHT });

    expect(measureEdges(scene)).toBe(4 * (5000 + 200 + 2 * HEIGHT));
  });

  it('outlines each layer of a wall', () => {
    const scene = createTestScene();
    addWall(scene.editor, [0, 0], [5000, 0], { typeId: 'wall-cavity' });

    expect(measureTopEdges(scene)).toBe(2 * (3 * 5000 + 350));
  });

  it('adds only the edges of its reveal for an opening', () => {
    const scene = createTestScene();
    const hostWallId = addWall(scene.editor, [0, 0], [5000, 0]);
    const opening = { hostWallId, offsetAlong: 2500, width: 1000, height: 1200, sillHeight: 900 };
    commitCommand(scene.editor, insertHostedElement({ category: 'opening', ...opening }));

    expect(measureEdges(scene)).toBe(4 * (5000 + 200 + HEIGHT) + 4 * (1000 + 200 + 1200));
  });

  it('draws no facet lines on an arc wall', () => {
    const { editor, renderer, updateScene } = createTestScene();
    addWall(editor, [0, 0], [5000, 0], { bulge: 0.5 });

    updateScene();

    expect(listShownEdges(renderer).filter(([start, end]) => start.z !== end.z)).toHaveLength(4);
  });

  it('restores an edge when the wall that continued its face is hidden', () => {
    const scene = createTestScene();
    addWall(scene.editor, [0, 0], [5000, 0]);
    const branchId = addWall(scene.editor, [2000, 0], [2000, 4000]);
    scene.updateScene();

    setRecordFields(scene.editor, 'views', VIEW_ID, { hiddenElementIds: [branchId] });

    expect(measureTopEdges(scene)).toBe(2 * (5000 + 200));
  });

  it('restores an edge when an opening is cut at the base of the wall above', () => {
    const scene = createTestScene();
    addWall(scene.editor, [0, 0], [5000, 0]);
    const upperFields = { levelId: 'level-2', height: HEIGHT };
    const hostWallId = addWall(scene.editor, [0, 0], [5000, 0], upperFields);
    scene.updateScene();

    const opening = { hostWallId, offsetAlong: 2500, width: 1000, height: 1200, sillHeight: 0 };
    commitCommand(scene.editor, insertHostedElement({ category: 'opening', ...opening }));

    expect(measureEdges(scene)).toBe(4 * (5000 + 200 + 2 * HEIGHT) + 4 * (1000 + 200 + 1200));
  });
});
