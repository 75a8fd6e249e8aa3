import { setParameter, transformRecords } from '#features/editor/application';
import { listPhases } from '#features/model/domain';
import { createTranslation, getSolidVolume } from '#shared/domain/geometry';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor, addRoom, addWindow } from '#test/builders/elements';
import {
  createRenovation,
  demolishElement,
  findPlanAppearance,
  getRoomAreaM2,
} from '#test/builders/renovations';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';
import { createPhase, mergePhase, swapPhases, toggleDemolition } from '../application';

function createExistingWall() {
  const renovation = createRenovation();
  return { ...renovation, wallId: addWall(renovation.existing, [0, 0], [5000, 0]) };
}

function getAlteredVolumeM3(editor, wallId, style) {
  return findPlanAppearance(editor, wallId)
    .alteredSolids.filter(({ override }) => (override?.style ?? 'normal') === style)
    .reduce((volume, { solid }) => volume + getSolidVolume(solid) / 1e9, 0);
}

describe('phase filters', () => {
  const { editor } = createRenovation();
  const [currentId, laterId] = ['Current', 'Later'].map(name =>
    commitCommand(editor, createPhase(name)),
  );
  const lifetimes = {
    past: ['phase-existing', 'phase-new'],
    demolished: ['phase-existing', currentId],
    existing: ['phase-existing', laterId],
    temporary: [currentId, currentId],
    new: [currentId, null],
    future: [laterId, null],
  };
  const wallIds = Object.values(lifetimes).map(([phaseCreatedId, phaseDemolishedId], index) =>
    addWall(editor, [0, index * 1000], [5000, index * 1000], { phaseCreatedId, phaseDemolishedId }),
  );

  it.each([
    ['all', ['hidden', 'demolished', 'existing', 'temporary', 'normal', 'hidden']],
    ['complete', ['hidden', 'hidden', 'normal', 'hidden', 'normal', 'hidden']],
    ['new', ['hidden', 'hidden', 'hidden', 'hidden', 'normal', 'hidden']],
    ['previousAndNew', ['hidden', 'hidden', 'existing', 'hidden', 'normal', 'hidden']],
    ['previousAndDemolished', ['hidden', 'demolished', 'existing', 'hidden', 'hidden', 'hidden']],
  ])('%s gives each status its style', (phaseFilter, expectedStyles) => {
    const styles = wallIds
      .map(id => findPlanAppearance(editor, id, { phaseId: currentId, phaseFilter }))
      .map(appearance => (appearance ? (appearance.override?.style ?? 'normal') : 'hidden'));
    expect(styles).toEqual(expectedStyles);
  });
});

describe('geometry per phase', () => {
  it('joins a wall only in the phases that have its neighbour', () => {
    const { editor, existing, wallId } = createExistingWall();
    addWall(editor, [5000, -2000], [5000, 2000]);
    expect(getVolumeM3(existing.model, [wallId])).toBeCloseTo(5 * 0.2 * 3);
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(4.9 * 0.2 * 3);
  });

  it('stops a new wall at the face of an existing one, whatever their layers', () => {
    const { editor, existing } = createRenovation();
    const wallId = addWall(existing, [0, 0], [5000, 0], { typeId: 'wall-cavity' });
    addWall(editor, [1000, 2000], [1000, 0]);
    addWall(editor, [3000, 2000], [3000, -2000]);
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(5 * 0.35 * 3);
  });

  it('enlarges a room in the phase that demolishes its partition', () => {
    const { editor, existing } = createRenovation();
    addWallRectangle(existing, [0, 0], [6000, 4000]);
    demolishElement(editor, addWall(existing, [2000, 0], [2000, 4000]));
    const roomId = addRoom(existing, [1000, 2000]);
    expect(getRoomAreaM2(existing, roomId)).toBeCloseTo(1.8 * 3.8);
    expect(getRoomAreaM2(editor, roomId)).toBeCloseTo(5.8 * 3.8);
  });

  it('updates the cached room of an earlier phase after an edit', () => {
    const { editor, existing } = createRenovation();
    addWallRectangle(existing, [0, 0], [6000, 4000]);
    const partitionId = addWall(existing, [2000, 0], [2000, 4000], {
      phaseDemolishedId: 'phase-new',
    });
    const roomId = addRoom(existing, [1000, 2000]);
    commitCommand(
      editor,
      transformRecords([partitionId], { plan: createTranslation({ x: 1000, y: 0 }), offsetZ: 0 }),
    );
    expect(getRoomAreaM2(existing, roomId)).toBeCloseTo(2.8 * 3.8);
  });

  it('leaves a wall whole in the phase before its new door', () => {
    const { editor, existing, wallId } = createExistingWall();
    addDoor(editor, wallId, 2500);
    expect(getVolumeM3(existing.model, [wallId])).toBeCloseTo(3);
  });

  it('shows the part that a new door removes as demolished', () => {
    const { editor, wallId } = createExistingWall();
    addDoor(editor, wallId, 2500);
    expect(getAlteredVolumeM3(editor, wallId, 'demolished')).toBeCloseTo(0.9 * 2.1 * 0.2);
    expect(getAlteredVolumeM3(editor, wallId, 'existing')).toBeCloseTo(3 - 0.9 * 2.1 * 0.2);
  });

  it('fills a demolished window with new wall', () => {
    const { editor, existing, wallId } = createExistingWall();
    demolishElement(editor, addWindow(existing, wallId, 2500, { width: 1200, height: 1000 }));
    expect(getAlteredVolumeM3(editor, wallId, 'normal')).toBeCloseTo(1.2 * 1 * 0.2);
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3);
  });

  it('fills only the sides of a window that a narrower door replaces', () => {
    const { editor, existing, wallId } = createExistingWall();
    demolishElement(
      editor,
      addWindow(existing, wallId, 2500, { width: 1200, height: 1000, sillHeight: 900 }),
    );
    addDoor(editor, wallId, 2500);
    expect(getAlteredVolumeM3(editor, wallId, 'normal')).toBeCloseTo(0.3 * 1 * 0.2);
  });
});

describe('demolition', () => {
  it('takes the openings of a wall with it, and restores them with it', () => {
    const { editor, existing, wallId } = createExistingWall();
    const doorId = addDoor(existing, wallId, 2500);
    const phaseIds = [1, 2].map(() => {
      commitCommand(editor, toggleDemolition({ elementId: wallId, phaseId: 'phase-new' }));
      return editor.model.getRecord('elements', doorId).phaseDemolishedId;
    });
    expect(phaseIds).toEqual(['phase-new', null]);
  });

  it('is refused before the element is created', () => {
    const { editor } = createRenovation();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    const result = editor.runTransaction(
      setParameter([wallId], 'phaseDemolished', 'phase-existing'),
    );
    expect(result.error.code).toBe('demolishedBeforeCreated');
  });

  it('refuses a new door in a demolished wall', () => {
    const { editor, wallId } = createExistingWall();
    demolishElement(editor, wallId);
    expect(() => addDoor(editor, wallId, 2500)).toThrow('without its host');
  });
});

describe('editing phases', () => {
  it('refuses an order that demolishes an element before it is created', () => {
    const { editor, wallId } = createExistingWall();
    demolishElement(editor, wallId);
    const result = editor.runTransaction(swapPhases('phase-existing', 'phase-new'));
    expect(result.error.code).toBe('demolishedBeforeCreated');
  });

  it('moves the elements of a merged phase to the other one', () => {
    const { editor, wallId } = createExistingWall();
    commitCommand(editor, mergePhase({ phaseId: 'phase-existing', targetId: 'phase-new' }));
    expect(listPhases(editor.model)).toHaveLength(1);
    expect(editor.model.getRecord('elements', wallId).phaseCreatedId).toBe('phase-new');
  });
});
