import { setElementType, setParameter } from '#features/editor/application';
import { getElementGeometry, listWorldSwings } from '#features/elements/domain';
import { commitCommand } from '#test/builders/createTestEditor';
import { getSolidBounds } from '#test/builders/structure';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture } from './importFixture';

const LEAF_BOUNDS = { minX: 1000, maxX: 1900, minY: 0, maxY: 50, minZ: 0, maxZ: 2100 };

function importDoor() {
  const fixture = new IfcFixture();
  fixture.addDoor(1000, fixture.addWall());
  const { editor, listElements } = importFixture(fixture);
  return { editor, door: listElements('door')[0] };
}

describe('an imported door', () => {
  it("has the source's shape", () => {
    const { editor, door } = importDoor();

    expect(getElementGeometry(editor.model, door.id).solids).toHaveLength(1);
    expect(getSolidBounds(editor, door.id)).toEqual(LEAF_BOUNDS);
  });

  it('stretches to a new width', () => {
    const { editor, door } = importDoor();

    commitCommand(editor, setParameter([door.id], 'width', 1100));

    expect(getSolidBounds(editor, door.id)).toEqual({ ...LEAF_BOUNDS, minX: 900, maxX: 2000 });
  });

  it('moves to the other face when its facing is flipped', () => {
    const { editor, door } = importDoor();

    commitCommand(editor, setParameter([door.id], 'isFacingFlipped', !door.isFacingFlipped));

    expect(getSolidBounds(editor, door.id)).toEqual({ ...LEAF_BOUNDS, minY: 150, maxY: 200 });
  });

  it('stays flush with the face of a wall that becomes thicker', () => {
    const { editor, door } = importDoor();
    const type = editor.model
      .listRecords('elementTypes')
      .find(({ category, name }) => category === 'wall' && name === 'Generic 300');

    commitCommand(editor, setElementType([door.hostWallId], type.id));

    expect(getSolidBounds(editor, door.id)).toEqual({ ...LEAF_BOUNDS, minY: -50, maxY: 0 });
  });

  it('has the same shape after it is exported and opened again', () => {
    const { editor, listElements } = importFixture(exportText(importDoor().editor));

    expect(getSolidBounds(editor, listElements('door')[0].id)).toEqual(LEAF_BOUNDS);
  });

  it('shares its type with an equal door', () => {
    const fixture = new IfcFixture();
    const wall = fixture.addWall();
    [1000, 3000].forEach(minX => fixture.addDoor(minX, wall));

    const [first, second] = importFixture(fixture).listElements('door');

    expect(first.typeId).toBe(second.typeId);
  });

  it('has a swing at each jamb if it is a mesh of two separate leaves', () => {
    const fixture = new IfcFixture();
    fixture.addProduct('IFCDOOR', {
      items: [0, 900].map(x => fixture.addBox([x, 0, 0], [x + 900, 50, 2100])),
      attributes: '$,$,$,$,.DOUBLE_DOOR_SINGLE_SWING.,$',
    });

    const { model, listElements } = importFixture(fixture);

    expect(listWorldSwings(listElements('mesh')[0], model).map(({ hinge }) => hinge.x)).toEqual([
      0, 1800,
    ]);
  });

  it('is a mesh with a swing if it has no wall', () => {
    const fixture = new IfcFixture();
    fixture.addDoor(1000);

    const { model, listElements } = importFixture(fixture);

    expect(listWorldSwings(listElements('mesh')[0], model)).toMatchObject([
      {
        hinge: { x: 1000, y: 50 },
        closedLatch: { x: 1900, y: 50 },
        openLatch: { x: 1000, y: 950 },
      },
    ]);
  });
});
