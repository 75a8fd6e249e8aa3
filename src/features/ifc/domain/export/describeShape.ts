import {
  buildInstanceSolid,
  findRoomEnclosure,
  getElementGeometry,
  getSketchRegions,
  getSlabExtent,
  getSlabRegions,
  listWorldInstances,
  sumSolidVolumes,
} from '#features/elements/domain';
import type { ElementGeometry, Slab } from '#features/elements/domain';
import { findLevelAbove, getLayeredType } from '#features/model/domain';
import type { Door, Element, ModelReader, Room, Wall } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getDistance2,
  getTotalArea,
  isPointInRegions,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import { convertPrisms, convertSolids, type ProductShape, type Quantity } from './convertBody';
import { createPlacement, getPlacement } from './getPlacement';

/** For a room with neither a slab nor a level above it. */
const DEFAULT_ROOM_HEIGHT_MM = 3000;
/** A slab whose underside is lower is a platform in the room, not its ceiling. */
const MINIMUM_ROOM_HEIGHT_MM = 1500;

function describeSlab(model: ModelReader, slab: Slab): ProductShape {
  const extent = getSlabExtent(slab, model);
  const regions = getSlabRegions(slab, model);
  const placement = createPlacement(extent.maxZ);
  const { layers } = getLayeredType(model, slab.typeId);
  const isFloor = slab.category === 'floor';
  const visibleLayer = layers[isFloor ? 0 : layers.length - 1];
  const thickness = extent.maxZ - extent.minZ;
  const area = getTotalArea(regions);
  const quantities: Quantity[] = [
    { name: 'Width', kind: 'Length', value: thickness },
    { name: 'NetArea', kind: 'Area', value: area },
  ];
  if (isFloor) {
    quantities.push({ name: 'NetVolume', kind: 'Volume', value: area * thickness });
  }
  const prisms = regions.map(region => ({ region, ...extent }));
  return {
    placement,
    body: convertPrisms(prisms, placement, visibleLayer.materialId),
    layerUsage: { direction: 'AXIS3', sense: 'NEGATIVE', offset: 0 },
    quantities,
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

function describeRoom(model: ModelReader, room: Room): ProductShape {
  const placement = getPlacement(model, room);
  const enclosure = findRoomEnclosure(model, room.id);
  if (!enclosure) {
    return { placement, body: [], quantities: [] };
  }
  const minZ = placement.origin.z;
  const maxZ = getRoomTop(model, room, minZ);
  return {
    placement,
    body: convertPrisms([{ region: enclosure.region, minZ, maxZ }], placement),
    quantities: [
      { name: 'Height', kind: 'Length', value: maxZ - minZ },
      { name: 'NetPerimeter', kind: 'Length', value: enclosure.perimeter },
      { name: 'NetFloorArea', kind: 'Area', value: enclosure.area },
      { name: 'NetVolume', kind: 'Volume', value: enclosure.area * (maxZ - minZ) },
    ],
  };
}

export function listFillingQuantities({
  width,
  height,
}: Pick<Door, 'width' | 'height'>): Quantity[] {
  return [
    { name: 'Width', kind: 'Length', value: width },
    { name: 'Height', kind: 'Length', value: height },
    { name: 'Area', kind: 'Area', value: width * height },
  ];
}

function listQuantities(element: Element, { solids, bounds }: ElementGeometry): Quantity[] {
  const listMemberQuantities = (name: string, length: number): Quantity[] => [
    { name, kind: 'Length', value: Math.max(0, length) },
    { name: 'NetVolume', kind: 'Volume', value: sumSolidVolumes(solids) },
  ];
  switch (element.category) {
    case 'door':
    case 'window':
    case 'roofWindow':
      return listFillingQuantities(element);
    case 'column':
      return listMemberQuantities('Length', bounds.maxZ - bounds.minZ);
    case 'footing':
      return listMemberQuantities('Height', bounds.maxZ - bounds.minZ);
    case 'beam':
      return listMemberQuantities(
        'Length',
        Math.hypot(getDistance2(...element.baseLine), element.endOffset - element.startOffset),
      );
    default:
      return [];
  }
}

export function describeShape(model: ModelReader, element: Exclude<Element, Wall>): ProductShape {
  if (element.category === 'floor' || element.category === 'ceiling') {
    return describeSlab(model, element);
  }
  if (element.category === 'room') {
    return describeRoom(model, element);
  }
  const placement = getPlacement(model, element);
  if (element.category === 'mesh') {
    // `getElementGeometry` has no solids for the mesh of a room.
    const solids = listWorldInstances(element, model).map(instance =>
      buildInstanceSolid(model, instance),
    );
    return { placement, body: convertSolids(solids, placement), isMapped: true, quantities: [] };
  }
  const geometry = getElementGeometry(model, element.id);
  const sweepAxis = element.category === 'beam' ? WORLD_FRAME.xAxis : WORLD_FRAME.zAxis;
  return {
    placement,
    body: convertSolids(geometry.solids, placement, sweepAxis),
    isMapped: ['door', 'window', 'component'].includes(element.category),
    quantities: listQuantities(element, geometry),
  };
}
