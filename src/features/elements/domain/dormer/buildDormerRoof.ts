import { getTotalThickness, type Dormer } from '#features/model/domain';
import { clipSolidsBetween } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { createSiteRegion } from '../roof/hosting/getRoofSite';
import type { RoofFace } from '../roof/RoofFace';
import { buildEdgeTrim } from '../roof/solids/buildEdgeTrim';
import { buildFaceLayers } from '../roof/solids/buildFaceLayers';
import { mitreFaces } from '../roof/solids/mitreFaces';
import { divideAmongPlanes, type DormerLayout } from './getDormerLayout';

/** The roof has the host's layers, each of which meets its counterpart in the valleys. */
export function buildDormerRoof(dormer: Dormer, layout: DormerLayout): ElementSolid[] {
  const { face, type, topPlane } = layout.site;
  const hostFace = { ...face, region: [...face.region, layout.ring.slice().reverse()] };
  const sideFaces = listSideOverhangs(dormer, layout);

  function buildSolids(
    faces: readonly RoofFace[],
    otherFaces: readonly RoofFace[],
  ): ElementSolid[] {
    const thickness = getTotalThickness(type);
    const mitredFaces = mitreFaces(faces, { thickness, otherFaces, isSquareCut: () => false });
    return [...buildFaceLayers(mitredFaces, type), ...buildEdgeTrim(mitredFaces, type)];
  }

  // The host is not cut below the side overhangs, so they end on its top.
  const sideParts = buildSolids(sideFaces, layout.faces).flatMap(part =>
    clipSolidsBetween([part.solid], [topPlane], []).map(solid => ({ ...part, solid })),
  );
  return [...buildSolids(layout.faces, [hostFace, ...sideFaces]), ...sideParts];
}

function listSideOverhangs(
  { width, overhang }: Dormer,
  { site, planes, depthLimit }: DormerLayout,
): RoofFace[] {
  const strips = [-width / 2 - overhang, width / 2].map(minX =>
    createSiteRegion(site, { minX, minY: -overhang, maxX: minX + overhang, maxY: depthLimit }),
  );
  return overhang > 0 ? divideAmongPlanes(strips, planes) : [];
}
