import { createLayeredType, createTestDocument } from '../createTestDocument';
import { createTestEditor } from '../createTestEditor';
import { addDoor, addRoom, addWindow } from '../elements';
import { addWallChain, addWallLoop } from '../walls';

const EXTERIOR_WALL = { typeId: 'wall-300', height: 2700, locationLine: 'finishExt', flip: true };
const INTERIOR_WALL = { typeId: 'wall-240', height: 2500 };
const WINDOW = { typeId: 'window-double', width: 2000, height: 1200, sillHeight: 800 };
const KITCHEN_WINDOW = { ...WINDOW, sillHeight: 950 };
const INTERIOR_DOOR = { width: 885, height: 2010 };

/**
 * Builds the ground floor of the FZK-Haus, the reference building of the Karlsruhe Institute of
 * Technology. `transformPoint` maps each `[x, y]`, to rotate or translate the house.
 */
export function createFzkHaus(transformPoint = point => point) {
  const elementTypes = [createLayeredType('wall-240', 'wall', [['concrete', 240]])];
  const editor = createTestEditor(createTestDocument({ elementTypes }));
  const addExteriorWalls = (...points) =>
    addWallLoop(editor, points.map(transformPoint), EXTERIOR_WALL);
  const addInteriorWalls = (...points) =>
    addWallChain(editor, points.map(transformPoint), INTERIOR_WALL);

  const wallIds = [
    ...addExteriorWalls([0, 0], [12000, 0], [12000, 10000], [0, 10000]),
    ...addInteriorWalls([300, 5870], [7410, 5870]),
    ...addInteriorWalls([7530, 9700], [7530, 4130], [11700, 4130]),
    ...addInteriorWalls([3920, 5990], [3920, 9700]),
    ...addInteriorWalls([300, 4130], [3800, 4130]),
  ];
  const [southId, eastId, northId, westId, hallId, bedroomId] = wallIds;
  const windowIds = [
    addWindow(editor, southId, 2790, KITCHEN_WINDOW),
    addWindow(editor, southId, 9210, WINDOW),
    ...[2205, 7502].map(y => addWindow(editor, eastId, y, WINDOW)),
    ...[2050, 5660, 9795].map(x => addWindow(editor, northId, 12000 - x, WINDOW)),
    addWindow(editor, westId, 10000 - 2205, KITCHEN_WINDOW),
    addWindow(editor, westId, 10000 - 7495, WINDOW),
  ];
  const doorIds = [
    addDoor(editor, westId, 5000, { width: 1010, height: 2010 }),
    addDoor(editor, southId, 6000, { typeId: 'door-double-glazed', width: 2010, height: 2375 }),
    addDoor(editor, bedroomId, 9700 - 5000, { ...INTERIOR_DOOR, isFacingFlipped: false }),
    ...[5660, 2050].map(x =>
      addDoor(editor, hallId, x - 300, { ...INTERIOR_DOOR, isFacingFlipped: false }),
    ),
  ];
  const roomIds = {
    bedroom: addRoom(editor, transformPoint([9500, 7000]), { name: 'Bedroom' }),
    bathroom: addRoom(editor, transformPoint([5700, 8000]), { name: 'Bathroom' }),
    office: addRoom(editor, transformPoint([2000, 8000]), { name: 'Office' }),
  };
  return { editor, wallIds, windowIds, doorIds, roomIds };
}
