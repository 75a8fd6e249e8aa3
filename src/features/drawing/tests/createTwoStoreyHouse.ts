import { createCameraView, createPlanView, createSectionView } from '#features/views/domain';
import { convertToRadians, createRotation, transformPoint } from '#shared/domain/geometry';
import {
  createLayeredType,
  createMaterial,
  createTestDocument,
} from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import {
  addDoor,
  addRoom,
  addSlab,
  addSlabInEnclosure,
  addWindow,
  createLoop,
} from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

const MATERIALS = [
  createMaterial('screed', { cutPattern: 'sand', cutColour: '#EFEAE0' }),
  createMaterial('ceiling-tile', { surfacePattern: 'tiles600' }),
];

const ELEMENT_TYPES = [
  createLayeredType('wall-plastered', 'wall', [
    ['plaster', 12, 'finish'],
    ['concrete', 100],
    ['plaster', 12, 'finish'],
  ]),
  createLayeredType('floor-screeded', 'floor', [
    ['screed', 60, 'finish'],
    ['wool', 60, 'insulation'],
    ['concrete', 180],
  ]),
  createLayeredType('ceiling-tiled', 'ceiling', [['ceiling-tile', 20, 'finish']]),
];

const ARC_BULGE = 0.35;

function createViews(rotatePoint) {
  const getFields = (id, kind) => ({ id, name: id, kind, phaseId: 'phase-new' });
  const createLine = y => createLoop([rotatePoint([-2000, y]), rotatePoint([13000, y])]);
  const camera = {
    eye: { x: 20000, y: -14000, z: 11000 },
    target: { x: 5000, y: 4000, z: 2500 },
    fov: 35,
  };
  return [
    createPlanView({ ...getFields('ceiling-1', 'ceilingPlan'), levelId: 'level-1' }),
    createSectionView({ ...getFields('section', 'section'), sectionLine: createLine(2000) }),
    createSectionView({ ...getFields('front', 'elevation'), sectionLine: createLine(-5000) }),
    createSectionView({
      ...getFields('east', 'elevation'),
      sectionLine: createLoop([
        [20000, -2000],
        [20000, 12000],
      ]),
    }),
    createCameraView({
      ...getFields('axonometric', 'threeD'),
      camera: { ...camera, projection: 'axonometric' },
    }),
    createCameraView({
      ...getFields('perspective', 'camera'),
      camera: { ...camera, projection: 'perspective' },
    }),
  ];
}

function addFloor(editor, rotatePoint, fields) {
  const corners = [
    [25, 25],
    [9975, 25],
    [9975, 7975],
    [25, 7975],
  ].map(rotatePoint);
  corners[1].push(ARC_BULGE);
  addSlab(editor, [createLoop(corners)], { typeId: 'floor-screeded', ...fields });
}

function addStorey(editor, rotatePoint, levelId) {
  const addRotatedWall = (start, end, fields) =>
    addWall(editor, rotatePoint(start), rotatePoint(end), { levelId, ...fields });
  const exterior = { typeId: 'wall-cavity', flip: true };
  const southId = addRotatedWall([0, 0], [10000, 0], exterior);
  const eastId = addRotatedWall([10000, 0], [10000, 8000], { ...exterior, bulge: ARC_BULGE });
  const northId = addRotatedWall([10000, 8000], [0, 8000], exterior);
  const westId = addRotatedWall([0, 8000], [0, 0], exterior);
  const partitionId = addRotatedWall([6000, 0], [6000, 8000], { typeId: 'wall-plastered' });
  const crossWallId = addRotatedWall([0, 4500], [6000, 4500], { typeId: 'wall-plastered' });

  addWindow(editor, southId, 2000, { typeId: 'window-double', width: 2000 });
  addDoor(editor, southId, 4800, { typeId: 'door-glazed' });
  addWindow(editor, southId, 8000);
  addWindow(editor, eastId, 4300);
  addWindow(editor, northId, 2000);
  addWindow(editor, westId, 6000);
  addDoor(editor, partitionId, 2000);
  addDoor(editor, crossWallId, 4500);
  addFloor(editor, rotatePoint, { levelId });
  addSlabInEnclosure(editor, rotatePoint([3000, 2000]), {
    category: 'ceiling',
    typeId: 'ceiling-tiled',
    levelId,
  });
  [
    [3000, 3000],
    [3000, 6500],
    [8500, 4000],
  ].forEach(point => addRoom(editor, rotatePoint(point), { levelId }));
  return [southId, eastId, northId, westId, partitionId, crossWallId];
}

/** A 10 x 8 m house with a curved east wall, and a view of each kind. It turns about the origin. */
export function createTwoStoreyHouse(rotationDegrees = 0) {
  const rotation = createRotation({ x: 0, y: 0 }, convertToRadians(rotationDegrees));
  const rotatePoint = ([x, y]) => Object.values(transformPoint(rotation, { x, y }));
  const views = createViews(rotatePoint);
  const editor = createTestEditor(
    createTestDocument({ materials: MATERIALS, elementTypes: ELEMENT_TYPES, views }),
  );
  const wallIds = ['level-1', 'level-2'].flatMap(levelId =>
    addStorey(editor, rotatePoint, levelId),
  );
  addFloor(editor, rotatePoint, { levelId: 'level-2', heightOffset: 3000 });
  return { editor, wallIds };
}
