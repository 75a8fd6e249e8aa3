import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type { ModelReader, Roof } from '#features/model/domain';
import type { ElementSolid } from '../../ElementDefinition';
import { getRoofFaces } from '../getRoofFaces';
import { cutRoofFaces, listRoofOpenings } from '../hosting/roofOpenings';
import { buildEdgeTrim } from './buildEdgeTrim';
import { buildFaceLayers } from './buildFaceLayers';
import { buildStepSolids } from './buildStepSolids';
import { mitreFaces } from './mitreFaces';

/** The eaves of a footprint roof are plumb. A profile can end vertically, so it is cut square. */
export function buildRoofSolids(roof: Roof, model: ModelReader): ElementSolid[] {
  const type = getLayeredType(model, roof.typeId);
  const faces = getRoofFaces(roof, model);
  const openings = listRoofOpenings(model, roof.id);
  const mitredFaces = mitreFaces(cutRoofFaces(faces, openings), {
    thickness: getTotalThickness(type),
    otherFaces: openings.flatMap(opening => opening.joinedFaces),
    isSquareCut: ring =>
      openings.find(opening => opening.ring === ring)?.isSquareCut ?? roof.shape === 'extrusion',
  });
  return [
    ...buildFaceLayers(mitredFaces, type),
    ...buildEdgeTrim(
      mitredFaces,
      type,
      openings.map(opening => opening.ring),
    ),
    ...buildStepSolids(faces, type),
  ];
}
