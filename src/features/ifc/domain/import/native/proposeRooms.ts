import memoizeOne from 'memoize-one';
import {
  createElementBase,
  findDuplicateRoom,
  findRoomEnclosure,
  getColumnLayout,
  getWallFootprint,
  type Enclosure,
} from '#features/elements/domain';
import type { Level, ModelReader, Room, RoomSeparator, Wall } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  findInteriorPoint,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getLoopCurves,
  getTotalArea,
  interpolate2,
  isPointInRegion,
  isSamePoint2,
  intersectRegions,
  offsetRegions,
} from '#shared/domain/geometry';
import type { Curve, Point2, Region, Ring } from '#shared/domain/geometry';
import { getRoomLabels, type ImportContext } from '../ImportContext';
import type { SourceProduct } from '../SourceModel';
import type { Candidate } from './Candidate';
import { CURVED_SHAPE_TOLERANCE_MM, SHAPE_TOLERANCE_MM } from './isSameShape';
import { mergeIntoArcs } from './mergeIntoArcs';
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
  function getSeparator({ start, end, bulge }: Curve, level: Level): RoomSeparator {
    const ends = [start, end, getCurveMidpoint({ start, end, bulge })].map(
      ({ x, y }) => `${Math.round(x)},${Math.round(y)}`,
    );
    const key = `${level.id} ${ends.sort().join(' ')}`;
    const separator = separatorsByKey.get(key) ?? {
      ...createElementBase(model, context.createId(), level.id),
      category: 'roomSeparator',
      baseLine: [start, end],
      ...(bulge ? { bulge } : {}),
    };
    separatorsByKey.set(key, separator);
    return separator;
  }

  return products.flatMap(product => {
    const shape = buildSourceShape(product);
    const [region, ...otherRegions] = getFootprint(shape);
    const point = region && findInteriorPoint(region);
    if (!point || otherRegions.length > 0) {
      return [];
    }
    const level = context.getLevel(product);
    const { minZ, maxZ } = shape.bounds;
    const sourceExtent = { baseOffset: minZ - level.elevation, height: maxZ - minZ };
    const room: Room = {
      ...context.createBase(product),
      category: 'room',
      point,
      ...getRoomLabels(product),
      ...(sourceExtent.height > SHAPE_TOLERANCE_MM && { sourceExtent }),
    };
    const edges = listOpenEdges(region, level, model);
    const curves = mergeIntoArcs(edges);
    // An arc lies outside its chords, where it can miss the end of another separator.
    const outlines = curves.length < edges.length ? [curves, edges] : [edges];
    return {
      products: [product],
      variants: outlines.map(outline => [
        room,
        ...outline.map(curve => getSeparator(curve, level)),
      ]),
      isMatch: createOutlineTest(room, region),
    } satisfies Candidate;
  });
}

function createOutlineTest(room: Room, region: Region): Candidate['isMatch'] {
  const isSameOutline = memoizeOne((enclosure: Enclosure) => {
    if (isSamePolygon(region, enclosure.region)) {
      return true;
    }
    const commonArea = getTotalArea(intersectRegions([region], [enclosure.region]));
    const differenceArea = getTotalArea([region, enclosure.region]) - 2 * commonArea;
    return differenceArea <= OUTLINE_TOLERANCE_RATIO * enclosure.area;
  });
  return model => {
    const enclosure = findRoomEnclosure(model, room.id);
    return enclosure !== undefined && isSameOutline(enclosure) && !findDuplicateRoom(model, room);
  };
}

/** Saves the polygon clipping for most rooms. False for regions with holes. */
function isSamePolygon(a: Region, b: Region): boolean {
  if (a.length !== 1 || b.length !== 1 || a[0].length !== b[0].length) {
    return false;
  }
  const offset = b[0].findIndex(point => isSamePoint2(point, a[0][0]));
  return (
    offset >= 0 &&
    a[0].every((point, index) => isSamePoint2(point, b[0][(index + offset) % b[0].length]))
  );
}

/** A space and an arc wall follow one curve with different chords. */
function getProbedFootprint(model: ModelReader, wall: Wall): readonly Region[] {
  const footprint = getWallFootprint(model, wall.id);
  return wall.bulge ? offsetRegions(footprint, CURVED_SHAPE_TOLERANCE_MM) : footprint;
}

function listOpenEdges(region: Region, level: Level, model: ModelReader): Curve[] {
  const z = level.elevation + WALL_PROBE_HEIGHT_MM;
  const area = expandBounds2(calculateBounds2(region[0]), WALL_PROBE_SPACING_MM);
  const footprints = model
    .searchElements(extrudeBounds(area, z, z), ['wall', 'column'])
    .filter(element => element.isRoomBounding)
    .flatMap(element =>
      element.category === 'wall'
        ? getProbedFootprint(model, element)
        : [[getColumnLayout(element, model).outline]],
    );
  const findFootprint = (point: Point2): Region | undefined =>
    footprints.find(footprint => isPointInRegion(point, footprint));
  const isOnWalls = (edge: Curve): boolean => {
    const length = getCurveLength(edge);
    const count = Math.ceil(length / WALL_PROBE_SPACING_MM);
    const start = getCurvePoint(edge, 0, -WALL_PROBE_DEPTH_MM);
    const end = getCurvePoint(edge, length, -WALL_PROBE_DEPTH_MM);
    let footprint: Region | undefined;
    for (let index = 0; index < count; index++) {
      const point = interpolate2(start, end, (index + 0.5) / count);
      if (!footprint || !isPointInRegion(point, footprint)) {
        footprint = findFootprint(point);
      }
      if (!footprint) {
        return false;
      }
    }
    return true;
  };
  return region
    .flatMap(listEdgesFromLongest)
    .filter(edge => getCurveLength(edge) >= MINIMUM_SEPARATOR_LENGTH_MM && !isOnWalls(edge));
}

/** A list that started among the chords of an arc would divide it. */
function listEdgesFromLongest(ring: Ring): Curve[] {
  const edges = getLoopCurves(ring);
  const index = edges.indexOf(getMaximumBy(edges, getCurveLength));
  return [...edges.slice(index), ...edges.slice(0, index)];
}
