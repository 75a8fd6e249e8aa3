import {
  getElementGeometry,
  getOpeningPlacement,
  getOpeningRing,
  getWallLayout,
  getWallPrisms,
  listHostedElements,
  sumSolidVolumes,
  type Prism,
} from '#features/elements/domain';
import { isElementInScope, type ModelReader, type Wall } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import {
  getDirection2,
  getDistance2,
  getRegionArea,
  getTotalArea,
  intersectRegions,
  roundLength,
} from '#shared/domain/geometry';
import type { Frame3 } from '#shared/domain/geometry';
import { convertPrisms, convertSolids, type ProductShape } from './convertBody';
import { createPlacement, getPlacement } from './getPlacement';
import type { ExportedProduct } from './IfcExportData';

export interface WallOpening extends Pick<ExportedProduct, 'key' | 'globalId' | 'fillingKey'> {
  readonly placement: Frame3;
  readonly prisms: readonly Prism[];
}

/** An opening extends beyond both faces, so that a reader's subtraction leaves no skin. */
const OPENING_PROJECTION_MM = 10;
const RELATIVE_VOLUME_TOLERANCE = 2e-4;

function listHostedOpenings(model: ModelReader, wall: Wall): WallOpening[] {
  return listHostedElements(model, wall.id).flatMap(record => {
    if (!isElementInScope(model, record)) {
      return [];
    }
    const opening = getOpeningPlacement(record, model);
    const region = [getOpeningRing(opening, OPENING_PROJECTION_MM)];
    const identity =
      record.category === 'opening'
        ? { key: record.id, globalId: record.ifc?.guid ?? undefined }
        : {
            key: `${record.id}/opening`,
            fillingKey: record.id,
            globalId: record.ifc?.guid ? record.ifc.openingGuid : undefined,
          };
    return {
      ...identity,
      placement: getPlacement(model, record),
      prisms: [{ region, minZ: opening.sillElevation, maxZ: opening.headElevation }],
    };
  });
}

function getOverlapVolume(a: Prism, b: Prism): number {
  const height = Math.min(a.maxZ, b.maxZ) - Math.max(a.minZ, b.minZ);
  return height > 0 ? height * getTotalArea(intersectRegions([a.region], [b.region])) : 0;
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
  const openings = listHostedOpenings(model, wall).concat(
    voids.map(({ curtainWallId, prisms }) => ({
      key: `${wall.id}/${curtainWallId}`,
      placement,
      prisms,
    })),
  );
  const prisms = body
    .filter(prism => prism.minZ < bounds.maxZ)
    .map(prism => ({ ...prism, maxZ: Math.min(prism.maxZ, bounds.maxZ) }));
  const sweptVolume = sumBy(
    prisms,
    ({ region, minZ, maxZ }) => getRegionArea(region) * (maxZ - minZ),
  );
  const openingVolume = sumBy(
    openings.flatMap(opening => opening.prisms),
    opening => sumBy(prisms, prism => getOverlapVolume(prism, opening)),
  );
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
