import { createFilter, createPhase, updateFilter, updateView } from '#features/views/application';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import { demolishElement } from '#test/builders/renovations';
import { addWall } from '#test/builders/walls';
import { calculateVolumeM3, createTestScene, VIEW_ID } from './createTestScene';

describe('the 3D view of a renovation', () => {
  it('shows the cut for a new door as demolished, in an existing wall', () => {
    const { editor, renderer, updateScene } = createTestScene();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    const phaseId = commitCommand(editor, createPhase('Later'));
    commitCommand(editor, updateView(VIEW_ID, { phaseId, phaseFilter: 'previousAndDemolished' }));
    updateScene();

    addDoor(editor, wallId, 2500);
    updateScene();

    expect(calculateVolumeM3(renderer.listShownVertices('demolished'))).toBeCloseTo(
      0.9 * 2.1 * 0.2,
    );
    expect(calculateVolumeM3(renderer.listShownVertices('existing'))).toBeCloseTo(
      3 - 0.9 * 2.1 * 0.2,
    );
  });

  it('keeps the faces of a demolished wall behind those of a wall in its place', () => {
    const { editor, renderer, updateScene } = createTestScene();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    const phaseId = commitCommand(editor, createPhase('Later'));
    commitCommand(editor, updateView(VIEW_ID, { phaseId, phaseFilter: 'all' }));

    demolishElement(editor, wallId, phaseId);
    updateScene();

    expect(calculateVolumeM3(renderer.listShownVertices('demolished'))).toBeLessThan(2.99);
  });

  it('follows an edit of a filter', () => {
    const { editor, renderer, updateScene } = createTestScene();
    addWall(editor, [0, 0], [5000, 0]);
    const filterId = commitCommand(editor, createFilter({ name: 'Walls', colour: '#FF0000' }));
    commitCommand(editor, updateView(VIEW_ID, { filterIds: [filterId] }));
    updateScene();

    commitCommand(
      editor,
      updateFilter(filterId, { overrides: { colour: '#0000FF', hidden: false } }),
    );
    updateScene();

    expect(calculateVolumeM3(renderer.listShownVertices('colour:#0000FF'))).toBeCloseTo(3);
  });
});
