import { getElement, getLayeredType, getTotalThickness } from '#features/model/domain';
import type { Beam, Column, Id, ModelReader, RecordReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  intersectRegions,
  JOIN_TOLERANCE_MM,
  roundLength,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { isSliver } from '../enclosure/isSliver';
import { getSlabExtent, getSlabRegions } from '../slab/slabGeometry';
import { hasSpanOverlap, listElevations, type Prism } from '../wall/cells/span';
import { isConcrete } from './isConcrete';
import type { Profile } from './profile/readProfile';

export function isJoinedWithFloors(
  member: Column | Beam,
  profile: Profile,
  records: RecordReader,
): boolean {
  return !member.shouldKeepOverlaps && profile.isSolid && isConcrete(records, profile);
}

/** Returns the parts of a column or beam that are outside the structural concrete of floors. */
export function subtractFloors(model: ModelReader, member: Prism): Prism[] {
  const { region, minZ, maxZ } = member;
  const bounds = extrudeBounds(
    calculateBounds2(region[0]),
    minZ + JOIN_TOLERANCE_MM,
    maxZ - JOIN_TOLERANCE_MM,
  );
  const layers = model
    .searchElements(bounds, ['floor'])
    .flatMap(floor => model.derive(listConcreteLayers, floor.id))
    .filter(layer => hasSpanOverlap(layer, member))
    .filter(layer => removeSlivers(intersectRegions([region], [layer.region])).length > 0)
    .map(layer => ({
      ...layer,
      minZ: Math.max(layer.minZ, minZ),
      maxZ: Math.min(layer.maxZ, maxZ),
    }));
  if (layers.length === 0) {
    return [member];
  }
  const elevations = listElevations([member, ...layers]);
  return elevations.slice(1).flatMap((topElevation, index) => {
    const span = { minZ: elevations[index], maxZ: topElevation };
    const covers = layers.filter(layer => hasSpanOverlap(layer, span)).map(layer => layer.region);
    return removeSlivers(subtractRegions([region], covers)).map(part => ({
      ...span,
      region: part,
    }));
  });
}

function listConcreteLayers(model: ModelReader, floorId: Id): Prism[] {
  const floor = getElement(model, 'floor', floorId);
  const { layers } = getLayeredType(model, floor.typeId);
  return layers.flatMap((layer, index) => {
    const depth = getTotalThickness({ layers: layers.slice(0, index) });
    const maxZ = roundLength(getSlabExtent(floor, model).maxZ - depth);
    const minZ = roundLength(maxZ - layer.thickness);
    return layer.function === 'structure' && isConcrete(model, layer)
      ? getSlabRegions(floor, model).map(region => ({ region, minZ, maxZ }))
      : [];
  });
}

function removeSlivers(regions: readonly Region[]): Region[] {
  return regions.filter(([ring]) => !isSliver(ring));
}
