import memoizeOne from 'memoize-one';
import { findRoomEnclosure, getElementDefinition } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import type { Element, ModelReader, Room } from '#features/model/domain';
import {
  add2,
  BoundsIndex,
  calculateBounds2,
  extrudeBounds,
  getBoundsCorners,
  getLength2,
  hasBoundsOverlap2,
  isPointInRegion,
} from '#shared/domain/geometry';
import type { Bounds2, Bounds3, Point2 } from '#shared/domain/geometry';
import { measureText } from '#shared/domain/text';

/** The size of a room's label in a plan at 1:100. */
const LABEL_TEXT_SIZE_MM = 250;
const MINIMUM_LABEL_WIDTH_MM = 1200;
const LABEL_HEIGHT_MM = 800;

/** From above the floor finishes to the default cut of a plan, measured from the level. */
const OBSTACLE_RANGE_MM = { min: 100, max: 1200 };

const STEP_MM = 200;

/** From the shortest to the longest. Only the worker needs them, so the app does not sort them at its start. */
const listLabelOffsets = memoizeOne((): Point2[] => {
  const steps = Array.from({ length: 21 }, (_value, index) => (index - 10) * STEP_MM);
  return steps
    .flatMap(x => steps.map(y => ({ x, y })))
    .sort((a, b) => getLength2(a) - getLength2(b));
});

/** Returns the elements of `model`, with the labels of its rooms moved off furniture and stairs. */
export function placeRoomLabels(model: ModelReader, meshes: readonly Element[]): Element[] {
  const obstacles = new BoundsIndex<Bounds3>();
  for (const mesh of meshes) {
    if (mesh.category === 'mesh' && ['component', 'stair'].includes(mesh.representedCategory)) {
      const bounds = getElementDefinition('mesh').getBounds(mesh, model);
      obstacles.set(bounds, bounds);
    }
  }
  return model
    .listRecords('elements')
    .map(element =>
      element.category === 'room'
        ? { ...element, point: findClearPoint(element, model, obstacles) ?? element.point }
        : element,
    );
}

function findClearPoint(
  room: Room,
  model: ModelReader,
  obstacleIndex: BoundsIndex<Bounds3>,
): Point2 | undefined {
  const region = findRoomEnclosure(model, room.id)?.region;
  if (!region) {
    return undefined;
  }
  const elevation = getLevelElevation(model, room.levelId);
  const { min, max } = OBSTACLE_RANGE_MM;
  const obstacles = obstacleIndex.search(
    extrudeBounds(calculateBounds2(region[0]), elevation + min, elevation + max),
  );
  const nameWidth = measureText(room.name, 'Inter-SemiBold') * LABEL_TEXT_SIZE_MM;
  const width = Math.max(nameWidth, MINIMUM_LABEL_WIDTH_MM);
  const isClear = (point: Point2): boolean => {
    const bounds = getLabelBounds(point, width);
    return !obstacles.some(obstacle => hasBoundsOverlap2(obstacle, bounds));
  };
  const isInRoom = (point: Point2): boolean =>
    [point, ...getBoundsCorners(getLabelBounds(point, width))].every(corner =>
      isPointInRegion(corner, region),
    );
  return isClear(room.point)
    ? room.point
    : listLabelOffsets()
        .map(offset => add2(room.point, offset))
        .find(point => isClear(point) && isInRoom(point));
}

function getLabelBounds({ x, y }: Point2, width: number): Bounds2 {
  const [halfWidth, halfHeight] = [width / 2, LABEL_HEIGHT_MM / 2];
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}
