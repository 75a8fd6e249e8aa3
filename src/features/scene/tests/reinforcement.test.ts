import { addColumn, addRebar } from '#test/builders/structure';
import { createTestScene, setRecordFields, VIEW_ID } from './createTestScene';

describe('a reinforced column in 3D', () => {
  let scene;
  let rebarId;

  beforeEach(() => {
    scene = createTestScene();
    const columnId = addColumn(scene.editor, [0, 0]);
    scene.updateScene();
    rebarId = addRebar(scene.editor, columnId, { count: 4 });
    scene.updateScene();
  });

  it('is translucent', () => {
    expect(scene.renderer.getShownBounds('translucent')).toMatchObject({ maxX: 150, maxZ: 3000 });
  });

  it('is opaque while the view hides reinforcement', () => {
    setRecordFields(scene.editor, 'views', VIEW_ID, { hiddenCategories: ['rebar'] });

    scene.updateScene();

    expect(scene.renderer.listShownVertices('translucent')).toEqual([]);
  });

  it('lets a ray pick a bar', () => {
    const ray = {
      origin: { x: 115, y: -5000, z: 1500 },
      direction: { x: 0, y: 1, z: 0 },
      minimumDistance: 0,
    };

    expect(scene.builder.pickElement(ray)).toBe(rebarId);
  });
});
