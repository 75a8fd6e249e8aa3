import {
  buildInstanceSolid,
  getElementGeometry,
  getSlabExtent,
  getSlabRegions,
  listWorldInstances,
  sumSolidVolumes,
} from '#features/elements/domain';
import type { ElementGeometry, Slab } from '#features/elements/domain';
import { getLayeredType } from '#features/model/domain';
import type { Door, Element, ModelReader, Wall } from '#features/model/domain';
import { getDistance2, getTotalArea, WORLD_FRAME } from '#shared/domain/geometry';
import { convertPrisms, convertSolids, type ProductShape, type Quantity } from './convertBody';
import { describeRoom } from './describeRoom';
import { createPlacement, getPlacement } from './getPlacement';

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
