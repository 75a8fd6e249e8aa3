import fc from 'fast-check';
import { getElementGeometry, sumSolidVolumes } from '#features/elements/domain';
import { createFzkHaus } from '#test/builders/buildings/createFzkHaus';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addOpening, addRoom } from '#test/builders/elements';
import { addWall, addWallRectangle } from '#test/builders/walls';
import { createCamera, fitSectionBox } from '../application';
import { clipToSectionBox } from '../domain';

const LARGE_BOX = { minX: -1e5, minY: -1e5, minZ: -1e5, maxX: 1e5, maxY: 1e5, maxZ: 1e5 };

function listClippedSolids({ model }, sides) {
  const view = { kind: 'threeD', sectionBox: { ...LARGE_BOX, ...sides } };
  return model
    .listRecords('elements')
    .flatMap(({ id }) => clipToSectionBox(getElementGeometry(model, id), view).solids);
}

function measureVolumeM3(editor, sides = {}) {
  return sumSolidVolumes(listClippedSolids(editor, sides)) / 1e9;
}

function fitBox(editor, ids) {
  const camera = { levelId: 'level-1', eye: { x: 0, y: 0 }, target: { x: 0, y: 1000 } };
  const viewId = commitCommand(editor, createCamera({ ...camera, translate: key => key }));
  commitCommand(editor, fitSectionBox(viewId, ids));
  return editor.model.getRecord('views', viewId).sectionBox;
}

describe('clipToSectionBox', () => {
  it('keeps the net volume of a wall that is cut through an opening', () => {
    const editor = createTestEditor();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    addOpening(editor, wallId, 2000, { width: 1000, height: 1000, sillHeight: 1000 });

    const volume = measureVolumeM3(editor, { maxX: 2000, maxZ: 1500 });

    expect(volume).toBeCloseTo((2 * 1.5 - 0.5 * 0.5) * 0.2, 6);
  });

  it('caps each layer in its own material', () => {
    const editor = createTestEditor();
    addWall(editor, [0, 0], [5000, 0], { typeId: 'wall-cavity' });

    const cappedParts = listClippedSolids(editor, { maxZ: 1500 }).filter(({ solid }) =>
      solid.faces.some(face => face.isCut),
    );

    expect(cappedParts.map(part => part.materialId).sort()).toEqual(['brick', 'concrete', 'wool']);
  });

  it('divides the volume of a house between two boxes that meet anywhere', () => {
    const { editor } = createFzkHaus();
    const totalVolume = measureVolumeM3(editor);
    const positions = fc.integer({ min: -10, max: 240 }).map(step => step * 50);

    fc.assert(
      fc.property(fc.constantFrom('X', 'Y', 'Z'), positions, (axis, position) => {
        const lowerVolume = measureVolumeM3(editor, { [`max${axis}`]: position });
        const upperVolume = measureVolumeM3(editor, { [`min${axis}`]: position });

        expect(lowerVolume + upperVolume).toBeCloseTo(totalVolume, 4);
      }),
    );
  });
});

describe('fitSectionBox', () => {
  it('surrounds the selection with a margin of 400', () => {
    const editor = createTestEditor();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    addWall(editor, [0, 9000], [5000, 9000]);

    expect(fitBox(editor, [wallId])).toEqual({
      minX: -400,
      maxX: 5400,
      minY: -500,
      maxY: 500,
      minZ: -400,
      maxZ: 3400,
    });
  });

  it('surrounds a selected room, and is cut below its ceiling', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [0, 0], [5000, 4000]);
    const roomId = addRoom(editor, [2000, 2000]);

    expect(fitBox(editor, [roomId])).toMatchObject({
      minX: 100 - 400,
      maxX: 4900 + 400,
      maxZ: 2300,
    });
  });
});
