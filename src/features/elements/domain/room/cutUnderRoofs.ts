import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  createHorizontalPlane,
  extrudeBounds,
  extrudeRegion,
  JOIN_TOLERANCE_MM,
  type Solid,
} from '#shared/domain/geometry';
import { getRepresentedCategory } from '../mesh/getRepresentedCategory';
import { getFaceBounds } from '../roof/RoofFace';
import { createTopCutter } from '../wall/attachment/createTopCutter';
import { listUncoveredRegions } from '../wall/attachment/getWallTop';
import { listFacesAbove } from '../wall/attachment/topFaces';
import type { Prism } from '../wall/cells';

/** Returns the parts of `prism` that are not above a roof's underside. Undefined if no roof enters it. */
export function cutUnderRoofs(model: ModelReader, prism: Prism): Solid[] | undefined {
  const { region, minZ, maxZ } = prism;
  const roofFaces = model
    .searchElements(extrudeBounds(calculateBounds2(region[0]), minZ, maxZ), ['roof', 'mesh'])
    .filter(element => getRepresentedCategory(element) === 'roof' && !('importId' in element))
    .flatMap(roof => listFacesAbove(roof, model, region, minZ))
    .filter(face => getFaceBounds([face]).minZ < maxZ - JOIN_TOLERANCE_MM);
  if (roofFaces.length === 0) {
    return undefined;
  }
  const plane = createHorizontalPlane(maxZ);
  const flatFaces = listUncoveredRegions(region, roofFaces).map(rest => ({ region: rest, plane }));
  return createTopCutter([...roofFaces, ...flatFaces])([extrudeRegion(region, prism)]);
}
