import {
  cutUnderRoofs,
  findRoomEnclosure,
  getSketchRegions,
  getSlabExtent,
} from '#features/elements/domain';
import { findLevelAbove, type ModelReader, type Room } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  extrudeBounds,
  getSolidVolume,
  isPointInRegions,
} from '#shared/domain/geometry';
import { convertPrisms, convertSolids, type ProductShape } from './convertBody';
import { getPlacement } from './getPlacement';

/** For a room with neither a slab nor a level above it. */
const DEFAULT_ROOM_HEIGHT_MM = 3000;
/** A slab whose underside is lower is a platform in the room, not its ceiling. */
const MINIMUM_ROOM_HEIGHT_MM = 1500;

export function describeRoom(model: ModelReader, room: Room): ProductShape {
  const placement = getPlacement(model, room);
  const enclosure = findRoomEnclosure(model, room.id);
  if (!enclosure) {
    return { placement, body: [], quantities: [] };
  }
  const minZ = placement.origin.z + (room.sourceExtent?.baseOffset ?? 0);
  const height = room.sourceExtent?.height ?? getRoomTop(model, room, minZ) - minZ;
  const prism = { region: enclosure.region, minZ, maxZ: minZ + height };
  const solids = cutUnderRoofs(model, prism);
  const volume = solids ? sumBy(solids, getSolidVolume) : enclosure.area * height;
  return {
    placement,
    body: solids
      ? convertSolids(
          solids.map(solid => ({ solid })),
          placement,
        )
      : convertPrisms([prism], placement),
    quantities: [
      { name: 'Height', kind: 'Length', value: height },
      { name: 'NetPerimeter', kind: 'Length', value: enclosure.perimeter },
      { name: 'NetFloorArea', kind: 'Area', value: enclosure.area },
      { name: 'NetVolume', kind: 'Volume', value: volume },
    ],
  };
}

/** Returns the underside of the lowest slab over the room's point, or else the next level. */
function getRoomTop(model: ModelReader, room: Room, baseElevation: number): number {
  const limit =
    findLevelAbove(model, room.levelId)?.elevation ?? baseElevation + DEFAULT_ROOM_HEIGHT_MM;
  const undersides = model
    .searchElements(extrudeBounds(calculateBounds2([room.point]), baseElevation, limit), [
      'floor',
      'ceiling',
    ])
    .filter(slab => isPointInRegions(room.point, getSketchRegions(slab.boundary)))
    .map(slab => getSlabExtent(slab, model).minZ)
    .filter(elevation => elevation >= baseElevation + MINIMUM_ROOM_HEIGHT_MM);
  return Math.min(limit, ...undersides);
}
