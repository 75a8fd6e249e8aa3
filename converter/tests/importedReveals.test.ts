import {
  copyRecords,
  createLinearArray,
  deleteRecords,
  setParameter,
} from '#features/editor/application';
import { getElementGeometry, listRevealRecesses } from '#features/elements/domain';
import { parseProjectFile } from '#features/model/domain';
import { createReflection, createTranslation } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { moveRecords, transformInPlan } from '#test/builders/commands';
import { commitCommand } from '#test/builders/createTestEditor';
import { serializeDocument } from '#test/builders/projects';
import { addWall, getVolumeM3 } from '#test/builders/walls';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture } from './importFixture';

/** In m³. The hole is 900 × 2100, and the reveal is 1050 × 2150 and 80 deep. */
const VOID_VOLUME = 0.9 * 2.1 * 0.12 + 1.05 * 2.15 * 0.08;

/** The door spans x = 1000 to 1900 in a wall of 3 m³, whose faces are at y = 0 and 200. */
function importDoor(recessMin = [950, -50, 0], recessMax = [2000, 80, 2150]) {
  const file = new IfcFixture();
  const wall = file.addWall();
  file.addDoor(1000, wall);
  const guid = file.getGlobalId(file.addOpening(wall, file.addBox(recessMin, recessMax)));
  const project = importFixture(file);
  return { ...project, guid, doorId: project.listElements('door')[0].id };
}

/** Returns the sorted coordinates of the vertices of the reveal's back, which is at `backY`. */
function listBackCoordinates({ model, listElements }, axis, backY = 80) {
  const coordinates = getElementGeometry(model, listElements('wall')[0].id)
    .solids.flatMap(({ solid }) => solid.vertices)
    .filter(({ y }) => Math.round(y) === backY)
    .map(vertex => Math.round(vertex[axis]));
  return Array.from(new Set<number>(coordinates)).sort((a, b) => a - b);
}

describe('the reveal of an imported door', () => {
  it('is no element of its own', () => {
    expect(importDoor().listElements('opening')).toEqual([]);
  });

  it('moves with the door', () => {
    const project = importDoor();

    commitCommand(project.editor, moveRecords([project.doorId], [2000, 0]));

    expect(listBackCoordinates(project, 'x')).toEqual([2950, 3000, 3900, 4000]);
  });

  it('keeps its margins when the door gets wider', () => {
    const project = importDoor();

    commitCommand(project.editor, setParameter([project.doorId], 'width', 1100));

    expect(listBackCoordinates(project, 'x')).toEqual([850, 900, 2000, 2100]);
  });

  it('rises with the sill', () => {
    const project = importDoor();

    commitCommand(project.editor, setParameter([project.doorId], 'sillHeight', 300));

    expect(listBackCoordinates(project, 'z')).toEqual([300, 2400, 2450]);
  });

  it('is mirrored along the wall', () => {
    const project = importDoor();
    const reflection = createReflection({ x: 2500, y: 0 }, { x: 2500, y: 1000 });

    commitCommand(project.editor, transformInPlan([project.doorId], reflection));

    expect(listBackCoordinates(project, 'x')).toEqual([3000, 3100, 4000, 4050]);
  });

  it('changes to the other face with the door', () => {
    const project = importDoor();
    const [{ id, isFacingFlipped }] = project.listElements('door');

    commitCommand(project.editor, setParameter([id], 'isFacingFlipped', !isFacingFlipped));

    expect(listBackCoordinates(project, 'x', 120)).toEqual([950, 1000, 1900, 2000]);
  });

  it('is repeated in an array', () => {
    const { editor, doorId, getCubicMetres } = importDoor();
    const step = { x: 1200, y: 0, z: 0 };

    commitCommand(editor, createLinearArray({ ids: [doorId], count: 3, step }));

    expect(getCubicMetres('wall')).toBeCloseTo(3 - 3 * VOID_VOLUME, 5);
  });

  it('is deleted with the door', () => {
    const { editor, doorId, getCubicMetres } = importDoor();

    commitCommand(editor, deleteRecords([doorId]));

    expect(getCubicMetres('wall')).toBeCloseTo(3, 5);
  });

  it('enters another wall with the door', () => {
    const { editor, model, doorId, listElements } = importDoor();
    const [{ levelId, typeId }] = listElements('wall');
    const fields = { levelId, typeId, height: 3000, topConstraint: { kind: 'height' } };
    const wallId = addWall(editor, [0, 4100], [5000, 4100], fields);

    commitCommand(editor, moveRecords([doorId], [0, 4000]));

    expect(getVolumeM3(model, [wallId])).toBeCloseTo(3 - VOID_VOLUME, 5);
  });

  it('stays above the head when it is only a lintel rebate', () => {
    const project = importDoor([950, -50, 2100], [1950, 80, 2200]);

    commitCommand(project.editor, setParameter([project.doorId], 'height', 2400));

    expect(listBackCoordinates(project, 'z')).toEqual([2400, 2500]);
  });

  it('is saved with the project', () => {
    const { model, doorId } = importDoor();

    const { document } = completeJob(parseProjectFile(serializeDocument(model.getDocument())));

    expect(listRevealRecesses(document.elements.get(doorId), model)).toMatchObject([
      { width: 1050, height: 2150, recess: { depth: expect.closeTo(80) } },
    ]);
  });

  it('keeps its GlobalId in the export, which a copy does not get', () => {
    const project = importDoor();
    const plan = createTranslation({ x: 2000, y: 0 });

    commitCommand(project.editor, copyRecords([project.doorId], { plan, offsetZ: 0 }));

    expect(exportText(project).split(`IFCOPENINGELEMENT('${project.guid}'`)).toHaveLength(2);
  });

  it('belongs to the door again when its export is opened', () => {
    const [door] = importFixture(exportText(importDoor())).listElements('door');

    expect(door.reveals).toHaveLength(1);
  });
});

test.each([
  ['a niche beside a door', [2000, -50, 500], [2150, 80, 1500]],
  ['a rebate that passes a door', [0, -50, 0], [5000, 80, 100]],
])('%s stays a recess of its own', (_name, recessMin, recessMax) => {
  expect(importDoor(recessMin, recessMax).listElements('opening')).toHaveLength(1);
});
