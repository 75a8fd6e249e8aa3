import {
  extrudeAcrossWall,
  findOpeningShape,
  findRecess,
  getCutStrip,
  getElevationRing,
  getOpeningPlacement,
  getVoidRegion,
  type Prism,
} from '#features/elements/domain';
import type { HostedElement, ModelReader } from '#features/model/domain';
import { POINT_TOLERANCE_MM, type Frame3, type Solid } from '#shared/domain/geometry';
import { convertPrisms, convertSolids } from './convertBody';
import { getPlacement } from './getPlacement';
import type { ExportedItem, ExportedProduct } from './IfcExportData';

export interface WallOpening extends Pick<ExportedProduct, 'key' | 'globalId' | 'fillingKeys'> {
  readonly predefinedType: 'OPENING' | 'RECESS';
  readonly placement: Frame3;
  readonly body: readonly ExportedItem[];
}

/** An opening extends beyond both faces, so that a reader's subtraction leaves no skin. */
const OPENING_PROJECTION_MM = 10;

/** `boundingPrism` comes from `getBoundingPrism`. */
export function describeOpening(
  model: ModelReader,
  record: HostedElement,
  boundingPrism: Prism,
): WallOpening {
  const identity =
    record.category === 'opening'
      ? { key: record.id, globalId: record.ifc?.guid ?? undefined }
      : {
          key: `${record.id}/opening`,
          fillingKeys: [record.id],
          globalId: record.ifc?.guid ? record.ifc.openingGuid : undefined,
        };
  const placement = getPlacement(model, record);
  return {
    ...identity,
    predefinedType: findRecess(record) ? 'RECESS' : 'OPENING',
    placement,
    body: findOpeningShape(record, model)
      ? convertSolids([{ solid: buildShapedVoid(model, record) }], placement)
      : convertPrisms([boundingPrism], placement),
  };
}

/** Rounding can leave a skin of 0.001 mm under a door, at which IfcOpenShell's subtraction fails. */
function isSkin(thickness: number): boolean {
  return thickness > 0 && thickness < POINT_TOLERANCE_MM;
}

/** This is the void itself, unless the opening is shaped. */
export function getBoundingPrism(model: ModelReader, record: HostedElement): Prism {
  const { host, sillElevation, headElevation } = getOpeningPlacement(record, model);
  return {
    region: getVoidRegion(model, record, OPENING_PROJECTION_MM),
    minZ: sillElevation - (isSkin(sillElevation - host.baseElevation) ? OPENING_PROJECTION_MM : 0),
    maxZ: headElevation + (isSkin(host.topElevation - headElevation) ? OPENING_PROJECTION_MM : 0),
  };
}

function buildShapedVoid(model: ModelReader, record: HostedElement): Solid {
  const { host, recess, sillElevation } = getOpeningPlacement(record, model);
  const baseGap = sillElevation - host.baseElevation;
  const offsetY = isSkin(baseGap) ? -baseGap : 0;
  const ring = getElevationRing(record, model).map(({ x, y }) => ({ x, y: y + offsetY }));
  return extrudeAcrossWall(host, [ring], getCutStrip(host, recess, OPENING_PROJECTION_MM));
}
