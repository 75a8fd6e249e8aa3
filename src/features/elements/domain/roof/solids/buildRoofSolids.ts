import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type { FootprintRoof, ModelReader, Roof } from '#features/model/domain';
import type { ElementSolid } from '../../ElementDefinition';
import { getRoofFaces } from '../getRoofFaces';
import { cutRoofFaces, listRoofOpenings } from '../hosting/roofOpenings';
import type { RoofFace } from '../RoofFace';
import { buildEdgeTrim } from './buildEdgeTrim';
import { buildLayers, buildLayerSolid } from './buildFaceLayers';
import { buildLayerSurfaces } from './buildLayerSurfaces';
import { buildStepSolids } from './buildStepSolids';
import { hasClosedTop } from './hasClosedTop';
import { mitreFaces, type MitredFace, type MitreOptions } from './mitreFaces';
import { overlayFaces } from './overlayFaces';

/** Returns the parts of the roof between two offsets from its underside. */
type LayerDivider = (minOffset: number, maxOffset: number) => MitredFace[];

export function buildRoofSolids(roof: Roof, model: ModelReader): ElementSolid[] {
  const type = getLayeredType(model, roof.typeId);
  const thickness = getTotalThickness(type);
  const divideLayer = createLayerDivider(roof, model, thickness);
  const openingRings = listRoofOpenings(model, roof.id).map(opening => opening.ring);
  return [
    ...buildLayers(type, (minOffset, maxOffset) =>
      divideLayer(minOffset, maxOffset).map(part => buildLayerSolid(part, minOffset, maxOffset)),
    ),
    ...buildEdgeTrim(divideLayer(0, thickness), type, openingRings),
    ...buildStepSolids(getRoofFaces(roof, model), type),
  ];
}

/** The eaves of a footprint roof are plumb. A profile can end vertically, so it is cut square. */
function createLayerDivider(roof: Roof, model: ModelReader, thickness: number): LayerDivider {
  const faces = getRoofFaces(roof, model);
  const openings = listRoofOpenings(model, roof.id);
  const options: MitreOptions = {
    thickness,
    otherFaces: openings.flatMap(opening => opening.joinedFaces),
    isSquareCut: ring =>
      openings.find(opening => opening.ring === ring)?.isSquareCut ?? roof.shape === 'extrusion',
  };
  if (roof.shape === 'extrusion' || canMitre(roof, faces, thickness)) {
    const mitredFaces = mitreFaces(cutRoofFaces(faces, openings), options);
    return () => mitredFaces;
  }
  const surfaces = buildLayerSurfaces(roof, model);
  return (minOffset, maxOffset) => {
    const parts = overlayFaces(surfaces[minOffset], surfaces[maxOffset]);
    return mitreFaces(cutRoofFaces(parts, openings), options);
  };
}

/**
 * Mitres give the top the same ridges, hips and valleys as the underside. Among different slopes,
 * a short one can vanish within the thickness of the roof, and a new one can appear.
 */
function canMitre(
  { slopes }: FootprintRoof,
  faces: readonly RoofFace[],
  thickness: number,
): boolean {
  const options = { thickness, otherFaces: [], isSquareCut: () => false };
  return (
    new Set(slopes.flat().filter(slope => slope !== null)).size < 2 ||
    hasClosedTop(mitreFaces(faces, options), thickness)
  );
}
