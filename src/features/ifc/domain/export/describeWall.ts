import {
  getElementGeometry,
  getSpandrelSolids,
  getWallLayout,
  getWallPrisms,
  listHostedElements,
  listRevealRecesses,
  sumSolidVolumes,
  type Prism,
} from '#features/elements/domain';
import { isElementInScope, type ModelReader, type Wall } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import {
  clamp,
  getDirection2,
  getDistance2,
  getRegionArea,
  getTotalArea,
  intersectRegions,
  roundLength,
} from '#shared/domain/geometry';
import { convertPrisms, convertSolids, type ProductShape } from './convertBody';
import { describeOpening, getBoundingPrism, type WallOpening } from './describeOpening';
import { createPlacement } from './getPlacement';

const RELATIVE_VOLUME_TOLERANCE = 2e-4;

/** Returns the volume that `voids`, which may overlap each other, remove from `prism`. */
function getRemovedVolume(prism: Prism, voids: readonly Prism[]): number {
  const limits = voids
    .flatMap(({ minZ, maxZ }) => [minZ, maxZ])
    .map(z => clamp(z, prism.minZ, prism.maxZ));
  const elevations = Array.from(new Set(limits)).sort((a, b) => a - b);
  const bands = elevations.slice(1).map((maxZ, index) => ({ minZ: elevations[index], maxZ }));
  return sumBy(bands, ({ minZ, maxZ }) => {
    const regions = voids
      .filter(other => other.minZ < maxZ && other.maxZ > minZ)
      .map(({ region }) => region);
    return (maxZ - minZ) * getTotalArea(intersectRegions([prism.region], regions));
  });
}

/**
 * The body is swept if that, less the openings, has the wall's volume. Otherwise, as under a
 * pitched roof, it is the wall's own solids.
 */
export function describeWall(
  model: ModelReader,
  wall: Wall,
): { shape: ProductShape; openings: WallOpening[] } {
  const layout = getWallLayout(wall, model);
  const { solids, bounds } = getElementGeometry(model, wall.id);
  const placement = createPlacement(
    layout.baseElevation,
    wall.baseLine[0],
    getDirection2(...wall.baseLine),
  );
  const { body, voids } = getWallPrisms(model, wall.id);
  const hostedRecords = listHostedElements(model, wall.id)
    .filter(record => isElementInScope(model, record))
    .flatMap(record => [record, ...listRevealRecesses(record, model)]);
  const hostedPrisms = hostedRecords.map(record => getBoundingPrism(model, record));
  const openings = hostedRecords
    .map((record, index) => describeOpening(model, record, hostedPrisms[index]))
    .concat(
      voids.map(({ curtainWallId, prisms }) => ({
        key: `${wall.id}/${curtainWallId}`,
        predefinedType: 'OPENING',
        placement,
        body: convertPrisms(prisms, placement),
      })),
    );
  const prisms = body
    .filter(prism => prism.minZ < bounds.maxZ)
    .map(prism => ({ ...prism, maxZ: Math.min(prism.maxZ, bounds.maxZ) }));
  const sweptVolume = sumBy(
    prisms,
    ({ region, minZ, maxZ }) => getRegionArea(region) * (maxZ - minZ),
  );
  const openingPrisms = hostedPrisms.concat(
    voids.flatMap(curtainWallVoid => curtainWallVoid.prisms),
  );
  const openingVolume =
    sumBy(prisms, prism => getRemovedVolume(prism, openingPrisms)) -
    sumSolidVolumes(getSpandrelSolids(model, wall.id));
  const netVolume = sumSolidVolumes(solids);
  const grossVolume = netVolume + openingVolume;
  const isSwept = Math.abs(sweptVolume - grossVolume) <= netVolume * RELATIVE_VOLUME_TOLERANCE;
  const shape: ProductShape = {
    placement,
    body: isSwept
      ? convertPrisms(prisms, placement, layout.layers[0].materialId)
      : convertSolids(solids, placement),
    axis: {
      start: { x: 0, y: 0 },
      end: { x: roundLength(getDistance2(...wall.baseLine)), y: 0 },
      bulge: layout.curve.bulge,
    },
    layerUsage: wall.flip
      ? { direction: 'AXIS2', sense: 'POSITIVE', offset: layout.rightOffset }
      : { direction: 'AXIS2', sense: 'NEGATIVE', offset: layout.leftOffset },
    quantities: [
      { name: 'Length', kind: 'Length', value: layout.length },
      { name: 'Width', kind: 'Length', value: layout.thickness },
      { name: 'Height', kind: 'Length', value: Math.max(0, bounds.maxZ - bounds.minZ) },
      { name: 'GrossSideArea', kind: 'Area', value: grossVolume / layout.thickness },
      { name: 'NetSideArea', kind: 'Area', value: netVolume / layout.thickness },
      { name: 'GrossVolume', kind: 'Volume', value: grossVolume },
      { name: 'NetVolume', kind: 'Volume', value: netVolume },
    ],
  };
  return { shape, openings };
}
