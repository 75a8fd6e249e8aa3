import { getTotalThickness, type Dormer } from '#features/model/domain';
import { offsetPlane } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { createSiteRegion } from '../roof/hosting/getRoofSite';
import { buildFaceLayers, buildLayers } from '../roof/solids/buildFaceLayers';
import { extrudeBetweenPlanes } from '../roof/solids/buildStepSolids';
import { mitreFaces } from '../roof/solids/mitreFaces';
import { divideAmongPlanes, type DormerLayout } from './getDormerLayout';

/** The roof has the host's layers, each of which meets its counterpart in the valleys. */
export function buildDormerRoof(dormer: Dormer, layout: DormerLayout): ElementSolid[] {
  const { face, type } = layout.site;
  const hole = layout.ring.slice().reverse();
  const mitredFaces = mitreFaces(layout.faces, {
    thickness: getTotalThickness(type),
    otherFaces: [{ ...face, region: [...face.region, hole] }],
    isSquareCut: () => false,
  });
  const overhangs = dormer.overhang > 0 ? buildSideOverhangs(dormer, layout) : [];
  return [...buildFaceLayers(mitredFaces, type), ...overhangs];
}

/** The host is not cut below them, so they end on its top. */
function buildSideOverhangs(
  { width, overhang }: Dormer,
  { site, planes, depthLimit }: DormerLayout,
): ElementSolid[] {
  const strips = [-width / 2 - overhang, width / 2].map(minX =>
    createSiteRegion(site, { minX, minY: -overhang, maxX: minX + overhang, maxY: depthLimit }),
  );
  const faces = divideAmongPlanes(strips, planes);
  return buildLayers(site.type, (minOffset, maxOffset) =>
    faces.flatMap(({ region, plane }) =>
      extrudeBetweenPlanes(
        region,
        [offsetPlane(plane, minOffset), site.topPlane],
        offsetPlane(plane, maxOffset),
      ),
    ),
  );
}
