import { moveRecords } from '../commands';
import { commitCommand } from '../createTestEditor';
import { addRoom } from '../elements';
import { createWallEditor } from './wallNetworks';
import { addWall, addWallLoop } from '../walls';

const STUD_WALL = { typeId: 'wall-stud' };

/** Six rooms of 4 × 5 m between two long plastered walls, turned by `angle` radians. */
export function createRoomRow(angle = 0) {
  const rotatePoint = (x, y) => [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
  const editor = createWallEditor();
  const corners = [
    rotatePoint(0, 0),
    rotatePoint(24_000, 0),
    rotatePoint(24_000, 5000),
    rotatePoint(0, 5000),
  ];
  const outerWallIds = addWallLoop(editor, corners, STUD_WALL);
  const partitionIds = [4000, 8000, 12_000, 16_000, 20_000].map(x =>
    addWall(editor, rotatePoint(x, 0), rotatePoint(x, 5000), STUD_WALL),
  );
  const roomIds = [2000, 6000, 10_000, 14_000, 18_000, 22_000].map(x =>
    addRoom(editor, rotatePoint(x, 2500)),
  );
  function moveWall(id, distanceAlong, distanceAcross = 0) {
    const [x, y] = rotatePoint(distanceAlong, distanceAcross);
    commitCommand(editor, moveRecords([id], [x, y]));
  }
  return { editor, outerWallIds, partitionIds, roomIds, moveWall };
}
