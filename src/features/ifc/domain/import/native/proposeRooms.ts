import {
  createElementBase,
  findDuplicateRoom,
  findRoomEnclosure,
  getColumnLayout,
  getWallFootprint,
  type Enclosure,
} from '#features/elements/domain';
import type { Level, ModelReader, Room, RoomSeparator } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  findInteriorPoint,
  getCurveLength,
  getCurvePoint,
  getLoopCurves,
  getTotalArea,
  isPointInRegion,
  intersectRegions,
  hasBoundsOverlap2,
} from '#shared/domain/geometry';
import type { Curve, Region } from '#shared/domain/geometry';
import { getRoomLabels, type ImportContext } from '../ImportContext';
import type { SourceProduct } from '../SourceModel';
import { memoizeLast, type Candidate } from './Candidate';
import { buildSourceShape, getFootprint } from './sourceShape';

/** The part of a space's area by which its outline and the room's may differ. */
const OUTLINE_TOLERANCE_RATIO = 0.01;

/** An edge of a space lies on a wall if the wall is this close behind it. */
const WALL_PROBE_DEPTH_MM = 0.5;
const WALL_PROBE_SPACING_MM = 50;
const WALL_PROBE_HEIGHT_MM = 1000;
const MINIMUM_SEPARATOR_LENGTH_MM = 10;

/** Proposes rooms between the walls of `model`, with a separator on each edge without a wall or column. */
export function proposeRooms(
  products: readonly SourceProduct[],
  context: ImportContext,
  model: ModelReader,
): Candidate[] {
  const separatorsByKey = new Map<string, RoomSeparator>();

  /** Two spaces share the separator between them. */
  function getSeparator({ start, end }: Curve, level: Level): RoomSeparator {
    const ends = [start, end].map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);
    const key = `${level.id} ${ends.sort().join(' ')}`;
    const separator = separatorsByKey.get(key) ?? {
      ...createElementBase(model, context.createId(), level.id),
      category: 'roomSeparator',
      baseLine: [start, end],
    };
    separatorsByKey.set(key, separator);
    return separator;
  }

  return products.flatMap(product => {
    const [region, ...otherRegions] = getFootprint(buildSourceShape(product));
    const point = region && findInteriorPoint(region);
    if (!point || otherRegions.length > 0) {
      return [];
    }
    const level = context.getLevel(product);

    const room: Room = {
      ...context.createBase(product),
      category: 'room',
      point,
      ...getRoomLabels(product),
    };
    const separators = listOpenEdges(region, level, model).map(edge => getSeparator(edge, level));
    return {
      products: [product],
      variants: [[room, ...separators]],
      isMatch: createOutlineTest(room, region),
    } satisfies Candidate;
  });
}

function createOutlineTest(room: Room, region: Region): Candidate['isMatch'] {
  const isSameOutline = memoizeLast((enclosure: Enclosure) => {
    const commonArea = getTotalArea(intersectRegions([region], [enclosure.region]));
    const differenceArea = getTotalArea([region, enclosure.region]) - 2 * commonArea;
    return differenceArea <= OUTLINE_TOLERANCE_RATIO * enclosure.area;
  });
  return model => {
    const enclosure = findRoomEnclosure(model, room.id);
    return enclosure !== undefined && isSameOutline(enclosure) && !findDuplicateRoom(model, room);
  };
}

function listOpenEdges(region: Region, level: Level, model: ModelReader): Curve[] {
  const z = level.elevation + WALL_PROBE_HEIGHT_MM;
  const bounds = expandBounds2(calculateBounds2(region[0]), WALL_PROBE_SPACING_MM);
  const footprints = model
    .searchElements(extrudeBounds(bounds, z, z), ['wall', 'column'])
    .filter(element => element.isRoomBounding)
    .flatMap(element =>
      element.category === 'wall'
        ? getWallFootprint(model, element.id)
        : [[getColumnLayout(element, model).outline]],
    );
  const footprintBounds = footprints.map(([outline]) => calculateBounds2(outline));
  const isOnWalls = (edge: Curve): boolean => {
    const reach = expandBounds2(calculateBounds2([edge.start, edge.end]), WALL_PROBE_DEPTH_MM);
    const nearFootprints = footprints.filter((_, index) =>
      hasBoundsOverlap2(footprintBounds[index], reach),
    );
    const length = getCurveLength(edge);
    const count = Math.ceil(length / WALL_PROBE_SPACING_MM);
    return Array.from({ length: count }, (_, index) =>
      getCurvePoint(edge, ((index + 0.5) * length) / count, -WALL_PROBE_DEPTH_MM),
    ).every(point => nearFootprints.some(footprint => isPointInRegion(point, footprint)));
  };
  return region
    .flatMap(getLoopCurves)
    .filter(edge => getCurveLength(edge) >= MINIMUM_SEPARATOR_LENGTH_MM && !isOnWalls(edge));
}
