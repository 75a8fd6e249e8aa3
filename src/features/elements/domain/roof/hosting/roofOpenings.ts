import { getElement } from '#features/model/domain';
import type { Id, ModelReader, RecordReader, RoofHostedElement } from '#features/model/domain';
import { isPointInRegion, type Ring } from '#shared/domain/geometry';
import { getDormerLayout } from '../../dormer/getDormerLayout';
import { getRoofWindowLayout } from '../../roofWindow/getRoofWindowLayout';
import { getRoofFaces } from '../getRoofFaces';
import { getFaceBounds, type RoofFace } from '../RoofFace';

/** The hole that a dormer or a roof window cuts in the underside of one roof face. */
interface RoofOpening {
  readonly elementId: Id;
  /** Clockwise. */
  readonly ring: Ring;
  readonly isSquareCut: boolean;
  /** The faces of a dormer's roof, which meet the host in valleys. */
  readonly joinedFaces: readonly RoofFace[];
}

export function getRoofOpening(element: RoofHostedElement, records: RecordReader): RoofOpening {
  const elementId = element.id;
  if (element.category === 'roofWindow') {
    const ring = getRoofWindowLayout(element, records).ring.slice().reverse();
    return { elementId, ring, isSquareCut: true, joinedFaces: [] };
  }
  const { ring, faces } = getDormerLayout(element, records);
  return { elementId, ring: ring.slice().reverse(), isSquareCut: false, joinedFaces: faces };
}

/** The roof's dependents include its walls, whose edits must not rebuild it. */
function buildRoofOpenings(model: ModelReader, roofId: Id): RoofOpening[] {
  const bounds = getFaceBounds(getRoofFaces(getElement(model, 'roof', roofId), model));
  return model
    .searchElements(bounds, ['dormer', 'roofWindow'])
    .filter(element => element.hostId === roofId)
    .map(element => getRoofOpening(element, model));
}

/** Cached. */
export function listRoofOpenings(model: ModelReader, roofId: Id): readonly RoofOpening[] {
  return model.derive(buildRoofOpenings, roofId);
}

/** Each opening must lie within one face. */
export function cutRoofFaces(
  faces: readonly RoofFace[],
  openings: readonly RoofOpening[],
): RoofFace[] {
  const holes = openings.map(opening => opening.ring);
  return faces.map(face => ({
    ...face,
    region: [...face.region, ...holes.filter(hole => isPointInRegion(hole[0], face.region))],
  }));
}
