import { validateBytes } from 'gltf-validator';
import { createWall, insertHostedElement } from '#features/elements/application';
import { dot3, extrudeRegion, FULL_TURN } from '#shared/domain/geometry';
import { commitCommand } from '#test/builders/createTestEditor';
import { addWall, addWallRectangle } from '#test/builders/walls';
import { triangulateSolids } from '../domain/mesh/triangulateSolids';
import { calculateVolumeM3, createTestScene } from './createTestScene';

describe('scene geometry', () => {
  it('shows a wall with its length, thickness and height', () => {
    const { editor, renderer, updateScene } = createTestScene();
    addWall(editor, [0, 0], [5000, 0]);

    updateScene();

    expect(renderer.getShownBounds()).toEqual({
      minX: 0,
      maxX: 5000,
      minY: -100,
      maxY: 100,
      minZ: 0,
      maxZ: 3000,
    });
  });

  it('encloses the net volume of a wall with outward triangles', () => {
    const { editor, renderer, updateScene } = createTestScene();
    const hostWallId = addWall(editor, [0, 0], [3000, 4000]);
    const opening = { hostWallId, offsetAlong: 2500, width: 1000, height: 1000, sillHeight: 900 };
    commitCommand(editor, insertHostedElement({ category: 'opening', ...opening }));

    updateScene();

    expect(calculateVolumeM3(renderer.listShownVertices())).toBeCloseTo((5 * 3 - 1) * 0.2, 3);
  });

  it('gives the side of a cylinder radial normals', () => {
    const angles = Array.from({ length: 24 }, (_value, index) => (FULL_TURN * index) / 24);
    const circle = angles.map(angle => ({ x: 500 * Math.cos(angle), y: 500 * Math.sin(angle) }));
    const cylinder = extrudeRegion([circle], { minZ: 0, maxZ: 1000, isCurvedEdge: () => true });

    const { points, normals } = triangulateSolids([cylinder]);

    const radii = normals.flatMap((normal, index) => (normal.z ? [] : dot3(normal, points[index])));
    expect(radii).toEqual(Array(24 * 6).fill(expect.closeTo(500)));
  });

  it('keeps the thickness of a wall that is 900 km from the origin', () => {
    const { editor, renderer, updateScene } = createTestScene();
    addWall(editor, [0, 900_123_456], [5000, 900_123_456]);

    updateScene();

    const { minY, maxY } = renderer.getShownBounds();
    expect(maxY - minY).toBeCloseTo(200, 1);
  });

  it('writes a palette and chunks that pass the glTF validator', async () => {
    const { editor, builder, updateScene } = createTestScene();
    const [hostWallId] = addWallRectangle(editor, [0.3, 0.7], [6000, 4000], {
      typeId: 'wall-cavity',
    });
    addWall(editor, [9000, 0], [12000, 1000], { bulge: 0.5 });
    commitCommand(editor, insertHostedElement({ category: 'door', hostWallId, offsetAlong: 1500 }));
    commitCommand(
      editor,
      insertHostedElement({ category: 'window', hostWallId, offsetAlong: 4000 }),
    );
    editor.setSelection([hostWallId]);
    const baseLine = [6000, 9000].map(y => ({ x: 0, y }));
    builder.setPreviewCommand(createWall({ levelId: 'level-1', baseLine }));

    const { palette, chunks } = updateScene();

    const reports = await Promise.all([palette, ...chunks].map(({ glb }) => validateBytes(glb)));
    expect(reports.flatMap(report => report.issues.messages)).toEqual([]);
  });
});
